import { ERASED, quoteOf } from '@tcb/domain/chat';

const aboutMessage = (id, method, path, body) => ({
    method,
    path: `/messages/${id}${path}`,
    body,
    type: 'message',
    id,
});

const newMessage = (id, threadId, body, patch, needs) => ({
    kind: 'message',
    type: 'message',
    id,
    creates: true,
    body: { id, threadId, ...body },
    patch,
    needs,
});

export const messagesApi = {
    page: (threadId, params) => ({ path: `/threads/${threadId}/messages`, params }),

    /** `attachments` are summaries of files that are already in the outbox. */
    send(id, threadId, { text = '', attachments = [], replyTo, ...fields }) {
        const attachmentIds = attachments.map((file) => file.id);
        const body = { text, attachmentIds, replyToId: replyTo?.id, ...fields };
        return newMessage(id, threadId, body, { attachments, quote: replyTo && quoteOf(replyTo) }, attachmentIds);
    },

    forward: (id, threadId, { id: forwardOfId, text, attachments, meetingUrl, topicId, forwardedFromId, senderId }) =>
        newMessage(
            id,
            threadId,
            { forwardOfId },
            { text, attachments, meetingUrl, topicId, forwardedFromId: forwardedFromId ?? senderId },
        ),

    edit: (id, text, editedAt) => ({ ...aboutMessage(id, 'PATCH', '', { text, editedAt }), patch: { text, editedAt } }),
    remove: (id, deletedAt) => ({ ...aboutMessage(id, 'DELETE', ''), patch: { ...ERASED, deletedAt } }),
    pin: (id, pinnedAt) => ({
        ...aboutMessage(id, 'POST', '/pin', { isPinned: Boolean(pinnedAt) }),
        patch: { pinnedAt },
    }),
    react: (id, emoji, isOn) => ({ ...aboutMessage(id, 'POST', '/reactions', { emoji, isOn }), kind: 'reaction' }),
    confirm: (id) => ({ ...aboutMessage(id, 'POST', '/confirm'), kind: 'confirmation' }),
    remind: (id) => aboutMessage(id, 'POST', '/remind'),
};
