import { percentDone } from '@tcb/domain/tasks';

/** `{ spaceId, tasks, tasksDone }` for each of these spaces that has a task. */
export const countTasks = (db, spaceIds) =>
    db
        .selectFrom('sharedTasks')
        .select(({ fn }) => ['spaceId', fn.countAll().as('tasks'), fn.count('doneAt').as('tasksDone')])
        .where('spaceId', 'in', spaceIds)
        .groupBy('spaceId')
        .execute();

export async function percentOfSpace(db, spaceId) {
    const [counts] = await countTasks(db, [spaceId]);
    return counts ? percentDone(counts.tasksDone, counts.tasks) : 0;
}
