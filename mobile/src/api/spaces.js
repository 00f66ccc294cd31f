import { allQuery, answerQuery, listQuery, recordQuery } from './queries';

const COUNTED_TYPES = ['space', 'statusSet', 'topic', 'sharedTask', 'taskReport', 'fileApproval', 'fileRequest'];

const SHARE_TYPES = { task: 'sharedTask', file: 'file' };

const at = (id, rest = '') => `/spaces/${encodeURIComponent(id)}${rest}`;

export const spacesApi = {
    all: () => allQuery('space', '/spaces'),
    one: (id) => recordQuery('space', id, at(id)),
    summaries: () => answerQuery('/spaces/summaries', undefined, COUNTED_TYPES),
    joinable: () => answerQuery('/spaces/joinable', { limit: 200 }, ['space']),
    create: (body) => ({ method: 'POST', path: '/spaces', body, type: 'space' }),
    edit: (id, body) => ({ method: 'PATCH', path: at(id), body, type: 'space', id }),
    remove: (id) => ({ method: 'DELETE', path: at(id), type: 'space', id }),
    join: (id) => ({ method: 'POST', path: at(id, '/join'), type: 'space' }),
    noteVisit: () => ({ method: 'POST', path: '/spaces/visits' }),
    activity: (id) => listQuery('spaceActivity', at(id, '/activity')),

    guests: (id) => listQuery('spaceGuest', at(id, '/guests'), { limit: 200 }),
    editGuest: (id, memberId, body) => ({
        method: 'PATCH',
        path: at(id, `/members/${memberId}`),
        body,
        type: 'spaceGuest',
    }),
    removeMember: (id, memberId) => ({ method: 'DELETE', path: at(id, `/members/${memberId}`) }),

    invites: (id) => listQuery('invite', at(id, '/invites'), { limit: 200 }),
    inviteGuests: (id, body) => ({ method: 'POST', path: at(id, '/invites/batch'), body }),
    resendInvite: (inviteId) => ({ method: 'POST', path: `/invites/${inviteId}/resend`, type: 'invite' }),

    share: (id, itemType, itemId) => ({
        method: 'POST',
        path: at(id, '/shares'),
        body: { itemType, itemId },
        type: SHARE_TYPES[itemType],
    }),
    withdraw: (id, itemType, itemId) => ({ method: 'DELETE', path: at(id, `/shares/${itemType}/${itemId}`) }),
};
