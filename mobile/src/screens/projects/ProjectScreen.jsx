import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../api/projects';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { SegmentPager } from '../../components/SegmentPager';
import { Segments } from '../../components/Segments';
import { useOpenScreen } from '../../hooks/useLayout';
import { useActiveMembers } from '../../hooks/useMembers';
import { useOne } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecords';
import { FilesPane } from '../files/FilesPane';
import { GanttPane } from '../tasks/GanttPane';
import { TasksPane } from '../tasks/TasksPane';
import { TopicsPane } from '../topics/TopicsPane';
import { ProjectMenu } from './ProjectMenu';
import { ProjectSummary } from './ProjectSummary';

const NOBODY = [];

export function ProjectScreen({ route }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const query = useOne(projectsApi.one(route.params.id));
    const project = query.record;
    const thread = useRecord('thread', project?.threadId);
    const members = useActiveMembers(project?.memberIds ?? NOBODY);
    const [segment, setSegment] = useState(route.params.segment ?? 'tasks');

    if (!project) {
        return (
            <Page title={t('projects.one')}>
                <Awaiting query={query} />
            </Page>
        );
    }

    const container = { containerType: 'project', containerId: project.id };
    const segments = [
        { value: 'tasks', content: <TasksPane {...container} header={<ProjectSummary project={project} />} /> },
        { value: 'topics', content: <TopicsPane {...container} /> },
        { value: 'gantt', content: <GanttPane {...container} />, scrollsSideways: true },
        { value: 'files', content: <FilesPane {...container} /> },
    ].map((each) => ({ ...each, label: t(`projects.segments.${each.value}`) }));

    return (
        <Page
            title={project.name}
            subtitle={project.archived ? t('projects.isArchived') : t('common.members', { count: members.length })}
            actions={
                <>
                    <RoundButton
                        icon="message-circle"
                        label={t('projects.openChat')}
                        count={thread?.unreadCount}
                        onPress={() => openScreen('Thread', { id: project.threadId })}
                    />
                    <ProjectMenu project={project} />
                </>
            }
            below={<Segments options={segments} value={segment} onChange={setSegment} />}
        >
            <SegmentPager segments={segments} value={segment} onChange={setSegment} />
        </Page>
    );
}
