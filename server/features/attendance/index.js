import * as schemas from '@tcb/domain/schemas/attendance';
import { paging } from '@tcb/domain/schemas/fields';
import { checkIn, checkOut, closePastDays } from './days.js';
import { myAttendanceType } from './mine.js';
import { addPing, forgetOldPings, listPings, setSharing } from './pings.js';
import { createPlace, deletePlace, editPlace, listPlaces, placeType } from './places.js';
import { attendanceRecordType, listRecords } from './record.js';

export const attendance = {
    recordTypes: [placeType, attendanceRecordType, myAttendanceType],
    jobs: [
        { name: 'close attendance days', everyMs: 60_000, run: closePastDays },
        { name: 'forget old location pings', everyMs: 3_600_000, run: forgetOldPings },
    ],
    routes: [
        {
            method: 'GET',
            path: '/attendance/me',
            summary: 'Read my latest attendance record, my places and whether I share my location',
            access: 'staff',
            read: (scope) => scope.record('myAttendance', scope.viewer.id),
        },
        {
            method: 'PATCH',
            path: '/attendance/me',
            summary: 'Turn location sharing on or off',
            access: 'staff',
            body: schemas.sharingSchema,
            answers: 'myAttendance',
            write: setSharing,
        },
        {
            method: 'POST',
            path: '/attendance/check-in',
            summary: 'Check in at one of my places',
            access: 'staff',
            body: schemas.positionSchema,
            answers: 'attendanceRecord',
            write: checkIn,
        },
        {
            method: 'POST',
            path: '/attendance/check-out',
            summary: 'Check out for the day',
            access: 'staff',
            answers: 'attendanceRecord',
            write: checkOut,
        },
        {
            method: 'POST',
            path: '/attendance/pings',
            summary: 'Share my location, while opted in and checked in',
            access: 'staff',
            body: schemas.positionSchema,
            write: addPing,
        },
        {
            method: 'GET',
            path: '/attendance/records',
            summary: "List attendance records, latest day first: my own, or everyone's for a manager",
            access: 'staff',
            query: schemas.recordsPageSchema,
            read: listRecords,
        },
        {
            method: 'GET',
            path: '/attendance/records/:id/pings',
            summary: 'List the locations shared on that day, earliest first',
            access: 'staff',
            read: listPings,
        },
        {
            method: 'GET',
            path: '/attendance/places',
            summary: 'List the check-in places',
            access: 'manager',
            query: paging,
            read: listPlaces,
        },
        {
            method: 'POST',
            path: '/attendance/places',
            summary: 'Create a check-in place',
            access: 'manager',
            body: schemas.newPlaceSchema,
            creates: 'attendancePlace',
            write: createPlace,
        },
        {
            method: 'PATCH',
            path: '/attendance/places/:id',
            summary: 'Edit a check-in place or its members',
            access: 'manager',
            body: schemas.placeEditSchema,
            answers: 'attendancePlace',
            write: editPlace,
        },
        {
            method: 'DELETE',
            path: '/attendance/places/:id',
            summary: 'Delete a check-in place; past records keep its name',
            access: 'manager',
            write: deletePlace,
        },
    ],
};
