import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { dateIn } from '@tcb/domain/dates';
import { pick, rowsById } from '../../platform/database/rows.js';
import { invalid, notFound } from '../../platform/errors.js';
import { revokeGuestInvites } from '../invites/revoking.js';
import { logActivity } from './activity.js';
import { addToSpace, removeFromSpace } from './people.js';

const VISIT_PRECISION_MS = 60_000;

const guestsWithNames = (db) =>
    db
        .selectFrom('spaceGuests')
        .innerJoin('members', 'members.id', 'spaceGuests.memberId')
        .selectAll('spaceGuests')
        .select(['members.displayName', 'members.email']);

const withAudience = (guest) => ({ ...guest, audience: audiences.spaceStaff(guest.spaceId) });

export async function findGuest(db, spaceId, memberId) {
    const guest = await guestsWithNames(db)
        .where('spaceId', '=', spaceId)
        .where('memberId', '=', memberId)
        .executeTakeFirst();
    return guest && withAudience(guest);
}

export const placesOfGuest = (db, memberId) => guestsWithNames(db).where('memberId', '=', memberId).execute();

/** Brings the member's row up to date with their places: the earliest end date, and `guestSpaceIds`. */
function refreshMember(tx, memberId) {
    const accessEndsOn = tx.db
        .selectFrom('spaceGuests')
        .select((eb) => eb.fn.min('accessEndsOn').as('earliest'))
        .where('memberId', '=', memberId);
    return tx.update(
        'members',
        'member',
        { id: memberId, audience: audiences.staff(tx.workspaceId) },
        { accessEndsOn },
    );
}

const spaceOf = ({ spaceId }) => ({ id: spaceId, audience: audiences.space(spaceId) });

export async function addGuest(tx, { spaceId, memberId, accessEndsOn }) {
    const { workspaceId, now } = tx;
    const guest = { id: randomUUID(), workspaceId, spaceId, memberId, accessEndsOn, lastVisitAt: now, createdAt: now };
    await tx.db.insertInto('spaceGuests').values(guest).execute();
    tx.changed('spaceGuest', guest.id, audiences.spaceStaff(spaceId));
    await addToSpace(tx, spaceOf(guest), [memberId], { asStaff: false });
    const { displayName } = await refreshMember(tx, memberId);
    await logActivity(tx, spaceId, { verb: 'joinedAsGuest', subject: displayName, actorId: memberId });
}

export async function removeGuest(tx, guest, verb) {
    await tx.db.deleteFrom('spaceGuests').where('id', '=', guest.id).execute();
    tx.changed('spaceGuest', guest.id, audiences.spaceStaff(guest.spaceId));
    await removeFromSpace(tx, spaceOf(guest), [guest.memberId]);
    await revokeGuestInvites(tx, guest.spaceId, guest.email);
    await refreshMember(tx, guest.memberId);
    await logActivity(tx, guest.spaceId, { verb, subject: guest.displayName });
}

export function demandComingDate({ timeZone }, accessEndsOn) {
    if (accessEndsOn && accessEndsOn < dateIn(timeZone)) throw invalid('accessEndsOn', 'Choose today or a later day');
}

export async function editGuest(tx, { params, body: { accessEndsOn } }) {
    const space = await tx.row('space', params.id);
    const guest = await findGuest(tx.db, space.id, params.memberId);
    if (!guest) throw notFound();
    demandComingDate(tx.viewer, accessEndsOn);
    if (accessEndsOn === guest.accessEndsOn) return guest.id;
    await tx.update('spaceGuests', 'spaceGuest', guest, { accessEndsOn });
    await refreshMember(tx, guest.memberId);
    await logActivity(tx, space.id, {
        verb: accessEndsOn ? 'setEndDate' : 'clearedEndDate',
        subject: guest.displayName,
    });
    return guest.id;
}

export async function noteVisit(tx) {
    const justNow = new Date(Date.parse(tx.now) - VISIT_PRECISION_MS).toISOString();
    for (const guest of await placesOfGuest(tx.db, tx.viewer.id)) {
        if (guest.lastVisitAt >= justNow) continue;
        await tx.update('spaceGuests', 'spaceGuest', withAudience(guest), { lastVisitAt: tx.now });
    }
}

/** The guests whose last day has passed in their workspace's time zone. */
async function lapsedGuests(db) {
    const guests = await guestsWithNames(db)
        .innerJoin('workspaces', 'workspaces.id', 'spaceGuests.workspaceId')
        .select('workspaces.timeZone')
        // No zone is more than a day ahead of UTC.
        .where('spaceGuests.accessEndsOn', '<=', new Date().toISOString().slice(0, 10))
        .execute();
    return guests.filter(({ accessEndsOn, timeZone }) => accessEndsOn < dateIn(timeZone));
}

async function removeLapsedGuests(tx) {
    for (const guest of await lapsedGuests(tx.db)) {
        if (guest.workspaceId === tx.workspaceId) await removeGuest(tx, guest, 'accessEnded');
    }
}

/** A request ends its own caller's lapsed access. This is for open sockets, mail and the list of guests. */
export const endingAccess = {
    name: 'end lapsed guest access',
    everyMs: 5000,
    async run({ db, write }) {
        const workspaceIds = new Set((await lapsedGuests(db)).map((guest) => guest.workspaceId));
        for (const workspaceId of workspaceIds) await write(workspaceId, removeLapsedGuests);
    },
};

/** What a space's staff know of one guest's place in it. */
export const guestType = {
    name: 'spaceGuest',
    load: async (db, ids) => (await rowsById(db, 'spaceGuests', ids)).map(withAudience),
    present: (row) => pick(row, ['id', 'spaceId', 'memberId', 'accessEndsOn', 'lastVisitAt', 'createdAt', 'version']),
    endLapsedAccess: removeLapsedGuests,
};

export async function listGuests(scope, { params, query }) {
    const space = await scope.row('space', params.id);
    const guests = scope.db.selectFrom('spaceGuests').where('spaceId', '=', space.id);
    return scope.page('spaceGuest', guests, query, { by: 'createdAt' });
}
