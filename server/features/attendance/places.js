import { audiences } from '@tcb/domain/audiences';
import { groupRows, inChunks, pick, rowsById } from '../../platform/database/rows.js';
import { demandStaff } from '../members/commands.js';
import { myAttendanceChanged } from './record.js';

/** A place may be someone's home, so only managers see them all. Members get their own in `myAttendance`. */
export const placeType = {
    name: 'attendancePlace',
    async load(db, ids) {
        const assigned = await db.selectFrom('placeMembers').selectAll().where('placeId', 'in', ids).execute();
        const assignedTo = groupRows(assigned, 'placeId');
        return (await rowsById(db, 'attendancePlaces', ids)).map((row) => ({
            ...row,
            audience: audiences.managers(row.workspaceId),
            assignedMemberIds: assignedTo(row.id)
                .map(({ memberId }) => memberId)
                .sort(),
        }));
    },
    present: (row) => pick(row, ['id', 'workspaceId', 'name', 'lat', 'lng', 'radiusM', 'assignedMemberIds', 'version']),
};

export function listPlaces(scope, { query }) {
    const places = scope.db.selectFrom('attendancePlaces').where('workspaceId', '=', scope.viewer.workspaceId);
    return scope.page('attendancePlace', places, query, { by: 'name' });
}

const tellMembers = (tx, memberIds) => memberIds.forEach((id) => myAttendanceChanged(tx, id));

async function assign(tx, placeId, field, memberIds) {
    await demandStaff(tx, field, memberIds);
    for (const chunk of inChunks(memberIds)) {
        await tx.db
            .insertInto('placeMembers')
            .values(chunk.map((memberId) => ({ placeId, memberId })))
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
    tellMembers(tx, memberIds);
}

export async function createPlace(tx, { body: { assignedMemberIds, ...place } }) {
    await tx.db
        .insertInto('attendancePlaces')
        .values({ ...place, workspaceId: tx.workspaceId })
        .execute();
    await assign(tx, place.id, 'assignedMemberIds', assignedMemberIds);
    tx.changed('attendancePlace', place.id, audiences.managers(tx.workspaceId));
    return place.id;
}

export async function editPlace(tx, { params, body: { addMemberIds, removeMemberIds, ...fields } }) {
    const place = await tx.row('attendancePlace', params.id);
    await tx.update('attendancePlaces', 'attendancePlace', place, fields);
    await assign(tx, place.id, 'addMemberIds', addMemberIds);
    await tx.db
        .deleteFrom('placeMembers')
        .where('placeId', '=', place.id)
        .where('memberId', 'in', removeMemberIds)
        .execute();
    tellMembers(tx, place.assignedMemberIds);
    return place.id;
}

export async function deletePlace(tx, { params }) {
    const place = await tx.row('attendancePlace', params.id);
    await tx.db.deleteFrom('attendancePlaces').where('id', '=', place.id).execute();
    tx.changed('attendancePlace', place.id, place.audience);
    tellMembers(tx, place.assignedMemberIds);
}
