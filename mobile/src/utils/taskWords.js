import { t } from 'i18next';
import moment from 'moment';
import { daysBetween } from '@tcb/domain/dates';
import { spanOf } from '@tcb/domain/tasks';
import { calendarDate } from './dates';

/** "3 Jun – 7 Jun", or one date, or nothing. */
export function spanText(task) {
    const span = spanOf(task);
    if (!span) return '';
    const isOneYear = span.start.slice(0, 4) === span.end.slice(0, 4);
    const start = isOneYear ? moment(span.start).format('D MMM') : calendarDate(span.start);
    const end = calendarDate(span.end);
    return span.start === span.end ? end : t('tasks.span', { start, end });
}

/** The deadline in words, for a task that is not done. */
export function dueText({ startDate, endDate }, today) {
    if (!endDate) return startDate ? t('tasks.starts', { date: calendarDate(startDate) }) : '';
    const daysLeft = daysBetween(today, endDate);
    if (daysLeft < 0) return t('tasks.overdueBy', { count: -daysLeft });
    if (daysLeft <= 1) return t(daysLeft === 0 ? 'tasks.dueToday' : 'tasks.dueTomorrow');
    return t('tasks.due', { date: calendarDate(endDate) });
}

export const unsentText = ({ unsent }) => unsent && t(unsent.failure ? 'tasks.notSent' : 'common.pending');

export const doneText = (done, total) => (total === 0 ? t('tasks.noneYet') : t('tasks.doneOf', { done, count: total }));

/** What comes next, from a space's `summarise`. */
export function nextText({ next, done, total }) {
    if (!next) return done === total ? t('progress.allDone') : '';
    const { title, endDate } = next;
    return endDate ? t('progress.nextDue', { title, date: calendarDate(endDate) }) : t('progress.next', { title });
}
