import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { byDeadline } from '@tcb/domain/tasks';
import { Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { RowCard } from '../../components/Card';
import { QueryList } from '../../components/QueryList';
import { Section } from '../../components/Section';
import { useIsSegmentShown } from '../../components/SegmentPager';
import { space as spacing } from '../../constants/theme';
import { printHtml } from '../../device/printing';
import { useSeenGroup } from '../../hooks/useInbox';
import { useOpenScreen } from '../../hooks/useLayout';
import { useCanSteer, useProgressFeed, useSpaceTasks } from '../../hooks/useProgress';
import { useSpace } from '../../hooks/useSpaces';
import { useButtonLookup } from '../../hooks/useStatus';
import { useToday } from '../../hooks/useToday';
import { useWorkspace } from '../../hooks/useWorkspace';
import { TaskRow } from '../tasks/TaskRow';
import { WaitingOnMe } from '../topics/WaitingOnMe';
import { AddTasks } from './AddTasks';
import { PercentChart } from './PercentChart';
import { printedReport } from './printedReport';
import { ReportCard } from './ReportCard';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';
import { UpdateCard } from './UpdateCard';
import { UpdateSheet } from './UpdateSheet';

const MOST_ROWS = 3;

/** What waits on me and has a place of its own on this page. */
const SHOWN_BELOW = ['sharedTask', 'taskReport'];

function ShortList({ title, tasks, onSeeAll }) {
    if (tasks.length === 0) return null;
    return (
        <Section title={title} onAction={tasks.length > MOST_ROWS ? onSeeAll : undefined}>
            <RowCard>
                {tasks.slice(0, MOST_ROWS).map((task) => (
                    <TaskRow key={task.id} task={task} />
                ))}
            </RowCard>
        </Section>
    );
}

const kindOf = (item) => ('health' in item ? 'update' : 'report');

export function ProgressPane({ spaceId }) {
    const { t } = useTranslation();
    const { isGuest, memberId } = useWorkspace();
    const openScreen = useOpenScreen();
    const space = useSpace(spaceId).record;
    const tasks = useSpaceTasks(spaceId);
    const feed = useProgressFeed(spaceId);
    const buttonOf = useButtonLookup();
    const today = useToday();
    const canSteer = useCanSteer(space);
    const [isPosting, setIsPosting] = useState(false);
    useSeenGroup(useIsSegmentShown() && feed.isLoaded && `updates:${spaceId}`);
    if (!space || !tasks.isLoaded) return <Awaiting query={space ? tasks : {}} />;

    const { items, summary } = tasks;
    const { updates } = feed;
    const show = (view) => () => openScreen('SpaceTasks', { id: spaceId, view });
    const isMine = (task) => isGuest && task.assigneeIds.includes(memberId) && !buttonOf(task)?.isDone;
    const header = (
        <View style={styles.header}>
            <SummaryCard
                summary={summary}
                health={updates[0]?.health}
                hint={t(canSteer ? 'progress.noTasksForStaff' : 'progress.noTasks')}
                onOpenTasks={show('tasks')}
                onPrint={() => printHtml(printedReport({ space, tasks: items, summary, updates, buttonOf, today }))}
            />
            <WaitingOnMe only={(item) => item.spaceId === spaceId && !SHOWN_BELOW.includes(item.type)} />
            <ShortList
                title={t('progress.yourTasks')}
                tasks={items.filter(isMine).sort(byDeadline)}
                onSeeAll={show('tasks')}
            />
            <TimelineCard tasks={items} onPress={show('timeline')} />
            <ShortList
                title={t('progress.late')}
                tasks={summary.late.filter((task) => !isMine(task))}
                onSeeAll={show('tasks')}
            />
            <Section
                title={t('progress.updates')}
                action={t('progress.post')}
                onAction={canSteer ? () => setIsPosting(true) : undefined}
            />
        </View>
    );

    // The chart stands above the updates that it draws, and below any report that is newer.
    const renderUpdate = (update) => (
        <View style={styles.update}>
            {update === updates[0] && <PercentChart updates={updates} />}
            <UpdateCard update={update} isArchived={space.archived} />
        </View>
    );
    return (
        <>
            <QueryList
                isCards
                hasAddButton={canSteer}
                list={feed}
                header={header}
                getItemType={kindOf}
                renderRow={(item) =>
                    kindOf(item) === 'update' ? renderUpdate(item) : <ReportCard report={item} shownInId={spaceId} />
                }
                empty={<Caption>{t(canSteer ? 'progress.noUpdatesForStaff' : 'progress.noUpdates')}</Caption>}
            />
            {canSteer && <AddTasks space={space} />}
            {isPosting && <UpdateSheet space={space} onClose={() => setIsPosting(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, marginBottom: spacing.sm },
    update: { gap: spacing.md },
});
