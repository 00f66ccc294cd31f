import { audiences } from '@tcb/domain/audiences';

export async function revokeInvite(tx, { params }) {
    const invite = await tx.row('invite', params.id);
    if (!invite.revokedAt) await tx.update('invites', 'invite', invite, { revokedAt: tx.now });
    return invite.id;
}

/** Someone who stops being an admin must not be able to come back through a link of their own. */
export async function revokeInvitesBy(tx, memberId) {
    const revoked = await tx.db
        .updateTable('invites')
        .set((eb) => ({ revokedAt: tx.now, version: eb('version', '+', 1) }))
        .where('workspaceId', '=', tx.workspaceId)
        .where('createdBy', '=', memberId)
        .where('revokedAt', 'is', null)
        .returning('id')
        .execute();
    for (const { id } of revoked) tx.changed('invite', id, audiences.staff(tx.workspaceId));
}
