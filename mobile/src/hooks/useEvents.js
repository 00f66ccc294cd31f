import { useMemo } from 'react';
import { instantsOf } from '@tcb/domain/calendar';
import { addDays } from '@tcb/domain/dates';
import { eventsApi } from '../api/events';
import { deviceTimeZone } from '../device/timeZone';
import { allDayFirst, entriesByDay, monthOf } from '../utils/calendar';
import { useEveryPage } from './useEveryPage';
import { useList } from './useQuery';
import { useRecords } from './useRecords';
import { useDeadlines } from './useTasks';
import { useToday } from './useToday';
import { useViewer } from './useViewer';

const DAYS_AHEAD = 7;

/** The month around `day`, as a query with `days`: see `entriesByDay`. */
export function useMonth(day) {
    const { from, to } = monthOf(day);
    // With a page missing, a busy day would show as free.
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

/**
 * Today is the workspace's, as it is for tasks. The week ahead is fetched with it, so that on a morning
 * without signal the cache already holds the day's events.
 */
export function useTodaysEvents() {
    const today = useToday();
    const timeZone = useViewer()?.timeZone;
    const week = useEveryPage(useList(timeZone && eventsApi.between(today, addDays(today, DAYS_AHEAD), timeZone)));
    const cached = useRecords('event');
    const known = week.isLoaded ? week.items : cached;
    const items = useMemo(() => {
        const [first, last] = instantsOf(timeZone, today, today);
        const isToday = ({ allDay, start, end }) =>
            allDay ? start <= today && end >= today : start < last && (end > first || start === first);
        return known.filter(isToday).sort(allDayFirst);
    }, [known, timeZone, today]);
    return { ...week, items, isLoaded: week.isLoaded || items.length > 0 };
}
