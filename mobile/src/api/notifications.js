import { answerQuery, listQuery, recordQuery } from './queries';

const NAMED_IN_TITLES = ['member', 'project', 'space'];

const readCall = (body) => ({ method: 'POST', path: '/notifications/read', body });

export const notificationsApi = {
    list: (params) => listQuery('notification', '/notifications', params, NAMED_IN_TITLES),
    one: (id) => recordQuery('notification', id, `/notifications/${encodeURIComponent(id)}`),
    count: () => answerQuery('/notifications/count', undefined, ['notification']),
    markRead: ({ id, createdAt }) => ({
        ...readCall({ id, upTo: createdAt }),
        type: 'notification',
        id,
        patch: { unread: false },
    }),
    markGroupRead: (group) => readCall({ group }),
    markAllRead: (upTo) => readCall({ upTo }),
    settings: (memberId) => recordQuery('notificationSettings', memberId, '/notifications/settings'),
    /** `patch` is how the settings look meanwhile. */
    editSettings: (memberId, body, patch) => ({
        method: 'PATCH',
        path: '/notifications/settings',
        body,
        type: 'notificationSettings',
        id: memberId,
        patch,
    }),
};
