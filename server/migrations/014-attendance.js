import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

const FLOAT = 'double precision';

export async function createAttendance(db) {
    const workspaceId = belongsTo('workspaces');
    const memberId = belongsTo('members');
    const point = { lat: required(FLOAT), lng: required(FLOAT) };
    await createTable(
        db,
        'attendancePlaces',
        { id: key, workspaceId, name: required('text'), ...point, radiusM: required('integer'), version },
        { indexes: [['workspaceId', 'name', 'id']] },
    );
    await createTable(
        db,
        'placeMembers',
        { placeId: belongsTo('attendancePlaces'), memberId },
        { primaryKey: ['placeId', 'memberId'], indexes: [['memberId']] },
    );
    await createTable(
        db,
        'attendanceRecords',
        {
            id: key,
            workspaceId,
            memberId,
            date: required('text'),
            state: required('text'),
            checkInAt: required('text'),
            checkInLat: required(FLOAT),
            checkInLng: required(FLOAT),
            // A record outlives its place, so it keeps the name.
            placeId: required('text'),
            placeName: required('text'),
            checkOutAt: optional('text'),
            missedCheckOut: withDefault('boolean', false),
            version,
        },
        {
            unique: [['memberId', 'date']],
            indexes: [
                ['workspaceId', 'date', 'id'],
                ['workspaceId', 'missedCheckOut', 'date', 'id'],
                ['state', 'workspaceId', 'date'],
            ],
        },
    );
    await createTable(db, 'locationSharers', { memberId }, { primaryKey: ['memberId'] });
    await createTable(
        db,
        'locationPings',
        {
            recordId: belongsTo('attendanceRecords'),
            slot: required('integer'),
            ...point,
            accuracyM: required(FLOAT),
            at: required('text'),
        },
        { primaryKey: ['recordId', 'slot'], indexes: [['at']] },
    );
}
