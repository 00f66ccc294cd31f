import { listQuery, recordQuery } from './queries';

export const projectsApi = {
    list: () => listQuery('project', '/projects', { archived: false }),
    archived: () => listQuery('project', '/projects', { archived: true }),
    /** Only their names, so they are kept apart from whole projects. */
    joinable: () => listQuery('joinableProject', '/projects/joinable', undefined, ['project']),
    one: (id) => recordQuery('project', id, `/projects/${encodeURIComponent(id)}`),
    create: (body) => ({ method: 'POST', path: '/projects', body, type: 'project' }),
    edit: (id, body) => ({ method: 'PATCH', path: `/projects/${id}`, body, type: 'project', id }),
    join: (id) => ({ method: 'POST', path: `/projects/${id}/join`, type: 'project' }),
    remove: (id) => ({ method: 'DELETE', path: `/projects/${id}`, type: 'project', id }),
};
