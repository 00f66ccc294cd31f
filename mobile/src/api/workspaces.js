import { answerQuery, recordQuery } from './queries';

export const workspacesApi = {
    one: (id) => recordQuery('workspace', id, '/workspace'),
    changes: (cursor) => ({ path: '/changes', params: { cursor } }),
    create: (body) => ({ method: 'POST', path: '/workspaces', body }),
    edit: (body) => ({ method: 'PATCH', path: '/workspace', body, type: 'workspace' }),
    editPermissions: (body) => ({ method: 'PATCH', path: '/workspace/permissions', body, type: 'workspace' }),
    timeZones: () => answerQuery('/time-zones'),
    leave: () => ({ method: 'POST', path: '/workspace/leave' }),
    join: (code) => ({ method: 'POST', path: '/workspaces/join', body: { code } }),
};
