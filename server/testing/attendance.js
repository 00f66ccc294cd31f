import { randomUUID } from 'node:crypto';
import { METRES_PER_DEGREE } from '@tcb/domain/geography';
import { readConfig } from '../config.js';
import { openDatabase } from '../platform/database/index.js';
import { inChunks } from '../platform/database/rows.js';
import { migrations } from '../migrations/index.js';

export const SITE = { lat: 37.5445, lng: 127.056 };

/** A position this far north of the site. */
export const metresAway = (metres, accuracyM = 10) => ({
    lat: SITE.lat + metres / METRES_PER_DEGREE,
    lng: SITE.lng,
    accuracyM,
});

export const addPlace = (manager, people, fields) =>
    manager.post('/attendance/places', {
        name: 'Riverside site',
        ...SITE,
        radiusM: 100,
        assignedMemberIds: people.map(({ id }) => id),
        ...fields,
    });

/** Checks in, opts in and pings once. */
export async function startSharedDay(person, position = metresAway(0)) {
    const record = await person.post('/attendance/check-in', position);
    await person.patch('/attendance/me', { sharesLocation: true });
    await person.post('/attendance/pings', position);
    return record;
}

/** A row of every kind, under a place with this name. */
export async function plantAttendance(manager, name) {
    const place = await addPlace(manager, [manager], { name });
    return { place, record: await startSharedDay(manager) };
}

/** The row of a working day in the past. One that `missedCheckOut` is flagged. */
export const pastDay = ({ id: memberId, workspaceId }, date, { missedCheckOut = false } = {}) => ({
    id: randomUUID(),
    workspaceId,
    memberId,
    date,
    state: 'done',
    checkInAt: `${date}T08:30:00.000Z`,
    checkInLat: SITE.lat,
    checkInLng: SITE.lng,
    placeId: randomUUID(),
    placeName: 'Riverside site',
    checkOutAt: missedCheckOut ? null : `${date}T17:05:00.000Z`,
    missedCheckOut,
});

/** The rows of `count` colleagues who joined on `date`, by table. */
export function colleagueRows({ workspaceId }, count, date) {
    const users = Array.from({ length: count }, (_, n) => ({
        id: randomUUID(),
        email: `${randomUUID()}@example.com`,
        displayName: `Member ${n}`,
        createdAt: `${date}T00:00:00.000Z`,
    }));
    const standing = { workspaceId, level: 3, isGuest: false, active: true };
    return { users, members: users.map((user) => ({ ...user, ...standing, id: randomUUID(), userId: user.id })) };
}

/** The API records only the present, so the past goes straight into the server's tables. No device is told. */
export async function insertRows(server, rowsByTable) {
    const { writer, close } = await openDatabase(readConfig(server.settings), migrations, console);
    try {
        for (const [table, rows] of Object.entries(rowsByTable))
            for (const chunk of inChunks(rows)) await writer.insertInto(table).values(chunk).execute();
    } finally {
        await close();
    }
}
