import { recordQuery } from './queries';

export const workspacesApi = {
    one: (id) => recordQuery('workspace', id, '/workspace'),
    changes: (cursor) => ({ path: '/changes', params: { cursor } }),
    create: (body) => ({ method: 'POST', path: '/workspaces', body }),
    join: (code) => ({ method: 'POST', path: '/workspaces/join', body: { code } }),
};
