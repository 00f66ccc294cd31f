import { audiences } from '@tcb/domain/audiences';
import { forbidden, invalid } from '../../platform/errors.js';
import { addMember, findMemberOfUser } from '../members/commands.js';

async function findInvite(db, code) {
    const invite = await db
        .selectFrom('invites')
        .innerJoin('workspaces', 'workspaces.id', 'invites.workspaceId')
        .selectAll('invites')
        .select('workspaces.name as workspaceName')
        .where('code', '=', code)
        .executeTakeFirst();
    if (!invite) throw invalid('code', 'No invite has this code. Check it for typos.');
    return { ...invite, audience: audiences.staff(invite.workspaceId) };
}

function demandOpen(invite) {
    const closedBecause =
        (invite.revokedAt && 'was withdrawn') ||
        (invite.expiresAt <= new Date().toISOString() && 'has expired') ||
        (invite.uses >= invite.maxUses && 'has been used');
    if (closedBecause) throw invalid('code', `This invite ${closedBecause}. Ask for a new one.`);
}

export async function previewInvite({ db }, { body }) {
    const invite = await findInvite(db, body.code);
    demandOpen(invite);
    return { workspaceName: invite.workspaceName, email: invite.email };
}

async function admit(tx, invite, userId) {
    const member = await findMemberOfUser(tx, userId);
    if (member && !member.active)
        throw forbidden('You were deactivated in this workspace. Ask an admin to restore you.');
    if (member) return member.id;
    demandOpen(invite);
    await tx.update('invites', 'invite', invite, { uses: invite.uses + 1 });
    return addMember(tx, { userId, level: invite.level });
}

export async function joinWorkspace(services, { caller, body }) {
    const { workspaceId } = await findInvite(services.db, body.code);
    const { result } = await services.write(workspaceId, async (tx) => {
        await tx.actAs(await admit(tx, await findInvite(tx.db, body.code), caller.userId));
        return tx.record('member', tx.viewer.id);
    });
    return result;
}
