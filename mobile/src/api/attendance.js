import { LIMITS } from '@tcb/domain/limits';
import { allQuery, answerQuery, listQuery, recordQuery } from './queries';

const RECORDS = '/attendance/records';
const PLACES = '/attendance/places';

export const attendanceApi = {
    mine: (memberId) => recordQuery('myAttendance', memberId, '/attendance/me'),
    setSharing: (memberId, sharesLocation) => ({
        method: 'PATCH',
        path: '/attendance/me',
        body: { sharesLocation },
        type: 'myAttendance',
        id: memberId,
        patch: { sharesLocation },
    }),
    checkIn: (body) => ({ method: 'POST', path: '/attendance/check-in', body, type: 'attendanceRecord' }),
    checkOut: () => ({ method: 'POST', path: '/attendance/check-out', type: 'attendanceRecord' }),
    ping: (body) => ({ method: 'POST', path: '/attendance/pings', body }),

    // Neither of the next two is read again for each ping of the team.
    myDays: (memberId) => ({ ...listQuery('attendanceRecord', RECORDS, { memberId }), dependsOn: ['myAttendance'] }),
    teamDay(date) {
        const all = allQuery('attendanceRecord', RECORDS);
        return { ...all, params: { ...all.params, date }, where: { date } };
    },
    daysOf: (members, date) =>
        listQuery('attendanceRecord', RECORDS, { date, memberIds: members.map(({ id }) => id).join() }),
    flaggedDays: () => listQuery('attendanceRecord', RECORDS, { flagged: true }),
    pings: (recordId) => answerQuery(`${RECORDS}/${recordId}/pings`, undefined, ['attendanceRecord']),

    places: () => listQuery('attendancePlace', PLACES, { limit: LIMITS.pageSize.max }),
    createPlace: (body) => ({ method: 'POST', path: PLACES, body, type: 'attendancePlace' }),
    editPlace: (id, body) => ({ method: 'PATCH', path: `${PLACES}/${id}`, body, type: 'attendancePlace' }),
    removePlace: (id) => ({ method: 'DELETE', path: `${PLACES}/${id}`, type: 'attendancePlace', id }),
};
