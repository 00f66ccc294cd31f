import { ATTENDANCE } from '@tcb/domain/attendance';
import { DAY_MS } from '@tcb/domain/dates';
import { groupRows } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { demandCheckedIn, readMyDay } from './days.js';
import { myAttendanceChanged, PING_FIELDS, recordChanged } from './record.js';

const BATCH = 2000;

/** A later ping takes the place of one in the same slot, so that no device can make a day's list long. */
const SLOT_MS = ATTENDANCE.pingEveryMs / 2;

export async function setSharing(tx, { body: { sharesLocation } }) {
    const memberId = tx.viewer.id;
    await tx.db.deleteFrom('locationSharers').where('memberId', '=', memberId).execute();
    if (sharesLocation) await tx.db.insertInto('locationSharers').values({ memberId }).execute();
    myAttendanceChanged(tx, memberId);
    return memberId;
}

export async function addPing(tx, { body: position }) {
    const { record, sharesLocation } = await readMyDay(tx);
    demandCheckedIn(record);
    if (!sharesLocation) throw new Refusal(400, 'not_sharing', 'Location sharing is off');
    const ping = { ...position, at: tx.now };
    await tx.db
        .insertInto('locationPings')
        .values({ ...ping, recordId: record.id, slot: Math.floor(Date.parse(tx.now) / SLOT_MS) })
        .onConflict((conflict) => conflict.columns(['recordId', 'slot']).doUpdateSet(ping))
        .execute();
    recordChanged(tx, record);
}

export async function listPings(scope, { params }) {
    const { id } = await scope.row('attendanceRecord', params.id);
    const pings = scope.db.selectFrom('locationPings').select(PING_FIELDS).where('recordId', '=', id);
    return { items: await pings.orderBy('slot').execute(), next: null };
}

async function forgetSomePings({ db, write }, before) {
    const old = await db
        .selectFrom('locationPings')
        .innerJoin('attendanceRecords', 'id', 'recordId')
        .select(['id', 'workspaceId', 'memberId'])
        .where('at', '<', before)
        .limit(BATCH)
        .execute();
    const recordsOf = groupRows(new Map(old.map((record) => [record.id, record])).values(), 'workspaceId');
    for (const workspaceId of new Set(old.map((record) => record.workspaceId))) {
        const records = recordsOf(workspaceId);
        const ids = records.map(({ id }) => id);
        await write(workspaceId, async (tx) => {
            await tx.db.deleteFrom('locationPings').where('recordId', 'in', ids).where('at', '<', before).execute();
            // A record shows its last ping, which must leave the devices too.
            for (const record of records) recordChanged(tx, record);
        });
    }
    return old.length;
}

export async function forgetOldPings(services) {
    const before = new Date(Date.now() - ATTENDANCE.pingDays * DAY_MS).toISOString();
    while ((await forgetSomePings(services, before)) === BATCH);
}
