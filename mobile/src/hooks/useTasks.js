import { useCallback, useMemo } from 'react';
import { byDeadline, isOverdue } from '@tcb/domain/tasks';
import { tasksApi } from '../api/tasks';
import { useEveryPage } from './useEveryPage';
import { useList, useOne } from './useQuery';
import { useRecord } from './useRecords';
import { useButtonLookup } from './useStatus';
import { useToday } from './useToday';
import { useWorkspace } from './useWorkspace';

/** An `all` query gives every cached record of its type. This keeps those that `belong`, queued ones included. */
export function useListOf(query, belongs) {
    const list = useList(query, belongs);
    return { ...list, items: useMemo(() => list.items.filter(belongs), [list.items, belongs]) };
}

export const useTasksIn = (containerType, containerId) =>
    useListOf(
        containerId && tasksApi.inContainer(containerType, containerId),
        useCallback((task) => task.containerId === containerId, [containerId]),
    );

export function useTask(id) {
    const record = useRecord('task', id);
    // The server does not know a queued task yet, and would call it gone.
    const query = useOne(record && !record.version ? null : tasksApi.one(id));
    return { ...query, record };
}

/** What is assigned to me in open projects and spaces, the nearest deadline first. */
export function useTodos() {
    const { memberId, isGuest } = useWorkspace();
    const todos = useListOf(
        !isGuest && tasksApi.assignedTo(memberId),
        useCallback((task) => task.assigneeIds.includes(memberId) && !task.archived, [memberId]),
    );
    return { ...todos, items: useMemo(() => [...todos.items].sort(byDeadline), [todos.items]) };
}

/** My unfinished to-dos: all that are `open`, those due `today` and those `overdue`. */
export function useDueTasks() {
    const todos = useTodos();
    const buttonOf = useButtonLookup();
    const date = useToday();
    const due = useMemo(() => {
        const open = todos.items.filter((task) => !buttonOf(task)?.isDone);
        return {
            open,
            today: open.filter((task) => task.endDate === date),
            overdue: open.filter((task) => isOverdue(task, false, date)),
        };
    }, [todos.items, buttonOf, date]);
    return { ...todos, ...due };
}

/** The tasks of open projects and spaces whose `dueDate` is in a range of dates, for the calendar. */
export function useDeadlines(from, to) {
    const list = useEveryPage(useList(tasksApi.dueBetween(from, to)));
    return { ...list, items: useMemo(() => list.items.filter((task) => !task.archived), [list.items]) };
}
