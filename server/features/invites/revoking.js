import { audiences } from '@tcb/domain/audiences';
import { logActivity } from '../spaces/activity.js';

export async function revokeInvite(tx, { params }) {
    const invite = await tx.row('invite', params.id);
    if (invite.revokedAt) return invite.id;
    await tx.update('invites', 'invite', invite, { revokedAt: tx.now });
    if (invite.spaceId) await logActivity(tx, invite.spaceId, { verb: 'revokedInvite', subject: invite.email });
    return invite.id;
}

async function revokeWhere(tx, columns) {
    const revoked = await tx.db
        .updateTable('invites')
        .set((eb) => ({ revokedAt: tx.now, version: eb('version', '+', 1) }))
        .where((eb) => eb.and({ workspaceId: tx.workspaceId, ...columns }))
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
export const revokeInvitesBy = (tx, memberId) => revokeWhere(tx, { createdBy: memberId });

export const revokeInvitesTo = (tx, email) => revokeWhere(tx, { email });

export const revokeGuestInvites = (tx, spaceId, email) => revokeWhere(tx, { spaceId, email, uses: 0 });
