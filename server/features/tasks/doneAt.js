// A task's assignees and shares each note since when it has been done, so that to-do lists and
// a space's figures come from one index and never read the tasks of past years.

/** For tasks whose status has changed, or that have new rows in `table`. */
export const copyDoneAt = (tx, table, taskIds) =>
    tx.db
        .updateTable(table)
        .set((eb) => ({
            doneAt: eb
                .selectFrom('tasks')
                .innerJoin('statusButtons', 'statusButtons.id', 'tasks.statusId')
                .select('tasks.statusAt')
                .whereRef('tasks.id', '=', `${table}.taskId`)
                .where('statusButtons.isDone', '=', true),
        }))
        .where('taskId', 'in', taskIds)
        .execute();
