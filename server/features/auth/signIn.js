import { randomUUID } from 'node:crypto';
import { invalid, Refusal } from '../../platform/errors.js';
import { clearSessionCookies, readRefreshCookie, wantsCookies } from '../../platform/http/cookies.js';
import { ACCOUNTS } from '../../platform/writing/writer.js';
import { codeMail, dropCodes, issueCode, SIGN_IN_SOURCES, spendCode } from './codes.js';
import { addDevice, endDevices, rotateDevice } from './devices.js';
import { demandInviteToSignUp, needsInviteToSignUp } from './gate.js';
import { findUser, findUserByEmail, hashPassword, isPasswordOf, updateUser } from './users.js';

export const WRONG_CODE = 'This code is wrong or has expired';

const refuseField = (status, code, field, message) =>
    new Refusal(status, code, message, { fields: { [field]: message } });

const wrongPassword = () => refuseField(401, 'wrong_password', 'password', 'The email or password is wrong');

export const noMail = () =>
    new Refusal(400, 'no_mail', 'This server sends no mail. Get a code from a signed-in device or from its operator.');

const writeAccounts = async (services, command) => (await services.write(ACCOUNTS, command)).result;

export const readOptions = async ({ config, db, mailer }) => ({
    sendsMail: mailer.enabled,
    needsInvite: await needsInviteToSignUp(config, db),
});

export async function signUp(services, { body: { email, displayName, password, inviteCode, deviceName } }) {
    const user = { id: randomUUID(), email, displayName, passwordHash: await hashPassword(password) };
    return writeAccounts(services, async (tx) => {
        await demandInviteToSignUp(tx, inviteCode);
        if (await findUserByEmail(tx.db, email)) {
            throw refuseField(409, 'conflict', 'email', 'This address already has an account. Sign in instead.');
        }
        await tx.db
            .insertInto('users')
            .values({ ...user, createdAt: tx.now })
            .execute();
        return addDevice(tx, user.id, deviceName);
    });
}

export async function signInWithPassword(services, { body: { email, password, deviceName }, request }) {
    const { rateLimits } = services;
    const guesser = `${request.ip} ${email}`;
    await rateLimits.spend('passwordGuesses', guesser);
    await rateLimits.spend('passwordGuessesFromAnywhere', email);
    const user = await findUserByEmail(services.db, email);
    if (!(await isPasswordOf(user, password))) throw wrongPassword();
    await rateLimits.forgive('passwordGuesses', guesser);
    return writeAccounts(services, async (tx) => {
        // A reset may have ended this password while it was being checked.
        if ((await findUser(tx.db, user.id)).passwordHash !== user.passwordHash) throw wrongPassword();
        return addDevice(tx, user.id, deviceName);
    });
}

/** Answers alike whether or not the address has an account, and without waiting for the mail. */
export async function mailSignInCode(services, { body: { email } }) {
    if (!services.mailer.enabled) throw noMail();
    await services.rateLimits.spend('codeMails', email);
    const user = await findUserByEmail(services.db, email);
    if (!user) return;
    const { code } = await issueCode(services, user.id, 'mail');
    services.mailer.send(codeMail(email, 'sign in', code));
}

export async function signInWithCode(services, { body: { email, code, newPassword, deviceName } }) {
    const passwordHash = newPassword ? await hashPassword(newPassword) : null;
    const device = await writeAccounts(services, async (tx) => {
        const user = await findUserByEmail(tx.db, email);
        const source = user && (await spendCode(tx, user.id, SIGN_IN_SOURCES, code));
        if (!source) return null;

        // Whoever registered an address that they never proved may not be its owner.
        const claimsAddress = source === 'mail' && user.emailProvedAt === null;
        if (claimsAddress || passwordHash) {
            await updateUser(tx, user.id, { passwordHash, ...(claimsAddress && { emailProvedAt: tx.now }) });
            await endDevices(tx, user.id);
            await dropCodes(tx, user.id);
        }
        return addDevice(tx, user.id, deviceName);
    });
    if (!device) throw refuseField(401, 'wrong_code', 'code', WRONG_CODE);
    return device;
}

export function refresh(services, { body, request, asCookies }) {
    if (!asCookies && !body.refreshToken) throw invalid('refreshToken', 'Send the refresh token');
    const token = services.tokens.refresh.read(asCookies ? readRefreshCookie(request) : body.refreshToken);
    return writeAccounts(services, (tx) => rotateDevice(tx, token));
}

export async function signOut(services, { body, request, reply }) {
    const asCookies = wantsCookies(request, services.config);
    if (asCookies) clearSessionCookies(reply);
    const refreshToken = asCookies ? readRefreshCookie(request) : body.refreshToken;
    if (!refreshToken) return;
    const { userId, deviceId } = services.tokens.refresh.read(refreshToken);
    await writeAccounts(services, (tx) => endDevices(tx, userId, { only: deviceId }));
}
