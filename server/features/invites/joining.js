import { audiences } from '@tcb/domain/audiences';
import { dateIn } from '@tcb/domain/dates';
import { forbidden, invalid } from '../../platform/errors.js';
import { addMember, findMemberOfUser, readmit } from '../members/commands.js';
import { addGuest, findGuest, placesOfGuest, removeGuest } from '../spaces/guests.js';

async function findInvite(db, code) {
    const invite = await db
        .selectFrom('invites')
        .innerJoin('workspaces', 'workspaces.id', 'invites.workspaceId')
        .innerJoin('members', 'members.id', 'invites.createdBy')
        .leftJoin('spaces', 'spaces.id', 'invites.spaceId')
        .selectAll('invites')
        .select(['workspaces.name as workspaceName', 'workspaces.timeZone'])
        .select(['spaces.name as spaceName', 'members.displayName as inviterName'])
        .where('code', '=', code)
        .executeTakeFirst();
    if (!invite) throw invalid('code', 'No invite has this code. Check it for typos.');
    return { ...invite, audience: audiences.staff(invite.workspaceId) };
}

const hasExpired = ({ expiresAt, accessEndsOn, timeZone }) =>
    expiresAt <= new Date().toISOString() || Boolean(accessEndsOn && accessEndsOn < dateIn(timeZone));

function demandOpen(invite) {
    const closedBecause =
        (invite.revokedAt && 'was withdrawn') ||
        (invite.uses >= invite.maxUses && 'has been used') ||
        (hasExpired(invite) && 'has expired');
    if (closedBecause) throw invalid('code', `This invite ${closedBecause}. Ask for a new one.`);
}

export async function previewInvite({ db }, { body }) {
    const invite = await findInvite(db, body.code);
    demandOpen(invite);
    const { workspaceName, email, spaceId, spaceName, inviterName } = invite;
    return { workspaceName, email, ...(spaceId && { spaceId, spaceName, inviterName }) };
}

function spend(tx, invite) {
    demandOpen(invite);
    return tx.update('invites', 'invite', invite, { uses: invite.uses + 1 });
}

async function admitGuest(tx, invite, userId, member) {
    const { spaceId, level, accessEndsOn } = invite;
    if (member && !member.isGuest) {
        throw invalid('code', 'This invite is for a guest, and your account belongs to the staff of this workspace.');
    }
    if (member && (await findGuest(tx.db, spaceId, member.id))) return member.id;
    await spend(tx, invite);
    const memberId = member?.id ?? (await addMember(tx, { userId, level, isGuest: true }));
    await addGuest(tx, { spaceId, memberId, accessEndsOn });
    return memberId;
}

async function admitStaff(tx, invite, userId, member) {
    if (member?.active && !member.isGuest) return member.id;
    await spend(tx, invite);
    if (!member) return addMember(tx, { userId, level: invite.level });

    // A former member or a guest takes the invite's level.
    // Staff see a space's internal notes, so a guest who is hired leaves their spaces until someone adds them.
    for (const place of await placesOfGuest(tx.db, member.id)) await removeGuest(tx, place, 'becameStaff');
    const standing = { isGuest: false, level: invite.level };
    await tx.update('members', 'member', { id: member.id, audience: invite.audience }, standing);
    tx.accessLost([member.id]);
    return member.id;
}

/** Only someone who left by themselves comes back by invite, and only by one that was made since. */
function demandWelcomeBack({ leftAt }, invite) {
    if (!leftAt) throw forbidden('You were deactivated in this workspace. Ask an admin to restore you.');
    if (invite.createdAt < leftAt) throw invalid('code', 'This invite is from before you left. Ask for a new one.');
}

export async function joinWorkspace(services, { caller: { userId }, body }) {
    const { workspaceId } = await findInvite(services.db, body.code);
    const { result } = await services.write(workspaceId, async (tx) => {
        const invite = await findInvite(tx.db, body.code);
        const member = await findMemberOfUser(tx, userId);
        if (member && !member.active) {
            demandWelcomeBack(member, invite);
            await readmit(tx, member.id);
        }
        await tx.actAs(await (invite.spaceId ? admitGuest : admitStaff)(tx, invite, userId, member));
        return { ...(await tx.record('member', tx.viewer.id)), ...(invite.spaceId && { spaceId: invite.spaceId }) };
    });
    return result;
}
