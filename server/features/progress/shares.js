import { randomUUID } from 'node:crypto';
import { statusGroup } from '@tcb/domain/status';
import { notify, refreshNotices, retract } from '../notifications/notify.js';
import { hideStatusInSpace, showStatusInSpace } from '../status/items.js';
import { copyDoneAt } from '../tasks/doneAt.js';
import { idsOf } from '../tasks/rows.js';
import { eraseReports, reportsChanged } from './reportRows.js';
import { updatesChanged } from './updateRows.js';

// Every task in a space has a share there. A task made in the space lends the share its own id.

const isFromProject = (share) => share.id !== share.taskId;

export async function addShare(tx, task, space, id = randomUUID()) {
    const share = { id, taskId: task.id, spaceId: space.id, audience: space.audience, createdAt: tx.now };
    await tx.db.insertInto('sharedTasks').values(share).execute();
    await copyDoneAt(tx, 'sharedTasks', [task.id]);
    if (isFromProject(share)) await showStatusInSpace(tx, task, space.audience);
    tx.changed('sharedTask', id, share.audience);
    tx.index('sharedTask', { ...share, title: task.title });

    await reportsChanged(tx, 'taskId', [task.id], { forStaffOnly: true });
    return share;
}

/** For when something that guests see of these tasks has changed. A new `title` is passed along. */
export async function sharesChanged(tx, taskIds, { title } = {}) {
    const shares = await tx.db
        .updateTable('sharedTasks')
        .set((eb) => ({ version: eb('version', '+', 1) }))
        .where('taskId', 'in', taskIds)
        .returningAll()
        .execute();
    for (const { id, audience } of shares) tx.changed('sharedTask', id, audience);
    if (!title || shares.length === 0) return;
    for (const share of shares) tx.index('sharedTask', { ...share, title });
    await refreshNotices(tx, { type: 'sharedTask', ids: idsOf(shares) });
    await reportsChanged(tx, 'taskId', taskIds);
    await updatesChanged(tx, idsOf(shares));
}

/** The reports on a share go with it. Updates stay, and no longer name the task. */
export async function removeShares(tx, shares) {
    if (shares.length === 0) return;
    const ids = idsOf(shares);
    await eraseReports(tx, ids);
    await updatesChanged(tx, ids);
    await retract(tx, { type: 'sharedTask', ids });
    await tx.db.deleteFrom('sharedTasks').where('id', 'in', ids).execute();
    for (const share of shares) {
        if (isFromProject(share)) await hideStatusInSpace(tx, share.taskId, share.audience);
        tx.changed('sharedTask', share.id, share.audience);
        tx.unindex('sharedTask', share.id);
    }

    await reportsChanged(
        tx,
        'taskId',
        shares.map((share) => share.taskId),
        { forStaffOnly: true },
    );
}

/** Guests get no status history of tasks, so those who are assigned hear of a move through their share. */
export async function tellAssignedGuests(tx, taskIds) {
    const rows = await tx.db
        .selectFrom('sharedTasks')
        .innerJoin('taskAssignees', 'taskAssignees.taskId', 'sharedTasks.taskId')
        .innerJoin('members', 'members.id', 'taskAssignees.memberId')
        .select(['sharedTasks.id', 'taskAssignees.memberId'])
        .where('sharedTasks.taskId', 'in', taskIds)
        .where('members.isGuest', '=', true)
        .execute();
    for (const { id, memberId } of rows) {
        await notify(tx, { kind: 'status', to: [memberId], about: { type: 'sharedTask', id }, group: statusGroup(id) });
    }
}
