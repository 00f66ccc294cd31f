import { can } from './access.js';
import { byDeadline, isOverdue, percentDone } from './tasks.js';

export const HEALTHS = ['onTrack', 'atRisk', 'late'];

/** Whoever may edit tasks speaks for a space that they are in: they share, post updates and review reports. */
export const canSteerProgress = (viewer) => can(viewer, 'edit', 'task');

export const canRemoveUpdate = (viewer, update) =>
    !viewer.isGuest && (update.authorId === viewer.id || can(viewer, 'edit', 'extranet'));

/** A space's figures, from the tasks in it and nothing else. `next` is the open task that is due soonest from today. */
export function summarise(tasks, isDone, today) {
    const open = tasks.filter((task) => !isDone(task)).sort(byDeadline);
    const late = open.filter((task) => isOverdue(task, false, today));
    const done = tasks.length - open.length;
    return {
        total: tasks.length,
        done,
        percent: percentDone(done, tasks.length),
        late,
        next: open.find((task) => !isOverdue(task, false, today)) ?? null,
    };
}
