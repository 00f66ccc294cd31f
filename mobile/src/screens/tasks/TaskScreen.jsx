import { useTranslation } from 'react-i18next';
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
import { UnsentState } from '../../components/UnsentState';
import { colors } from '../../constants/theme';
import { useQuietFor } from '../../hooks/useQuietFor';
import { useRecords, useWrites } from '../../hooks/useRecords';
import { useStatusHistory } from '../../hooks/useStatus';
import { useTask } from '../../hooks/useTasks';
import { useViewer } from '../../hooks/useViewer';
import { ReportHistory } from '../progress/ReportHistory';
import { WhereShared } from '../progress/WhereShared';
import { EditNotices } from './EditNotices';
import { TaskActions } from './TaskActions';
import { Fact, TaskFacts } from './TaskFacts';

function Assignees({ ids }) {
    const { t } = useTranslation();
    const members = useRecords('member', ids);
    if (members.length === 0) {
        return (
            <Fact icon="user">
                <AppText color={colors.muted}>{t('tasks.unassigned')}</AppText>
            </Fact>
        );
    }
    return members.map(({ id, displayName }) => (
        <Fact key={id} icon="user">
            <AppText>{displayName}</AppText>
            <GuestBadge memberId={id} />
        </Fact>
    ));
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
    // A refused edit has a card of its own, and a press shows in the status panel.
    const [unsent] = useWrites(
        (write) => write.id === id && (write.creates || (write.kind === 'taskEdit' && !write.failure)),
    );
    useQuietFor(`status:${id}`);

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
                <EditNotices task={task} canEdit={canEditTask(viewer, task)} />
                {isShared && <WhereShared spaceIds={task.sharedSpaceIds} />}
                <TaskFacts task={task}>
                    <Assignees ids={task.assigneeIds} />
                    {Number.isInteger(task.percent) && (
                        <ProgressBar percent={task.percent} label={t('progress.reported')} />
                    )}
                    {unsent && <UnsentState write={unsent} />}
                </TaskFacts>
                <StatusPanel type="task" item={task} readOnly={task.archived} />
                <Notes task={task} />
                {isShared && Boolean(task.version) && <ReportHistory field="taskId" id={id} />}
                <StatusHistory task={task} />
            </PageScroll>
        </Page>
    );
}
