import moment from 'moment';
import { DAY_MS } from '@tcb/domain/dates';
import { spanOf } from '@tcb/domain/tasks';

// The chart counts in whole days since 1970 in UTC, so no time zone or clock change can move a bar.

/** Views cannot be millions of points wide, so the chart holds this many days each side of where it was sent. */
const REACH = 5 * 366;

export const dayOf = (date) => Date.parse(date) / DAY_MS;

export const formatDay = (day, format) => moment.utc(day * DAY_MS).format(format);

export const SCALES = {
    day: { dayWidth: 32, unit: 'day', step: 'day', tick: 'D', above: 'dd', period: 'MMM YYYY' },
    week: { dayWidth: 10, unit: 'isoWeek', step: 'week', tick: 'D MMM', period: 'MMM YYYY' },
    month: { dayWidth: 2.5, unit: 'month', step: 'month', tick: 'MMM', period: 'YYYY' },
};

/** The dated tasks, earliest first, each with its `first` and `last` day. */
export function rowsOf(tasks) {
    return tasks
        .filter(spanOf)
        .map((task) => ({ task, first: dayOf(spanOf(task).start), last: dayOf(spanOf(task).end) }))
        .sort((a, b) => a.first - b.first || a.last - b.last || (a.task.id < b.task.id ? -1 : 1));
}

export const extentOf = (rows) => ({
    first: rows[0].first,
    last: rows.reduce((last, row) => Math.max(last, row.last), -Infinity),
});

/** Where to open: the running task that began last, or else the next to begin, or else the last of all. */
export function focusOf(rows, today) {
    const running = rows.map(({ first, last }) => first <= today && last >= today).lastIndexOf(true);
    if (running >= 0) return { index: running, day: today };
    const next = rows.findIndex(({ first }) => first > today);
    const index = next >= 0 ? next : rows.length - 1;
    return { index, day: rows[index].first };
}

/** The days that can be scrolled through: the tasks and the `anchor`, with `margin` days to spare. */
export function rangeAround(anchor, extent, margin) {
    return {
        first: Math.max(Math.min(extent.first, anchor) - margin, anchor - REACH),
        last: Math.min(Math.max(extent.last, anchor) + margin, anchor + REACH),
    };
}

/** The days, weeks or months that touch a range, each as its `first` day and its length in `days`. */
export function ticksIn({ first, last }, { unit, step }) {
    const ticks = [];
    const cursor = moment.utc(first * DAY_MS).startOf(unit);
    while (cursor / DAY_MS <= last) {
        const start = cursor / DAY_MS;
        ticks.push({ first: start, days: cursor.add(1, step) / DAY_MS - start });
    }
    return ticks;
}

export const isWeekend = (day) => [0, 6].includes(new Date(day * DAY_MS).getUTCDay());
