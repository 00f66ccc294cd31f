import { randomUUID } from 'node:crypto';
import { isAdmin, LEVELS } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { invalid, Refusal } from '../../platform/errors.js';
import { findUser } from '../auth/users.js';
import { revokeInvitesBy, revokeInvitesTo, revokeSharedLinks } from '../invites/revoking.js';
import { peopleLeft } from '../projects/containers.js';
import { placesOfGuest, removeGuest } from '../spaces/guests.js';
import { activeStaff } from './staff.js';

export const findMemberOfUser = (tx, userId) =>
    tx.db
        .selectFrom('members')
        .selectAll()
        .where('userId', '=', userId)
        .where('workspaceId', '=', tx.workspaceId)
        .executeTakeFirst();

export async function addMember(tx, { id = randomUUID(), userId, level, isGuest = false }) {
    const { workspaceId } = tx;
    const { displayName, email } = await findUser(tx.db, userId);
    const member = { id, workspaceId, userId, displayName, email, level, isGuest, active: true, createdAt: tx.now };
    await tx.db.insertInto('members').values(member).execute();
    const audience = audiences.staff(workspaceId);
    tx.accessGained([id]);
    tx.changed('member', id, audience);
    tx.index('member', { ...member, audience });
    return id;
}

/** Tells the staff, and the guests who know the member. */
export function updateMember(tx, member, values) {
    for (const spaceId of member.spaceIds) tx.changed('member', member.id, audiences.space(spaceId));
    return tx.update('members', 'member', member, values);
}

/** Whoever the viewer is, or with none. */
const loadMember = async (tx, id) => (await tx.services.records.load(tx.db, 'member', [id], [])).get(id);

export async function renameMember(tx, memberId, displayName) {
    const member = await loadMember(tx, memberId);
    await updateMember(tx, member, { displayName });
    tx.index('member', { ...member, displayName });
}

/** Refuses ids that are not active staff of this workspace. */
export async function demandStaff(tx, field, memberIds) {
    const { count } = await activeStaff(tx.db, tx.workspaceId)
        .select((eb) => eb.fn.countAll().as('count'))
        .where('id', 'in', memberIds)
        .executeTakeFirstOrThrow();
    if (count < memberIds.length) throw invalid(field, 'Choose only active staff of this workspace');
}

// Commands of one workspace run one after another, so two at once cannot both pass this.
async function demandAnotherAdmin(tx, memberId) {
    const other = await activeStaff(tx.db, tx.workspaceId)
        .select('id')
        .where('level', '=', LEVELS.admin)
        .where('id', '!=', memberId)
        .executeTakeFirst();
    if (!other) throw new Refusal(400, 'last_admin', 'A workspace needs an admin. Make someone else level 10 first.');
}

async function changeStanding(tx, member, { level = member.level, active = member.active, leftAt = null }) {
    if (level === member.level && active === member.active) return;
    if (member.active && isAdmin(member) && !(active && level === LEVELS.admin)) {
        await demandAnotherAdmin(tx, member.id);
        await revokeInvitesBy(tx, member.id);
    }
    if (member.isGuest && level !== member.level) throw invalid('level', 'A guest has no level');
    // A link works for whoever opens it, so it would let them back in under another account.
    if (!active) await revokeInvitesTo(tx, member.email);
    if (member.active && !active && !leftAt && !member.isGuest) await revokeSharedLinks(tx, member.createdAt);
    await updateMember(tx, member, { level, active, ...(active !== member.active && { leftAt }) });
    if (!active || level < member.level) tx.accessLost([member.id]);
    else tx.accessGained([member.id]);
    if (!active) await peopleLeft(tx, [member.id]);
}

export async function editMember(tx, { params, body }) {
    await changeStanding(tx, await tx.row('member', params.id), body);
    return params.id;
}

/** A guest also leaves their spaces, so that an invite to one never reopens another. */
export async function leaveWorkspace(tx) {
    for (const place of await placesOfGuest(tx.db, tx.viewer.id)) await removeGuest(tx, place, 'left');
    await changeStanding(tx, await loadMember(tx, tx.viewer.id), { active: false, leftAt: tx.now });
}

export async function readmit(tx, memberId) {
    await changeStanding(tx, await loadMember(tx, memberId), { active: true });
}
