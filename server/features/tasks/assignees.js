import { groupRows } from '../../platform/database/rows.js';

/** The assignees of several tasks, as a function from task id to member ids. */
export async function assigneesOfTasks(db, taskIds) {
    const rows = await db.selectFrom('taskAssignees').selectAll().where('taskId', 'in', taskIds).execute();
    const rowsOf = groupRows(rows, 'taskId');
    return (taskId) =>
        rowsOf(taskId)
            .map((row) => row.memberId)
            .sort();
}

export async function storeAssignees(tx, taskId, memberIds) {
    await tx.db.deleteFrom('taskAssignees').where('taskId', '=', taskId).execute();
    if (memberIds.length === 0) return;
    await tx.db
        .insertInto('taskAssignees')
        .values(memberIds.map((memberId) => ({ taskId, memberId })))
        .execute();
}

/** For `where('tasks.id', 'in', ...)`. */
export const assignedTo = (db, memberId) =>
    db.selectFrom('taskAssignees').select('taskId').where('memberId', '=', memberId);
