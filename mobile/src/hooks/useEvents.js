import { useEffect, useMemo } from 'react';
import { eventsApi } from '../api/events';
import { deviceTimeZone } from '../device/timeZone';
import { allDayFirst, entriesByDay, monthOf } from '../utils/calendar';
import { useList } from './useQuery';
import { useDeadlines } from './useTasks';
import { useToday } from './useToday';
import { useViewer } from './useViewer';

/** A calendar with a page missing would show a busy day as free, so this reads on to the end. */
function useEveryPage(list) {
    const { hasMore, error, loadMore } = list;
    useEffect(() => {
        if (hasMore && !error) loadMore();
    });
    return list;
}

/** The month around `day`, as a query with `days`: see `entriesByDay`. */
export function useMonth(day) {
    const { from, to } = monthOf(day);
    const events = useEveryPage(useList(eventsApi.between(from, to, deviceTimeZone())));
    const deadlines = useDeadlines(from, to);
    return {
        days: useMemo(
            () => entriesByDay(events.items, deadlines.items, { from, to }),
            [events.items, deadlines.items, from, to],
        ),
        isLoaded: events.isLoaded && deadlines.isLoaded,
        error: events.error ?? deadlines.error,
        reload: () => Promise.all([events.reload(), deadlines.reload()]),
    };
}

/** Today is the workspace's, as it is for tasks. */
export function useTodaysEvents() {
    const today = useToday();
    const timeZone = useViewer()?.timeZone;
    const events = useEveryPage(useList(timeZone && eventsApi.between(today, today, timeZone)));
    return { ...events, items: useMemo(() => [...events.items].sort(allDayFirst), [events.items]) };
}
