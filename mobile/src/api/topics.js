import { answerQuery, listQuery, recordQuery } from './queries';

/** Who can see a post, and so its "Read by n/m", changes with these. */
export const READERSHIP = ['member', 'project', 'space', 'workspace'];

const pathOf = (id) => `/topics/${encodeURIComponent(id)}`;

const writeTo = (id, method, suffix, body) => ({ method, path: pathOf(id) + suffix, body, type: 'topic', id });

export const topicsApi = {
    list: (filter) => listQuery('topic', '/topics', filter, ['statusSet']),
    counts: (container) => answerQuery('/topics/counts', container, ['topic', 'statusSet']),
    unreadCount: () => answerQuery('/topics/unread-count', undefined, ['topic']),
    one: (id) => recordQuery('topic', id, pathOf(id)),
    create: (body) => ({ method: 'POST', path: '/topics', body, type: 'topic' }),
    remove: (id) => writeTo(id, 'DELETE', ''),
    follow: (id, isFollowing) => ({ ...writeTo(id, 'PUT', '/following', { isFollowing }), patch: { isFollowing } }),
    markRead: (id, body) => ({ ...writeTo(id, 'POST', '/receipts', body), kind: 'receipts' }),
};

/** `type` is 'topic' or 'comment'. */
export const receiptsApi = {
    list: (type, id) => answerQuery(`/${type}s/${id}/receipts`, undefined, [type, ...READERSHIP]),
    remind: (type, id) => ({ method: 'POST', path: `/${type}s/${id}/reminders` }),
};
