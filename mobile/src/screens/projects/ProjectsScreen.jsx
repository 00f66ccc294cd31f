import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { AddButton } from '../../components/AddButton';
import { Page } from '../../components/Page';
import { QueryList } from '../../components/QueryList';
import { useList } from '../../hooks/useQuery';
import { useCan } from '../../hooks/useViewer';
import { NoProjects } from './NoProjects';
import { ProjectSheet } from './ProjectSheet';
import { ProjectTile } from './ProjectTile';

export function ProjectsScreen() {
    const { t } = useTranslation();
    const projects = useList(projectsApi.list());
    const canCreate = useCan('create', 'project');
    const [isCreating, setIsCreating] = useState(false);
    const create = () => setIsCreating(true);
    return (
        <Page title={t('projects.title')}>
            <QueryList
                isCards
                hasAddButton={canCreate}
                list={projects}
                renderRow={(project) => <ProjectTile project={project} />}
                empty={<NoProjects onCreate={create} />}
            />
            {canCreate && projects.items.length > 0 && <AddButton label={t('projects.new')} onPress={create} />}
            {isCreating && <ProjectSheet onClose={() => setIsCreating(false)} />}
        </Page>
    );
}
