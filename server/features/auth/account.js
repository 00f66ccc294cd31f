import { formatCode } from '@tcb/domain/codes';
import { enterWorkspace, findMembership } from '../../platform/callers.js';
import { invalid, Refusal } from '../../platform/errors.js';
import { Scope } from '../../platform/scope.js';
import { POSITION_HEADER } from '../../platform/writing/writeAs.js';
import { ACCOUNTS } from '../../platform/writing/writer.js';
import { renameMember } from '../members/commands.js';
import { ADDRESS_PROOF, codeMail, dropCodes, issueCode, spendCode } from './codes.js';
import { endDevices } from './devices.js';
import { noMail, WRONG_CODE } from './signIn.js';
import { findUser, hashPassword, isPasswordOf, presentUser, updateUser } from './users.js';

async function currentMember(services, caller, workspaceId) {
    if (!findMembership(caller, workspaceId)) return null;
    const { viewer } = await enterWorkspace(services, caller, workspaceId);
    return new Scope(services, services.db, viewer).record('member', viewer.id);
}

export async function readAccount(services, { caller, request }) {
    const workspaces = await services.db
        .selectFrom('members')
        .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
        .select(['workspaces.id', 'workspaces.name', 'members.id as memberId', 'members.isGuest'])
        .where('userId', '=', caller.userId)
        .where('active', '=', true)
        .orderBy('members.createdAt')
        .execute();
    return {
        user: presentUser(await findUser(services.db, caller.userId)),
        member: await currentMember(services, caller, request.headers['x-workspace-id']),
        workspaces,
        sendsMail: services.mailer.enabled,
    };
}

/** Each workspace has its own write queue. Each takes the account's latest name, so a race ends with one name. */
export async function renameAccount({ db, write }, { caller: { userId }, body: { displayName } }) {
    await write(ACCOUNTS, (tx) => updateUser(tx, userId, { displayName }));
    const members = await db.selectFrom('members').select(['id', 'workspaceId']).where('userId', '=', userId).execute();
    for (const { id, workspaceId } of members) {
        await write(workspaceId, async (tx) => renameMember(tx, id, (await findUser(tx.db, userId)).displayName));
    }
    return presentUser(await findUser(db, userId));
}

export async function changePassword(services, { caller: { userId, deviceId }, body }) {
    await services.rateLimits.spend('passwordGuesses', userId);
    const user = await findUser(services.db, userId);
    const wrong = invalid('currentPassword', 'This is not your current password');
    if (user.passwordHash && !(await isPasswordOf(user, body.currentPassword ?? ''))) throw wrong;
    const passwordHash = await hashPassword(body.newPassword);
    await services.write(ACCOUNTS, async (tx) => {
        if ((await findUser(tx.db, userId)).passwordHash !== user.passwordHash) throw wrong;
        await updateUser(tx, userId, { passwordHash });
        await endDevices(tx, userId, { except: deviceId });
        await dropCodes(tx, userId);
    });
}

export async function issueDeviceCode(services, { caller }) {
    const { code, expiresAt } = await issueCode(services, caller.userId, 'device');
    return { code: formatCode(code), expiresAt };
}

export async function mailAddressProof(services, { caller }) {
    if (!services.mailer.enabled) throw noMail();
    const { email } = await findUser(services.db, caller.userId);
    await services.rateLimits.spend('codeMails', email);
    const { code } = await issueCode(services, caller.userId, ADDRESS_PROOF);
    if (!(await services.mailer.send(codeMail(email, 'confirm your address', code)))) {
        throw new Refusal(503, 'mail_failed', 'The mail server did not take the message. Try again later.');
    }
}

export async function proveAddress(services, { caller: { userId }, body }) {
    const { result: proved } = await services.write(ACCOUNTS, async (tx) => {
        if (!(await spendCode(tx, userId, [ADDRESS_PROOF], body.code))) return false;
        await updateUser(tx, userId, { emailProvedAt: tx.now });
        return true;
    });
    if (!proved) throw invalid('code', WRONG_CODE);
}

export async function listDevices({ db }, { caller, request, reply }) {
    // With a position, the app can keep the answer in the workspace's cache for when it is offline.
    const membership = findMembership(caller, request.headers['x-workspace-id']);
    if (membership) reply.header(POSITION_HEADER, membership.position);
    const devices = await db
        .selectFrom('devices')
        .select(['id', 'name', 'createdAt', 'lastSeenAt'])
        .where('userId', '=', caller.userId)
        .orderBy('lastSeenAt', 'desc')
        .execute();
    return { items: devices.map((device) => ({ ...device, isThisOne: device.id === caller.deviceId })), next: null };
}

export async function revokeDevice({ write }, { caller, params }) {
    await write(ACCOUNTS, async (tx) => {
        await endDevices(tx, caller.userId, { only: params.id });
        // Whoever holds a lost phone could have taken a sign-in code from it.
        await dropCodes(tx, caller.userId, ['device']);
    });
}
