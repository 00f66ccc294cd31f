import { percentDone } from '@tcb/domain/tasks';

/** `{ spaceId, tasks, tasksDone }` for each of these spaces that has a task. */
export const countTasks = (db, spaceIds) =>
    db
        .selectFrom('sharedTasks')
        .innerJoin('tasks', 'tasks.id', 'sharedTasks.taskId')
        .innerJoin('statusButtons', 'statusButtons.id', 'tasks.statusId')
        .select((eb) => [
            'sharedTasks.spaceId',
            eb.fn.countAll().as('tasks'),
            eb.fn.countAll().filterWhere('statusButtons.isDone', '=', true).as('tasksDone'),
        ])
        .where('sharedTasks.spaceId', 'in', spaceIds)
        .groupBy('sharedTasks.spaceId')
        .execute();

export async function percentOfSpace(db, spaceId) {
    const [counts] = await countTasks(db, [spaceId]);
    return counts ? percentDone(counts.tasksDone, counts.tasks) : 0;
}
