import { isManager } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { pick, rowsById } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';

const FIELDS = [
    'id',
    'memberId',
    'date',
    'state',
    'checkInAt',
    'checkInLat',
    'checkInLng',
    'placeId',
    'placeName',
    'checkOutAt',
    'missedCheckOut',
    'lastPing',
    'version',
];

export const PING_FIELDS = ['lat', 'lng', 'accuracyM', 'at'];

async function lastPingsOf(db, recordIds) {
    const lastSlot = (eb) =>
        eb
            .selectFrom('locationPings as each')
            .select(eb.fn.max('each.slot').as('slot'))
            .whereRef('each.recordId', '=', 'attendanceRecords.id');
    const rows = await db
        .selectFrom('attendanceRecords')
        .innerJoin('locationPings', (join) => join.onRef('recordId', '=', 'id').on('slot', '=', lastSlot))
        .select(['id', ...PING_FIELDS])
        .where('id', 'in', recordIds)
        .execute();
    return new Map(rows.map(({ id, ...ping }) => [id, ping]));
}

/** One member's day, which only they and the managers see. A day without a record is in the state "out". */
export const attendanceRecordType = {
    name: 'attendanceRecord',
    async load(db, ids) {
        const lastPings = await lastPingsOf(db, ids);
        return (await rowsById(db, 'attendanceRecords', ids)).map((row) => ({
            ...row,
            audience: audiences.member(row.memberId),
            lastPing: lastPings.get(row.id) ?? null,
        }));
    },
    reaches: (viewer, row) => viewer.audiences.has(audiences.managers(row.workspaceId)),
    present: (row) => pick(row, FIELDS),
};

export const myAttendanceChanged = (tx, memberId) => tx.changed('myAttendance', memberId, audiences.member(memberId));

export function recordChanged(tx, { id, memberId }) {
    tx.changed('attendanceRecord', id, audiences.member(memberId));
    tx.changed('attendanceRecord', id, audiences.managers(tx.workspaceId));
    myAttendanceChanged(tx, memberId);
}

/** The members whose days are asked for, or nothing for everyone's. */
async function whoseDays({ db, viewer }, { memberId, memberIds = memberId && [memberId] }) {
    if (!isManager(viewer)) {
        if (memberIds?.some((id) => id !== viewer.id)) throw notFound();
        return [viewer.id];
    }
    if (!memberIds) return null;
    const found = await db.selectFrom('members').select(['id', 'workspaceId']).where('id', 'in', memberIds).execute();
    const ours = found.filter(({ workspaceId }) => workspaceId === viewer.workspaceId).map(({ id }) => id);
    if (memberIds.some((id) => !ours.includes(id))) throw notFound();
    return ours;
}

export async function listRecords(scope, { query }) {
    const memberIds = await whoseDays(scope, query);
    const filter = {
        ...(!memberIds && { workspaceId: scope.viewer.workspaceId }),
        // As one value, it lets the index give a member's days in order.
        ...(memberIds?.length === 1 && { memberId: memberIds[0] }),
        ...(query.date && { date: query.date }),
        ...(query.flagged && { missedCheckOut: true }),
    };
    const records = scope.db
        .selectFrom('attendanceRecords')
        .where((eb) => eb.and(filter))
        .$if(memberIds?.length > 1, (all) => all.where('memberId', 'in', memberIds));
    return scope.page('attendanceRecord', records, query, { by: 'date', direction: 'desc' });
}
