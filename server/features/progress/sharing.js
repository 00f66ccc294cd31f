import { invalid, notFound } from '../../platform/errors.js';
import { logActivity } from '../spaces/activity.js';
import { storeAssignees } from '../tasks/assignees.js';
import { findOpenTask } from '../tasks/commands.js';
import { loadTask } from '../tasks/rows.js';
import { addShare, removeShares, sharesChanged } from './shares.js';

const shareIn = (task, space) => task?.shares.find((share) => share.spaceId === space.id);

/** Returns the id of the share, which may be there already. */
export async function shareTask(tx, space, taskId) {
    const task = await findOpenTask(tx, taskId);
    tx.demand('edit', 'task');
    if (shareIn(task, space)) return shareIn(task, space).id;
    if (task.containerType !== 'project') throw invalid('itemId', "Only a project's task can be shared");
    const share = await addShare(tx, task, space);
    await tx.update('tasks', 'task', task, {});
    await logActivity(tx, space.id, { verb: 'taskShared', subject: task.title });
    return share.id;
}

/** The assignees, less the guests who are in none of the spaces of these `shares`. */
async function assigneesLeft(tx, task, shares) {
    const left = [];
    for (const memberId of task.assigneeIds) {
        const member = await tx.viewerOf(memberId);
        if (!member?.isGuest || shares.some(({ audience }) => member.audiences.has(audience))) left.push(memberId);
    }
    return left;
}

/** The space's staff may withdraw a task without being in its project, and also once that is archived. */
export async function unshareTask(tx, space, taskId) {
    const task = await loadTask(tx.db, taskId);
    const share = shareIn(task, space);
    if (!share) throw notFound();
    tx.demand('edit', 'task');
    if (task.containerType !== 'project')
        throw invalid('itemId', 'This task was made in the space. Delete it instead.');
    await removeShares(tx, [share]);
    const others = task.shares.filter((each) => each !== share);
    const assigneeIds = await assigneesLeft(tx, task, others);
    await storeAssignees(tx, task.id, assigneeIds);
    if (assigneeIds.length < task.assigneeIds.length) await sharesChanged(tx, [task.id]);
    await tx.update('tasks', 'task', task, {});
    await logActivity(tx, space.id, { verb: 'taskWithdrawn', subject: task.title });
}
