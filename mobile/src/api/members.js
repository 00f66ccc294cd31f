import { allQuery, recordQuery } from './queries';

export const membersApi = {
    all: () => allQuery('member', '/members'),
    one: (id) => recordQuery('member', id, `/members/${id}`),
    edit: (id, body) => ({ method: 'PATCH', path: `/members/${id}`, body, type: 'member' }),
    place: (id, body) => ({ method: 'PATCH', path: `/members/${id}/placement`, body, type: 'member' }),
};
