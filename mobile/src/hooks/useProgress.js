import { useCallback, useMemo } from 'react';
import { canSteerProgress, summarise } from '@tcb/domain/progress';
import { progressApi } from '../api/progress';
import { useOpenScreen } from './useLayout';
import { useList } from './useQuery';
import { useButtonLookup, useStatusSets } from './useStatus';
import { useListOf, useTasksIn } from './useTasks';
import { useToday } from './useToday';
import { useViewer } from './useViewer';
import { useWorkspace } from './useWorkspace';

const newestFirst = (a, b) => (a.createdAt < b.createdAt ? 1 : -1);

export const isShare = (item) => 'taskId' in item;

/** A space's tasks, with their `summary`. Staff get those made here as tasks, so that their queued edits show. */
export function useSpaceTasks(spaceId) {
    const { isGuest } = useWorkspace();
    const shares = useListOf(
        progressApi.sharedTasks(spaceId),
        useCallback((share) => share.spaceId === spaceId, [spaceId]),
    );
    const madeHere = useTasksIn('extranet', isGuest ? null : spaceId).items;
    // Without their buttons, finished tasks would count as open and late.
    const sets = useStatusSets();
    const buttonOf = useButtonLookup();
    const today = useToday();
    const shown = useMemo(() => {
        const taskIds = new Set(madeHere.map((task) => task.id));
        const items = [...madeHere, ...shares.items.filter((share) => !taskIds.has(share.taskId))];
        return { items, summary: summarise(items, (item) => buttonOf(item)?.isDone, today) };
    }, [madeHere, shares.items, buttonOf, today]);
    return { ...(sets.isLoaded ? shares : sets), ...shown };
}

/** A guest presses a share that is assigned to them, and staff one whose task they can see. */
export const useCanPress = (item) => {
    const { isGuest } = useWorkspace();
    return (
        Boolean(item) &&
        !item.archived &&
        (!isShare(item) || (isGuest ? item.assigneeIds.length > 0 : item.canOpenTask))
    );
};

/** Opens a task, or its share for someone who cannot see the task itself. */
export function useOpenTask() {
    const openScreen = useOpenScreen();
    return useCallback(
        (item) => {
            if (isShare(item) && !item.canOpenTask) openScreen('SharedTask', { id: item.id });
            else openScreen('Task', { id: item.taskId ?? item.id });
        },
        [openScreen],
    );
}

/** The reports of the record that `field` (spaceId, taskId or sharedTaskId) names, newest first, with mine that are queued. */
export function useReports(field, id) {
    const belongs = useCallback((report) => report[field] === id, [field, id]);
    const reports = useList(id && progressApi.reports({ [field]: id }), belongs);
    return { ...reports, items: useMemo(() => [...reports.items].sort(newestFirst), [reports.items]) };
}

/** Another space's report matters here until it is answered: the newest on its task, and neither sent back nor published. */
const isToPublish = (report, spaceId, reports) =>
    report.state === 'submitted' ||
    (report.state === 'accepted' &&
        !report.publishedSpaceIds.includes(spaceId) &&
        reports.find(({ taskId }) => taskId === report.taskId) === report);

/** A space's updates and reports as one list, newest first. `updates` has the updates alone. */
export function useProgressFeed(spaceId) {
    const updates = useList(progressApi.updates(spaceId));
    const reports = useReports('spaceId', spaceId);
    const lists = [updates, reports];

    // Past the end of a list that has more pages, the other would seem to have gaps.
    const horizon = lists.map((list) => (list.hasMore && list.items.at(-1)?.createdAt) || '').sort()[1];
    const shownReports = reports.items.filter(
        (report) => report.spaceId === spaceId || isToPublish(report, spaceId, reports.items),
    );
    return {
        items: [...updates.items, ...shownReports].filter((item) => item.createdAt >= horizon).sort(newestFirst),
        updates: updates.items,
        isLoaded: lists.every((list) => list.isLoaded),
        error: updates.error ?? reports.error,
        reload: () => Promise.all(lists.map((list) => list.reload())),
        loadMore: () => lists.forEach((list) => list.loadMore()),
    };
}

/** Whether I may share tasks, post updates and review reports in this space. */
export function useCanSteer(space) {
    const viewer = useViewer();
    return Boolean(viewer && space) && !space.archived && canSteerProgress(viewer);
}
