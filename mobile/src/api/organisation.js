import { allQuery } from './queries';

const unitApi = (type, path) => ({
    all: () => allQuery(type, path),
    create: (body) => ({ method: 'POST', path, body, type }),
    edit: (id, body) => ({ method: 'PATCH', path: `${path}/${id}`, body, type }),
    move: (id, direction) => ({ method: 'POST', path: `${path}/${id}/move`, body: { direction }, type }),
    remove: (id) => ({ method: 'DELETE', path: `${path}/${id}`, type, id }),
});

/** By record type. */
export const unitsApi = { department: unitApi('department', '/departments'), rank: unitApi('rank', '/ranks') };
