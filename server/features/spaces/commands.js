import { audiences } from '@tcb/domain/audiences';
import { rowsById } from '../../platform/database/rows.js';
import { notFound, Refusal } from '../../platform/errors.js';
import { deleteInvitesTo } from '../invites/revoking.js';
import { demandStaff } from '../members/commands.js';
import { containerChanged, containerDeleted, findOpenContainer } from '../projects/containers.js';
import { changeContainerSet, chooseContainerSet } from '../status/items.js';
import { logActivity } from './activity.js';
import { findGuest, removeGuest } from './guests.js';
import { addToSpace, removeFromSpace } from './people.js';
import { loadSpace } from './record.js';

async function logPeople(tx, space, verb, memberIds) {
    if (memberIds.length === 0) return;
    const names = (await rowsById(tx.db, 'members', memberIds)).map((member) => member.displayName);
    await logActivity(tx, space.id, { verb, subject: names.sort().join(', ') });
}

async function addStaff(tx, space, field, memberIds) {
    await demandStaff(tx, field, memberIds);
    await logPeople(tx, space, 'added', await addToSpace(tx, space, memberIds, { asStaff: true }));
}

async function removeStaff(tx, space, memberIds) {
    const staffIds = memberIds.filter((id) => space.staffIds.includes(id));
    const verb = staffIds.length === 1 && staffIds[0] === tx.viewer.id ? 'left' : 'removed';
    await logPeople(tx, space, verb, await removeFromSpace(tx, space, staffIds));
}

export async function createSpace(tx, { body: { id, name, kind, statusSetId, memberIds } }) {
    tx.demand('create', 'extranet');
    const audience = audiences.space(id);
    const space = {
        id,
        workspaceId: tx.workspaceId,
        audience,
        name,
        kind,
        statusSetId: await chooseContainerSet(tx, 'extranet', audience, statusSetId),
        createdBy: tx.viewer.id,
        createdAt: tx.now,
    };
    await tx.db.insertInto('spaces').values(space).execute();
    await addToSpace(tx, space, [tx.viewer.id], { asStaff: true });
    await logActivity(tx, id, { verb: 'created', subject: name });
    await addStaff(tx, space, 'memberIds', memberIds);
    return id;
}

export async function editSpace(tx, { params, body }) {
    const { archived, addMemberIds, removeMemberIds, reassign, ...fields } = body;
    // An archived space keeps its people changeable, so that access can always be taken away.
    const needsOpen = Object.keys(fields).length > 0 && archived !== false;
    const space = await (needsOpen ? findOpenContainer(tx, 'extranet', params.id) : tx.row('space', params.id));
    tx.demand('edit', 'extranet');
    await changeContainerSet(tx, space, { statusSetId: fields.statusSetId, reassign });
    const edited = await tx.update('spaces', 'space', space, { ...fields, archived });
    await containerChanged(tx, space, edited);
    if (edited.name !== space.name) await logActivity(tx, space.id, { verb: 'renamedSpace', subject: edited.name });
    if (edited.archived !== space.archived) {
        await logActivity(tx, space.id, { verb: archived ? 'archived' : 'reopened', subject: edited.name });
    }
    await addStaff(tx, space, 'addMemberIds', addMemberIds);
    await removeStaff(tx, space, removeMemberIds);
    return space.id;
}

export async function deleteSpace(tx, { params }) {
    const space = await tx.row('space', params.id);
    tx.demand('delete', 'extranet');
    if (!space.archived) throw new Refusal(400, 'not_archived', 'Archive the space before you delete it');
    await containerDeleted(tx, space);
    for (const id of space.guestIds) await removeGuest(tx, await findGuest(tx.db, space.id, id), 'removed');
    await deleteInvitesTo(tx, space.id);
    // With nobody left in its audiences, every device drops what it held of the space.
    await removeFromSpace(tx, space, space.staffIds);
    await tx.db.deleteFrom('spaces').where('id', '=', space.id).execute();
}

export async function joinSpace(tx, { params }) {
    const space = await loadSpace(tx, params.id);
    if (space?.workspaceId !== tx.workspaceId) throw notFound();
    const joined = await addToSpace(tx, space, [tx.viewer.id], { asStaff: true });
    await logPeople(tx, space, 'joinedAsAdmin', joined);
    return space.id;
}

export async function removeSpaceMember(tx, { params: { id, memberId } }) {
    const space = await tx.row('space', id);
    if (memberId !== tx.viewer.id) tx.demand('edit', 'extranet');
    const guest = await findGuest(tx.db, space.id, memberId);
    await (guest ? removeGuest(tx, guest, 'removed') : removeStaff(tx, space, [memberId]));
}
