import { audiences } from '@tcb/domain/audiences';
import { mayChangeEvent } from '@tcb/domain/calendar';
import { newEventSchema } from '@tcb/domain/schemas/calendar';
import { forbidden, invalid, schemaRefusal } from '../../platform/errors.js';
import { markGroupRead, notify, refreshNotices, retract } from '../notifications/notify.js';
import { findOpenContainer } from '../projects/containers.js';
import { isLongEvent } from './listing.js';

const aboutEvent = (id) => ({ about: { type: 'event', id }, kind: 'event', group: `event:${id}` });

/** Where an event goes. It must be a place that the caller is in, and no archived project. */
async function placeOf(tx, { visibility, scopeId }) {
    if (visibility === 'workspace') return { audience: audiences.staff(tx.workspaceId), scopeId: null };
    if (visibility === 'project')
        return { audience: (await findOpenContainer(tx, 'project', scopeId)).audience, scopeId };
    const audience = audiences.group(scopeId);
    if (!tx.viewer.audiences.has(audience)) throw invalid('scopeId', 'Choose a group that you are in');
    return { audience, scopeId };
}

async function demandTheyCanSee(tx, event, memberIds) {
    for (const memberId of memberIds) {
        const viewer = await tx.viewerOf(memberId);
        if (viewer && tx.services.records.isVisible(viewer, 'event', event)) continue;
        const [member] = await tx.rows('member', [memberId]);
        throw invalid('attendeeIds', `${member?.displayName ?? 'An attendee'} cannot see this event`);
    }
}

async function findToChange(tx, id, right) {
    const event = await tx.row('event', id);
    if (!mayChangeEvent(tx.viewer, right, event)) throw forbidden(`Your level may not ${right} other people's events`);
    await placeOf(tx, event);
    return event;
}

export async function createEvent(tx, { body }) {
    tx.demand('create', 'event');
    tx.demand('view', 'event');
    const made = { workspaceId: tx.workspaceId, createdBy: tx.viewer.id, createdAt: tx.now };
    const event = { ...body, ...(await placeOf(tx, body)), ...made, isLong: isLongEvent(body) };
    await demandTheyCanSee(tx, event, event.attendeeIds);
    await tx.db.insertInto('events').values(event).execute();
    tx.changed('event', event.id, event.audience);
    await notify(tx, { ...aboutEvent(event.id), to: event.attendeeIds });
    return event.id;
}

export async function editEvent(tx, { params, body }) {
    const before = await findToChange(tx, params.id, 'edit');
    const { data: fields, error } = newEventSchema.safeParse({ ...before, ...body });
    if (error) throw schemaRefusal(error);
    const after = { ...fields, ...(await placeOf(tx, fields)), isLong: isLongEvent(fields), editedAt: tx.now };
    const added = after.attendeeIds.filter((id) => !before.attendeeIds.includes(id));
    await demandTheyCanSee(tx, after, after.audience === before.audience ? added : after.attendeeIds);

    // Both the audience that it leaves and the one that it enters are told.
    await tx.update('events', 'event', before, after);
    tx.changed('event', after.id, after.audience);
    await refreshNotices(tx, { type: 'event', id: after.id });
    const removed = before.attendeeIds.filter((id) => !after.attendeeIds.includes(id));
    for (const memberId of removed) await markGroupRead(tx, memberId, aboutEvent(after.id).group);
    const isRescheduled = after.start !== before.start || after.end !== before.end;
    await notify(tx, { ...aboutEvent(after.id), to: isRescheduled ? after.attendeeIds : added });
    return after.id;
}

export async function removeEvents(tx, matching) {
    const removed = await tx.db
        .deleteFrom('events')
        .where((eb) => eb.and(matching))
        .returning(['id', 'audience'])
        .execute();
    for (const { id, audience } of removed) tx.changed('event', id, audience);
    await retract(tx, { type: 'event', ids: removed.map(({ id }) => id) });
}

export async function deleteEvent(tx, { params }) {
    const { id } = await findToChange(tx, params.id, 'delete');
    await removeEvents(tx, { id });
}
