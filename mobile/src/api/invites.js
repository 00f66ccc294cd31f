import { listQuery } from './queries';

export const invitesApi = {
    list: () => listQuery('invite', '/invites'),
    preview: (code) => ({ method: 'POST', path: '/invites/preview', body: { code }, isPublic: true }),
    create: (body) => ({ method: 'POST', path: '/invites', body, type: 'invite' }),
    revoke: (id) => ({ method: 'DELETE', path: `/invites/${id}`, type: 'invite' }),
};
