import { audiences } from '@tcb/domain/audiences';
import { logActivity } from '../spaces/activity.js';

export async function revokeInvite(tx, { params }) {
    const invite = await tx.row('invite', params.id);
    if (invite.revokedAt) return invite.id;
    await tx.update('invites', 'invite', invite, { revokedAt: tx.now });
    if (invite.spaceId) await logActivity(tx, invite.spaceId, { verb: 'revokedInvite', subject: invite.email });
    return invite.id;
}

async function revokeWhere(tx, matches) {
    const revoked = await tx.db
        .updateTable('invites')
        .set((eb) => ({ revokedAt: tx.now, version: eb('version', '+', 1) }))
        .where('workspaceId', '=', tx.workspaceId)
        .where(matches)
        .where('revokedAt', 'is', null)
        .returning('id')
        .execute();
    for (const { id } of revoked) tx.changed('invite', id, audiences.staff(tx.workspaceId));
}

export async function deleteInvitesTo(tx, spaceId) {
    const deleted = await tx.db.deleteFrom('invites').where('spaceId', '=', spaceId).returning('id').execute();
    for (const { id } of deleted) tx.changed('invite', id, audiences.staff(tx.workspaceId));
}

/** Someone who stops being an admin must not be able to come back through a link of their own. */
export const revokeInvitesBy = (tx, memberId) => revokeWhere(tx, (eb) => eb('createdBy', '=', memberId));

export const revokeInvitesTo = (tx, email) => revokeWhere(tx, (eb) => eb('email', '=', email));

/** The links for several people that are still open, and that a member who joined at `joinedAt` may have come by. */
export const revokeSharedLinks = (tx, joinedAt) =>
    revokeWhere(tx, (eb) =>
        eb.and([
            eb('uses', '>', 0),
            eb('uses', '<', eb.ref('maxUses')),
            eb('createdAt', '<=', joinedAt),
            eb('expiresAt', '>', tx.now),
        ]),
    );

export const revokeGuestInvites = (tx, spaceId, email) => revokeWhere(tx, (eb) => eb.and({ spaceId, email, uses: 0 }));
