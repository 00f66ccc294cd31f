import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { projectsApi } from '../../api/projects';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { QueryList } from '../../components/QueryList';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { useActiveMembers } from '../../hooks/useMembers';
import { useOne } from '../../hooks/useQuery';
import { useSheet } from '../../hooks/useSheet';
import { useCan } from '../../hooks/useViewer';
import { MemberRow } from '../members/MemberRow';
import { ProjectSheet } from './ProjectSheet';

export function ProjectAboutScreen({ route }) {
    const { t } = useTranslation();
    const query = useOne(projectsApi.one(route.params.id));
    const project = query.record;
    const members = useActiveMembers(project?.memberIds);
    const canEdit = useCan('edit', 'project');
    const { sheet, show } = useSheet({ project });
    const header = (
        <View style={styles.about}>
            {Boolean(project?.description) && (
                <Card>
                    <AppText selectable>{project.description}</AppText>
                </Card>
            )}
            <Section
                title={t('common.members', { count: members.length })}
                action={t('projects.changeMembers')}
                onAction={canEdit ? () => show(ProjectSheet) : undefined}
            />
        </View>
    );
    return (
        <Page title={project?.name ?? t('projects.one')} subtitle={t('projects.about')}>
            {project ? (
                <QueryList
                    list={{ ...query, items: members }}
                    header={header}
                    renderRow={(member) => <MemberRow member={member} />}
                />
            ) : (
                <Awaiting query={query} />
            )}
            {sheet}
        </Page>
    );
}

const styles = StyleSheet.create({
    about: { padding: space.sm, paddingBottom: 0, gap: space.md },
});
