import { audiences } from '@tcb/domain/audiences';
import { groupRows, pick } from '../../platform/database/rows.js';
import { attendanceRecordType } from './record.js';

/** The places of these members, as a function from member id to their places by name. */
async function placesOfMembers(db, memberIds) {
    const rows = await db
        .selectFrom('placeMembers')
        .innerJoin('attendancePlaces', 'attendancePlaces.id', 'placeId')
        .select(['memberId', 'id', 'name', 'lat', 'lng', 'radiusM'])
        .where('memberId', 'in', memberIds)
        .orderBy('name')
        .orderBy('id')
        .execute();
    const rowsOf = groupRows(rows, 'memberId');
    return (id) => rowsOf(id).map(({ memberId, ...place }) => place);
}

/** Each member's `id`, whether they opted in, and the id of their latest record. */
const standingsOf = (db, memberIds) =>
    db
        .selectFrom('members')
        .leftJoin('locationSharers', 'locationSharers.memberId', 'members.id')
        .select(['members.id', 'locationSharers.memberId as sharerId'])
        .select((eb) =>
            eb
                .selectFrom('attendanceRecords')
                .select('attendanceRecords.id')
                .whereRef('attendanceRecords.memberId', '=', 'members.id')
                .orderBy('date', 'desc')
                .limit(1)
                .as('latestId'),
        )
        .where('members.id', 'in', memberIds)
        .execute();

/** All that a member's own check-in needs, under the member's id. It holds across midnight, so it can be cached. */
export const myAttendanceType = {
    name: 'myAttendance',
    async load(db, ids, readerIds, records) {
        const standings = await standingsOf(db, ids);
        const latestIds = standings.map(({ latestId }) => latestId).filter(Boolean);
        const latest = await records.load(db, 'attendanceRecord', latestIds, readerIds);
        const placesOf = await placesOfMembers(db, ids);
        return standings.map(({ id, sharerId, latestId }) => ({
            id,
            audience: audiences.member(id),
            sharesLocation: Boolean(sharerId),
            latest: latestId && attendanceRecordType.present(latest.get(latestId)),
            places: placesOf(id),
        }));
    },
    present: (row) => pick(row, ['id', 'sharesLocation', 'latest', 'places']),
};
