import { allQuery } from './queries';

export const groupsApi = {
    all: () => allQuery('group', '/groups'),
    create: (body) => ({ method: 'POST', path: '/groups', body, type: 'group' }),
    edit: (id, body) => ({ method: 'PATCH', path: `/groups/${id}`, body, type: 'group' }),
    remove: (id) => ({ method: 'DELETE', path: `/groups/${id}`, type: 'group', id }),
};
