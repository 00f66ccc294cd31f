import { useTranslation } from 'react-i18next';
import { statusGroup } from '@tcb/domain/status';
import { canEditTask } from '@tcb/domain/tasks';
import { AppText } from '../../components/AppText';
import { Attachments } from '../../components/attachments/Attachments';
import { Awaiting } from '../../components/Awaiting';
import { Card } from '../../components/Card';
import { GuestBadge } from '../../components/GuestBadge';
import { InternalCard } from '../../components/InternalCard';
import { Page, PageScroll } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { RichText } from '../../components/RichText';
import { Section } from '../../components/Section';
import { StatusEntry } from '../../components/status/StatusEntry';
import { StatusPanel } from '../../components/status/StatusPanel';
import { colors } from '../../constants/theme';
import { useSeenGroup } from '../../hooks/useInbox';
import { usePerson } from '../../hooks/usePerson';
import { useStatusHistory } from '../../hooks/useStatus';
import { useTask } from '../../hooks/useTasks';
import { useContainer } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { EditNotices } from '../edits/EditNotices';
import { PendingEdit } from '../edits/PendingEdit';
import { ReportHistory } from '../progress/ReportHistory';
import { WhereShared } from '../progress/WhereShared';
import { TaskActions } from './TaskActions';
import { Fact, TaskFacts } from './TaskFacts';

function Assignee({ id, container }) {
    const { name, hasLeft } = usePerson(id, container);
    return (
        <Fact icon={hasLeft ? 'user-x' : 'user'}>
            <AppText>{name}</AppText>
            <GuestBadge memberId={id} />
        </Fact>
    );
}

function Assignees({ task }) {
    const { t } = useTranslation();
    const container = useContainer(task);
    if (task.assigneeIds.length === 0) {
        return (
            <Fact icon="user">
                <AppText color={colors.muted}>{t('tasks.unassigned')}</AppText>
            </Fact>
        );
    }
    return task.assigneeIds.map((id) => <Assignee key={id} id={id} container={container} />);
}

function Notes({ task: { notes, attachments, sharedSpaceIds } }) {
    if (!notes && attachments.length === 0) return null;
    const Frame = sharedSpaceIds.length > 0 ? InternalCard : Card;
    return (
        <Frame>
            {Boolean(notes) && <RichText text={notes} />}
            <Attachments isWide attachments={attachments} />
        </Frame>
    );
}

function StatusHistory({ task }) {
    const { t } = useTranslation();
    const { items } = useStatusHistory('task', task.version && task.id);
    if (items.length === 0) return null;
    return (
        <Section title={t('tasks.history')}>
            {items.map((entry) => (
                <StatusEntry key={entry.id} entry={entry} />
            ))}
        </Section>
    );
}

export function TaskScreen({ route }) {
    const { t } = useTranslation();
    const { id } = route.params;
    const query = useTask(id);
    const task = query.record;
    const viewer = useViewer();
    useSeenGroup(task && statusGroup(id));
    useSeenGroup(task && `task:${id}`);

    if (!task || !viewer) {
        return (
            <Page title={t('tasks.one')}>
                <Awaiting query={task ? {} : query} />
            </Page>
        );
    }
    const isShared = task.sharedSpaceIds.length > 0;
    return (
        <Page
            title={task.title}
            subtitle={task.archived ? t('tasks.inArchived', { name: task.containerName }) : task.containerName}
            actions={<TaskActions task={task} viewer={viewer} />}
        >
            <PageScroll>
                <EditNotices item={task} canEdit={canEditTask(viewer, task)} />
                {isShared && <WhereShared spaceIds={task.sharedSpaceIds} />}
                <TaskFacts task={task}>
                    <Assignees task={task} />
                    {Number.isInteger(task.percent) && (
                        <ProgressBar percent={task.percent} label={t('progress.reported')} />
                    )}
                    <PendingEdit id={id} />
                </TaskFacts>
                <StatusPanel type="task" item={task} readOnly={task.archived} />
                <Notes task={task} />
                {isShared && Boolean(task.version) && <ReportHistory field="taskId" id={id} />}
                <StatusHistory task={task} />
            </PageScroll>
        </Page>
    );
}
