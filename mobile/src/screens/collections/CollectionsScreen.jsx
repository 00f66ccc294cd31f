import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { projectsApi } from '../../api/projects';
import { Chip } from '../../components/Chip';
import { Glyph } from '../../components/Glyph';
import { MenuSheet } from '../../components/MenuSheet';
import { Page } from '../../components/Page';
import { SegmentPager } from '../../components/SegmentPager';
import { Segments } from '../../components/Segments';
import { sizes, space } from '../../constants/theme';
import { useProjects } from '../../hooks/useProjects';
import { useOne } from '../../hooks/useQuery';
import { GatheredFiles, GatheredImages } from './GatheredFiles';
import { GatheredMembers } from './GatheredMembers';

export function CollectionsScreen({ route }) {
    const { t } = useTranslation();
    const { items: projects, hasMore, error, loadMore } = useProjects();
    useEffect(() => {
        if (hasMore && !error) loadMore();
    });
    const [segment, setSegment] = useState(route.params?.segment ?? 'files');
    const [projectId, setProjectId] = useState(route.params?.projectId);
    const [isFiltering, setIsFiltering] = useState(false);
    const everything = { name: t('files.collections.allProjects') };
    const project = useOne(projectId && projectsApi.one(projectId)).record;
    const chosen = project ?? everything;

    const segments = [
        { value: 'files', content: <GatheredFiles project={project} /> },
        { value: 'images', content: <GatheredImages project={project} /> },
        { value: 'members', content: <GatheredMembers project={project} /> },
    ].map((each) => ({ ...each, label: t(`files.collections.${each.value}`) }));

    const choices = [everything, ...projects].map((choice) => ({
        key: choice.id ?? 'all',
        title: choice.name,
        end: choice.id === chosen.id && <Glyph name="check" />,
        onPress: () => setProjectId(choice.id),
    }));

    return (
        <Page
            title={t('files.collections.title')}
            below={<Segments options={segments} value={segment} onChange={setSegment} />}
        >
            <View style={styles.filter}>
                <Chip
                    icon="briefcase"
                    endIcon="chevron-down"
                    title={chosen.name}
                    label={t('files.collections.filter', chosen)}
                    isOn={Boolean(project)}
                    onPress={() => setIsFiltering(true)}
                />
            </View>
            <SegmentPager segments={segments} value={segment} onChange={setSegment} />
            {isFiltering && (
                <MenuSheet
                    title={t('files.collections.project')}
                    items={choices}
                    onClose={() => setIsFiltering(false)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    filter: {
        width: '100%',
        maxWidth: sizes.content,
        alignSelf: 'center',
        alignItems: 'flex-start',
        paddingHorizontal: space.lg,
        paddingTop: space.md,
    },
});
