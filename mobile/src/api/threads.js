import { allQuery, answerQuery, listQuery } from './queries';

const aboutThread = (id, method, path, body) => ({ method, path: `/threads/${id}${path}`, body, type: 'thread', id });

export const threadsApi = {
    all: () => allQuery('thread', '/threads'),
    readPositions: (id) => answerQuery(`/threads/${id}/read`),
    pins: (id) => listQuery('message', `/threads/${id}/pins`),
    links: (id) => listQuery('message', `/threads/${id}/links`),
    search: (id, q) => answerQuery(`/threads/${id}/search`, { q }, ['message']),
    create: (body) => ({ method: 'POST', path: '/threads', body, type: 'thread' }),
    edit: (id, body) => aboutThread(id, 'PATCH', '', body),
    changeSettings: (id, settings) => ({ ...aboutThread(id, 'PATCH', '/settings', settings), patch: settings }),
    markRead: (id, seq) => ({ ...aboutThread(id, 'POST', '/read', { seq }), kind: 'readPosition' }),
};
