import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { FilterMenus } from '../../components/FilterMenus';
import { Page } from '../../components/Page';
import { SegmentPager } from '../../components/SegmentPager';
import { Segments } from '../../components/Segments';
import { useAllProjects } from '../../hooks/useProjects';
import { useOne } from '../../hooks/useQuery';
import { GatheredFiles, GatheredImages } from './GatheredFiles';
import { GatheredMembers } from './GatheredMembers';

export function CollectionsScreen({ route }) {
    const { t } = useTranslation();
    const projects = useAllProjects().items;
    const [segment, setSegment] = useState(route.params?.segment ?? 'files');
    const [{ projectId }, setFilter] = useState({ projectId: route.params?.projectId });
    const project = useOne(projectId && projectsApi.one(projectId)).record;

    const segments = [
        { value: 'files', content: <GatheredFiles project={project} /> },
        { value: 'images', content: <GatheredImages project={project} /> },
        { value: 'members', content: <GatheredMembers project={project} /> },
    ].map((each) => ({ ...each, label: t(`files.collections.${each.value}`) }));

    const options = projects.map(({ id, name }) => ({ value: id, label: name }));

    return (
        <Page
            title={t('files.collections.title')}
            below={<Segments options={segments} value={segment} onChange={setSegment} />}
        >
            <FilterMenus
                menus={[{ field: 'projectId', name: t('projects.one'), options }]}
                filter={{ projectId }}
                onChange={setFilter}
            />
            <SegmentPager segments={segments} value={segment} onChange={setSegment} />
        </Page>
    );
}
