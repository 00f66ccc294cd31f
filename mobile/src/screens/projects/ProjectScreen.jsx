import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { projectsApi } from '../../api/projects';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useActiveMembers } from '../../hooks/useMembers';
import { useOne } from '../../hooks/useQuery';
import { useCan } from '../../hooks/useViewer';
import { MemberRow } from '../members/MemberRow';
import { ProjectSheet } from './ProjectSheet';

export function ProjectScreen({ route }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const query = useOne(projectsApi.one(route.params.id));
    const project = query.record;
    const members = useActiveMembers(project?.memberIds);
    const canEdit = useCan('edit', 'project');
    const [isEditing, setIsEditing] = useState(false);

    if (!project) {
        return (
            <Page title={t('projects.one')}>
                <Awaiting query={query} />
            </Page>
        );
    }

    const about = (
        <View style={styles.about}>
            <Card>
                {Boolean(project.description) && <AppText selectable>{project.description}</AppText>}
                <Button
                    icon="message-circle"
                    title={t('projects.openChat')}
                    onPress={() => openScreen('Thread', { id: project.threadId })}
                />
            </Card>
            <Section title={t('members.title')} />
        </View>
    );
    return (
        <Page
            title={project.name}
            subtitle={t('common.members', { count: members.length })}
            actions={
                canEdit && <RoundButton icon="edit-2" label={t('projects.edit')} onPress={() => setIsEditing(true)} />
            }
        >
            <QueryList
                list={{ ...query, items: members }}
                header={about}
                renderRow={(member) => <MemberRow member={member} />}
            />
            {isEditing && <ProjectSheet project={project} onClose={() => setIsEditing(false)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    about: { padding: space.sm, paddingBottom: 0, gap: space.md },
});
