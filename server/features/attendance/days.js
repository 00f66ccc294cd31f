import { randomUUID } from 'node:crypto';
import { currentRecord, judgeCheckIn } from '@tcb/domain/attendance';
import { dateIn } from '@tcb/domain/dates';
import { Refusal } from '../../platform/errors.js';
import { recordChanged } from './record.js';

/** The caller's `myAttendance`, with `today` and today's `record`, if there is one. */
export async function readMyDay(tx) {
    const mine = await tx.row('myAttendance', tx.viewer.id);
    const today = dateIn(tx.viewer.timeZone, tx.now);
    return { ...mine, today, record: currentRecord(mine.latest, today) };
}

export function demandCheckedIn(record) {
    if (record?.state !== 'in') throw new Refusal(400, 'not_checked_in', 'You are not checked in');
}

async function closeOpenDays(tx, matches, values) {
    const closed = await tx.db
        .updateTable('attendanceRecords')
        .set((eb) => ({ ...values, state: 'done', version: eb('version', '+', 1) }))
        .where('state', '=', 'in')
        .where(matches)
        .returning(['id', 'memberId'])
        .execute();
    for (const record of closed) recordChanged(tx, record);
}

const flagDaysBefore = (tx, today) =>
    closeOpenDays(tx, (eb) => eb('workspaceId', '=', tx.workspaceId).and('date', '<', today), { missedCheckOut: true });

export async function checkIn(tx, { body: position }) {
    const { today, record: earlier, places } = await readMyDay(tx);
    if (earlier?.state === 'in') throw new Refusal(400, 'already_checked_in', 'You are already checked in');
    if (earlier) throw new Refusal(400, 'day_done', 'You have checked out for today. Check in again tomorrow.');
    const { place, refusal } = judgeCheckIn(position, places);
    if (refusal) throw new Refusal(400, refusal.code, refusal.message);

    // Nobody is ever in on two days, even in the minute before the timed job.
    await flagDaysBefore(tx, today);
    const record = {
        id: randomUUID(),
        workspaceId: tx.workspaceId,
        memberId: tx.viewer.id,
        date: today,
        state: 'in',
        checkInAt: tx.now,
        checkInLat: position.lat,
        checkInLng: position.lng,
        placeId: place.id,
        placeName: place.name,
    };
    await tx.db.insertInto('attendanceRecords').values(record).execute();
    recordChanged(tx, record);
    return record.id;
}

export async function checkOut(tx) {
    const { record } = await readMyDay(tx);
    demandCheckedIn(record);
    await closeOpenDays(tx, (eb) => eb('id', '=', record.id), { checkOutAt: tx.now });
    return record.id;
}

/** Flags every day that is still open after its workspace's midnight, however long ago that was. */
export async function closePastDays({ db, write }) {
    const open = await db
        .selectFrom('attendanceRecords')
        .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
        .select((eb) => ['workspaceId', 'timeZone', eb.fn.min('date').as('earliest')])
        .where('state', '=', 'in')
        .groupBy(['workspaceId', 'timeZone'])
        .execute();
    for (const { workspaceId, timeZone, earliest } of open) {
        const today = dateIn(timeZone);
        if (earliest < today) await write(workspaceId, (tx) => flagDaysBefore(tx, today));
    }
}
