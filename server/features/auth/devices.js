import { randomUUID } from 'node:crypto';
import { notSignedIn } from '../../platform/errors.js';
import { setSessionCookies, wantsCookies } from '../../platform/http/cookies.js';

export async function addDevice(tx, userId, name = 'Unnamed device') {
    const device = { id: randomUUID(), userId, name, generation: 1, createdAt: tx.now, lastSeenAt: tx.now };
    await tx.db.insertInto('devices').values(device).execute();
    return device;
}

/**
 * Using the newest refresh token moves the device on a generation. The one before still works, and
 * yields the same successor, until that successor is used: a lost answer signs nobody out.
 */
export async function rotateDevice(tx, { deviceId, generation }) {
    const device = await tx.db
        .updateTable('devices')
        .set({ generation: generation + 1, lastSeenAt: tx.now })
        .where('id', '=', deviceId)
        .where('generation', 'in', [generation, generation + 1])
        .returningAll()
        .executeTakeFirst();
    if (!device) throw notSignedIn('This device was signed out. Sign in again.');
    return device;
}

/** Signs out all of an account's devices, or `only` one, or all `except` one. */
export async function endDevices(tx, userId, { only, except } = {}) {
    const ended = await tx.db
        .deleteFrom('devices')
        .where('userId', '=', userId)
        .$if(Boolean(only), (query) => query.where('id', '=', only))
        .$if(Boolean(except), (query) => query.where('id', '!=', except))
        .returning('id')
        .execute();
    tx.devicesEnded(ended.map((device) => device.id));
}

/** Wraps a handler that returns a device, and answers with that device's tokens. */
export const withSession = (findDevice) => async (services, call) => {
    const { tokens, config } = services;
    const asCookies = wantsCookies(call.request, config);
    const device = await findDevice(services, { ...call, asCookies });
    const [accessToken, refreshToken] = [tokens.access.issue(device), tokens.refresh.issue(device)];
    if (!asCookies) return { accessToken, refreshToken };
    setSessionCookies(call.reply, config, { refreshToken, downloadToken: tokens.download.issue(device) });
    return { accessToken };
};
