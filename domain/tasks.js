import { can } from './access.js';
import { addDays } from './dates.js';

/** The days that a task covers, inclusive. One date makes a one-day span, and none makes null. */
export function spanOf({ startDate, endDate }) {
    return startDate || endDate ? { start: startDate ?? endDate, end: endDate ?? startDate } : null;
}

export const datesAreInOrder = ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate;

/** The dates that a task has, moved by whole days. */
export const shiftedDates = ({ startDate, endDate }, days) => ({
    ...(startDate && { startDate: addDays(startDate, days) }),
    ...(endDate && { endDate: addDays(endDate, days) }),
});

export const isOverdue = ({ endDate }, isDone, today) => Boolean(endDate) && today > endDate && !isDone;

export const percentDone = (done, total) => (total === 0 ? 0 : Math.round((done / total) * 100));

export const canEditTask = (viewer, task) => !task.archived && can(viewer, 'edit', 'task');

export const canDeleteTask = (viewer, task) => !task.archived && can(viewer, 'delete', 'task');

/** A finished task stays among its assignees' to-dos for this long. */
export const DAYS_KEPT_IN_TODOS = 14;

const compare = (a, b) => Number(a > b) - Number(a < b);

/** The nearest deadline first, and tasks without one last. */
export const byDeadline = (a, b) =>
    compare(spanOf(a)?.end ?? 'never', spanOf(b)?.end ?? 'never') ||
    compare(a.createdAt, b.createdAt) ||
    compare(a.id, b.id);
