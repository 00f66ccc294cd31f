import { prepared } from '../../platform/database/prepared.js';
import { groupRows } from '../../platform/database/rows.js';
import { copyDoneAt } from './doneAt.js';

const selectAssignees = prepared((db, p) =>
    db.selectFrom('taskAssignees').select(['taskId', 'memberId']).where('taskId', 'in', p.taskIds),
);

/** The assignees of several tasks, as a function from task id to member ids. */
export async function assigneesOfTasks(db, taskIds) {
    const rowsOf = groupRows(await selectAssignees(db, { taskIds }), 'taskId');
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
    await copyDoneAt(tx, 'taskAssignees', [taskId]);
}

/** For `where('tasks.id', 'in', ...)`. */
export const assignedTo = (db, memberId) =>
    db.selectFrom('taskAssignees').select('taskId').where('memberId', '=', memberId);
