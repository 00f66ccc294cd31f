import { withReadPosition } from '../followMessages';

export const chatKinds = {
    message: {
        overlay: (record, { body, authorId, madeAt }) => ({ ...body, senderId: authorId, sentAt: madeAt }),
        async send({ connection }, { body }) {
            const { message, at } = await connection.request({ type: 'message.send', ...body });
            return { data: message, at };
        },
    },
    readPosition: {
        isBookkeeping: true,
        overlay: (thread, { body }) => withReadPosition(thread, body.seq),
        // It only ever moves forward, so a repeat is harmless and needs no key.
        send: (workspace, write) => workspace.send({ ...write, key: undefined }),
    },
};
