import { withReadPosition } from './followMessages';

/**
 * What differs between queued writes, by their `kind`:
 *
 * - `overlay(record, write)`: the record as it will be. By default the write's `patch` is laid over it.
 * - `send(workspace, write)`: resolves with `{ data, at }`. By default it is an HTTP call under the write's key.
 * - `isBookkeeping`: a later one replaces an earlier one, and a refusal is dropped without a word.
 */
const usual = {
    overlay: (record, write) => ({ ...record, ...write.patch }),
    send: (workspace, write) => workspace.send(write),
};

const KINDS = {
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

export const kindOf = (write) => ({ ...usual, ...KINDS[write.kind] });
