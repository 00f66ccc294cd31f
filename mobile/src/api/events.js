import { listQuery, recordQuery } from './queries';

export const eventsApi = {
    between: (from, to, timeZone) => listQuery('event', '/events', { from, to, timeZone, limit: 200 }),
    one: (id) => recordQuery('event', id, `/events/${encodeURIComponent(id)}`),
    create: (body) => ({ method: 'POST', path: '/events', body, type: 'event' }),
    edit: (id, body) => ({ method: 'PATCH', path: `/events/${id}`, body, type: 'event' }),
    remove: (id) => ({ method: 'DELETE', path: `/events/${id}`, type: 'event', id }),
};
