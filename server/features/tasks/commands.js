import { can } from '@tcb/domain/access';
import { audienceKind, audiences } from '@tcb/domain/audiences';
import { MERGED_FIELDS } from '@tcb/domain/edits';
import { DATES_OUT_OF_ORDER } from '@tcb/domain/schemas/tasks';
import { datesAreInOrder, spanOf } from '@tcb/domain/tasks';
import { pick } from '../../platform/database/rows.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { eraseLostEdits, refreshLostEditNotices } from '../edits/lostEdits.js';
import { demandSeen, settleEdit } from '../edits/merging.js';
import { setAttachments } from '../files/attachments.js';
import { notify, refreshNotices, retract } from '../notifications/notify.js';
import { addShare, removeShares, sharesChanged } from '../progress/shares.js';
import { findOpenContainer } from '../projects/containers.js';
import { logActivity } from '../spaces/activity.js';
import { dropStatus, pressStatus, refreshStatusNotices, startStatus } from '../status/items.js';
import { storeAssignees } from './assignees.js';
import { idsOf, loadTask } from './rows.js';

const GUEST_VISIBLE = ['title', 'startDate', 'endDate', 'assigneeIds'];

export async function findOpenTask(tx, id) {
    const task = await tx.row('task', id);
    if (task.archived) throw forbidden(`${task.containerName} is archived, so it cannot be changed`);
    return task;
}

/** A project's percentage follows its tasks. */
export function progressMoved(tx, tasks) {
    for (const audience of new Set(tasks.map((task) => task.audience))) {
        if (audienceKind(audience) === 'project') tx.changed('project', audience.split(':')[1], audience);
    }
}

// A task's files stay with the staff, even in a space.
const asParent = ({ id, containerType, containerId, audience }) => ({
    type: 'task',
    id,
    audience: containerType === 'extranet' ? audiences.spaceStaff(containerId) : audience,
});

const dueDateOf = (task) => spanOf(task)?.end ?? null;

/** Staff must be able to see the task, and guests one of its shares. Those who are new to it are told. */
async function assign(tx, task, memberIds, earlierIds) {
    const idsBySubject = new Map();
    for (const memberId of memberIds.filter((id) => !earlierIds.includes(id))) {
        const member = await tx.viewerOf(memberId);
        const ways = member?.isGuest ? task.shares : [task].filter(() => member && can(member, 'view', 'task'));
        const subject = ways.find(({ audience }) => member.audiences.has(audience));
        if (!subject) throw invalid('assigneeIds', 'Assign only people who can see this task');
        idsBySubject.set(subject, [...(idsBySubject.get(subject) ?? []), memberId]);
    }
    await storeAssignees(tx, task.id, memberIds);
    for (const [subject, to] of idsBySubject) {
        const type = subject === task ? 'task' : 'sharedTask';
        await notify(tx, { kind: 'assignment', to, about: { type, id: subject.id }, group: `task:${subject.id}` });
    }
}

export async function createTask(tx, { body }) {
    const { id, projectId, spaceId, assigneeIds, statusId, attachmentIds } = body;
    const containerType = projectId ? 'project' : 'extranet';
    const container = await findOpenContainer(tx, containerType, projectId ?? spaceId);
    tx.demand('create', 'task');
    const task = {
        ...pick(body, ['id', 'title', 'notes', 'startDate', 'endDate']),
        workspaceId: tx.workspaceId,
        audience: container.audience,
        containerType,
        containerId: container.id,
        dueDate: dueDateOf(body),
        edits: {},
        createdBy: tx.viewer.id,
        createdAt: tx.now,
        updatedAt: tx.now,
    };
    const status = await startStatus(tx, 'task', { ...task, assigneeIds }, container, { statusId });
    const attachments = await setAttachments(tx, asParent(task), attachmentIds);
    await tx.db
        .insertInto('tasks')
        .values({ ...task, ...status, attachments })
        .execute();
    const shares = spaceId ? [await addShare(tx, { ...task, ...status }, container, id)] : [];
    if (spaceId) await logActivity(tx, spaceId, { verb: 'taskAdded', subject: task.title });
    await assign(tx, { ...task, shares }, assigneeIds, []);
    tx.changed('task', id, task.audience);
    tx.index('task', task);
    progressMoved(tx, [task]);
    return id;
}

async function applyEdit(tx, task, body) {
    const { changes, edits, attachmentIds } = await settleEdit(tx, 'task', task, body);
    if (Object.keys(changes).length === 0 && !attachmentIds) return;

    const { assigneeIds, ...columns } = changes;
    const edited = { ...task, ...columns };
    if (!datesAreInOrder(edited)) throw invalid('endDate', DATES_OUT_OF_ORDER);
    if (attachmentIds) columns.attachments = await setAttachments(tx, asParent(task), attachmentIds);
    await tx.update('tasks', 'task', task, { ...columns, dueDate: dueDateOf(edited), edits, updatedAt: tx.now });
    if (assigneeIds) await assign(tx, edited, assigneeIds, task.assigneeIds);
    if ('title' in changes || 'notes' in changes) tx.index('task', edited);
    if ('title' in changes) {
        await refreshNotices(tx, { type: 'task', id: task.id });
        await refreshStatusNotices(tx, task.id);
        await refreshLostEditNotices(tx, task.id);
    }
    if (GUEST_VISIBLE.some((field) => field in changes)) await sharesChanged(tx, [task.id], { title: changes.title });
}

export async function editTask(tx, { params, body }) {
    const task = await findOpenTask(tx, params.id);
    const { statusId } = body;
    // The status has its own rules, which let an assignee press it without the right to edit.
    const isEdit = !statusId || [...MERGED_FIELDS.task, 'attachmentIds'].some((field) => body[field] !== undefined);
    if (isEdit) tx.demand('edit', 'task');
    demandSeen(tx, 'task', task, body);
    if (statusId) await pressStatus(tx, 'task', task, { statusId });
    if (isEdit) await applyEdit(tx, statusId ? await loadTask(tx.db, task.id) : task, body);
    return task.id;
}

/** Takes loaded tasks out of every place that shows them. */
export async function eraseTasks(tx, tasks) {
    const ids = idsOf(tasks);
    await removeShares(
        tx,
        tasks.flatMap((task) => task.shares),
    );
    await eraseLostEdits(tx, ids);
    await retract(tx, { type: 'task', ids });
    for (const task of tasks) {
        if (task.attachments.length > 0) await setAttachments(tx, asParent(task), []);
        tx.unindex('task', task.id);
    }
    await tx.db.deleteFrom('tasks').where('id', 'in', ids).execute();
}

export async function deleteTask(tx, { params }) {
    const task = await findOpenTask(tx, params.id);
    tx.demand('delete', 'task');
    await dropStatus(tx, 'task', task);
    await eraseTasks(tx, [task]);
    tx.changed('task', task.id, task.audience);
    progressMoved(tx, [task]);
}
