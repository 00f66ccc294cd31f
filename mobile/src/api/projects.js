import { listQuery, recordQuery } from './queries';

export const projectsApi = {
    list: () => listQuery('project', '/projects'),
    one: (id) => recordQuery('project', id, `/projects/${encodeURIComponent(id)}`),
    create: (body) => ({ method: 'POST', path: '/projects', body, type: 'project' }),
    edit: (id, body) => ({ method: 'PATCH', path: `/projects/${id}`, body, type: 'project' }),
};
