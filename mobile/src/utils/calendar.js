import { t } from 'i18next';
import moment from 'moment';
import { addDays } from '@tcb/domain/dates';
import { shortDay, timeOfDay } from './dates';

// A day is `YYYY-MM-DD`. An all-day event keeps its days everywhere; any other falls on the device's.

export const dayOf = (time) => moment(time).format('YYYY-MM-DD');

export const monthOf = (day) => ({ from: dayOf(moment(day).startOf('month')), to: dayOf(moment(day).endOf('month')) });

/** Its first and last day. One that ends at midnight does not touch the day that then begins. */
export function daysOf({ allDay, start, end }) {
    if (allDay) return [start, end];
    const [first, last] = [Date.parse(start), Date.parse(end) - 1];
    return [dayOf(first), dayOf(Math.max(first, last))];
}

export function whenOf({ allDay, start, end }) {
    if (allDay)
        return start === end ? `${shortDay(start)} · ${t('calendar.allDay')}` : `${shortDay(start)} – ${shortDay(end)}`;
    const endDay = dayOf(start) === dayOf(end) ? '' : `${shortDay(end)}, `;
    return `${shortDay(start)}, ${timeOfDay(start)} – ${endDay}${timeOfDay(end)}`;
}

/** For a row that stands under its day. */
export function hoursOf(event) {
    const [first, last] = daysOf(event);
    if (first !== last) return whenOf(event);
    return event.allDay ? t('calendar.allDay') : `${timeOfDay(event.start)} – ${timeOfDay(event.end)}`;
}

export const allDayFirst = (a, b) => b.allDay - a.allDay || a.start.localeCompare(b.start);

/** A Map from each day of a month to its entries: `{ id, event }` in order of time, then `{ id, task }`. */
export function entriesByDay(events, deadlines, { from, to }) {
    const days = new Map();
    for (let day = from; day <= to; day = addDays(day, 1)) days.set(day, []);
    for (const event of [...events].sort(allDayFirst)) {
        const [first, last] = daysOf(event);
        for (const [day, entries] of days)
            if (first <= day && day <= last) entries.push({ id: `${day} ${event.id}`, event });
    }
    for (const task of deadlines) days.get(task.dueDate)?.push({ id: task.id, task });
    return days;
}

/** An hour on `day`: the next full one if that is today, and otherwise nine o'clock. */
export function hourOn(day) {
    const hour = day === dayOf() ? Math.min(moment().hour() + 1, 23) : 9;
    const start = moment(day).hour(hour);
    return { start: start.toISOString(), end: start.add(1, 'hour').toISOString() };
}

/** The same days, as dates or as instants. */
export function withAllDay({ start, end }, allDay) {
    const isReadable = [start, end].every((time) => moment(time, moment.ISO_8601, true).isValid());
    const [first, last] = isReadable ? daysOf({ start, end, allDay: !allDay }) : [dayOf(), dayOf()];
    return allDay ? { start: first, end: last } : { start: hourOn(first).start, end: hourOn(last).end };
}

/** The end that keeps an event's length when its start moves. */
export function endAfterMove({ allDay, end }, fromStart, toStart) {
    const moved = new Date(Date.parse(end) + Date.parse(toStart) - Date.parse(fromStart));
    return Number.isNaN(moved.getTime()) ? end : moved.toISOString().slice(0, allDay ? 10 : undefined);
}
