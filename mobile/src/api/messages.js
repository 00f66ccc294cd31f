export const messagesApi = {
    page: (threadId, params) => ({ path: `/threads/${threadId}/messages`, params }),
    send: (id, threadId, fields) => ({
        kind: 'message',
        type: 'message',
        id,
        creates: true,
        body: { id, threadId, ...fields },
    }),
};
