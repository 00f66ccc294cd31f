import { withConfirmation, withReaction } from '@tcb/domain/chat';

export const chatKinds = {
    message: {
        overlay: (record, { body, patch, authorId, madeAt }) => ({
            ...body,
            ...patch,
            senderId: authorId,
            sentAt: madeAt,
        }),
        async send({ connection }, { body, madeAt }) {
            const { message, at } = await connection.request({ type: 'message.send', ...body, writtenAt: madeAt });
            return { data: message, at };
        },
    },
    reaction: {
        overlay: (message, { body, authorId }) => ({
            ...message,
            reactions: withReaction(message.reactions ?? [], { ...body, memberId: authorId }),
        }),
    },
    confirmation: {
        overlay: (message, { authorId, madeAt }) => ({
            ...message,
            notice: withConfirmation(message.notice, authorId, madeAt),
        }),
    },
    readPosition: {
        isBookkeeping: true,
        overlay(thread, { body }) {
            const readSeq = Math.max(thread.readSeq, body.seq);
            const unreadCount = Math.max(0, Math.min(thread.unreadCount, thread.lastSeq - readSeq));
            return { ...thread, readSeq, unreadCount, mentionCount: Math.min(thread.mentionCount, unreadCount) };
        },
        // It only ever moves forward, so a repeat is harmless and needs no key.
        send: (workspace, write) => workspace.send({ ...write, key: undefined }),
    },
};
