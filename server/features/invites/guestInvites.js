import { randomUUID } from 'node:crypto';
import { LEVELS } from '@tcb/domain/access';
import { dateIn } from '@tcb/domain/dates';
import { addressesIn } from '@tcb/domain/schemas/spaces';
import { invalid, notFound, Refusal } from '../../platform/errors.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { findOpenContainer } from '../projects/containers.js';
import { logActivity } from '../spaces/activity.js';
import { demandComingDate } from '../spaces/guests.js';
import { daysAfter, insertInvite, mailInvite, WAS_DEACTIVATED } from './creating.js';
import { openInvites } from './record.js';
import { revokeGuestInvites } from './revoking.js';

const VALID_DAYS = 14;

async function demandOutsiders(tx, space, field, emails) {
    const known = await tx.db
        .selectFrom('members')
        .select(['id', 'email', 'isGuest', 'active', 'leftAt'])
        .where('workspaceId', '=', tx.workspaceId)
        .where('email', 'in', emails)
        .execute();
    for (const { id, email, isGuest, active, leftAt } of known) {
        const obstacle =
            (!active && !leftAt && WAS_DEACTIVATED) ||
            (!active && !isGuest && 'was on your staff. Invite them as a colleague, or at another address.') ||
            (!isGuest && 'is on your staff. Add them to the space as a colleague.') ||
            (space.guestIds.includes(id) && 'is already a guest here.');
        if (obstacle) throw invalid(field, `${email} ${obstacle}`);
    }
}

/** A new invite takes the place of an earlier one to the same address, so only one link is ever out. */
async function inviteToSpace(tx, spaceId, field, guests, accessEndsOn) {
    const space = await findOpenContainer(tx, 'extranet', spaceId);
    demandComingDate(tx.viewer, accessEndsOn);
    await demandOutsiders(
        tx,
        space,
        field,
        guests.map(({ email }) => email),
    );
    for (const { id, email } of guests) {
        await revokeGuestInvites(tx, spaceId, email);
        const terms = { level: LEVELS.lowest, maxUses: 1, validDays: VALID_DAYS };
        await insertInvite(tx, { id, email, spaceId, accessEndsOn, ...terms });
        await logActivity(tx, spaceId, { verb: 'invited', subject: email });
    }
    return guests.map(({ id }) => id);
}

export async function inviteGuest(tx, { params, body: { accessEndsOn, ...guest } }) {
    await inviteToSpace(tx, params.id, 'email', [guest], accessEndsOn);
    return guest.id;
}

/** All of them are invited, or none. */
export async function inviteGuests(services, call) {
    const guests = addressesIn(call.body.emails).map((email) => ({ id: randomUUID(), email }));
    const { result: items } = await writeAs(services, call, async (tx) =>
        tx.records('invite', await inviteToSpace(tx, call.params.id, 'emails', guests, call.body.accessEndsOn)),
    );
    return { items, next: null };
}

/** Keeps the link, gives it its full time again, and mails it once more. */
export async function resendInvite(tx, { params }) {
    const invite = await tx.row('invite', params.id);
    if (!invite.spaceId) throw notFound();
    await findOpenContainer(tx, 'extranet', invite.spaceId);
    if (invite.revokedAt || invite.uses > 0) throw new Refusal(400, 'invalid', 'This invite was used or revoked');
    if (invite.accessEndsOn && invite.accessEndsOn < dateIn(tx.viewer.timeZone)) {
        throw new Refusal(400, 'invalid', 'Its last day of access has passed. Invite the address again.');
    }
    await tx.update('invites', 'invite', invite, { expiresAt: daysAfter(tx.now, VALID_DAYS) });
    await mailInvite(tx, invite.id);
    await logActivity(tx, invite.spaceId, { verb: 'resentInvite', subject: invite.email });
    return invite.id;
}

export async function listGuestInvites(scope, { params, query }) {
    const space = await scope.row('space', params.id);
    const invites = openInvites(scope).where('spaceId', '=', space.id);
    return scope.page('invite', invites, query, { by: 'createdAt', direction: 'desc' });
}
