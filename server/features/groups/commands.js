import { audiences } from '@tcb/domain/audiences';
import { changeThreadMembers, insertThread, renameThread, updateThread } from '../chat/threads.js';
import { demandStaff } from '../members/commands.js';
import { groupsOf } from './record.js';

const threadOf = (group) => ({ id: group.threadId, audience: group.memberAudience });

// A member's record lists their groups.
const membersChanged = (tx, ids) => ids.forEach((id) => tx.changed('member', id, audiences.staff(tx.workspaceId)));

export async function createGroup(tx, { body: { id, name, memberIds } }) {
    await demandStaff(tx, 'memberIds', memberIds);
    const thread = await insertThread(tx, { type: 'group', refId: id, name, audience: audiences.group(id) }, memberIds);
    const { last } = await groupsOf(tx)
        .select((eb) => eb.fn.max('order').as('last'))
        .executeTakeFirstOrThrow();
    await tx.db
        .insertInto('groups')
        .values({ id, workspaceId: tx.workspaceId, name, order: (last ?? -1) + 1, threadId: thread.id })
        .execute();
    tx.changed('group', id, audiences.staff(tx.workspaceId));
    membersChanged(tx, memberIds);
    return id;
}

export async function editGroup(tx, { params, body: { addMemberIds: add, removeMemberIds: remove, ...fields } }) {
    const group = await tx.row('group', params.id);
    await demandStaff(tx, 'addMemberIds', add);
    await tx.update('groups', 'group', group, fields);
    if (fields.name) await renameThread(tx, threadOf(group), fields.name);
    membersChanged(tx, await changeThreadMembers(tx, threadOf(group), { add, remove }));
    return group.id;
}

/** Its people keep their chat and its history. */
export async function deleteGroup(tx, { params }) {
    const group = await tx.row('group', params.id);
    await tx.db.deleteFrom('groups').where('id', '=', group.id).execute();
    await updateThread(tx, threadOf(group), { refId: null });
    for (const type of tx.services.records.types)
        await type.groupDeleted?.(tx, { id: group.id, audience: group.memberAudience });
    tx.changed('group', group.id, group.audience);
    membersChanged(tx, group.memberIds);
}
