import { allQuery } from './queries';

export const threadsApi = {
    all: () => allQuery('thread', '/threads'),
    create: (body) => ({ method: 'POST', path: '/threads', body, type: 'thread' }),
    markRead: (id, seq) => ({
        method: 'POST',
        path: `/threads/${id}/read`,
        body: { seq },
        type: 'thread',
        id,
        kind: 'readPosition',
    }),
};
