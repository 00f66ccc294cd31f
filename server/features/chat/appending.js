import { prepared, preparedInsert } from '../../platform/database/prepared.js';
import { presentMessage } from './messageRow.js';
import { countOwnMessage } from './reading.js';

const PLAIN_COLUMNS = ['id', 'threadId', 'seq', 'senderId', 'text', 'sentAt'];

const insertPlainMessage = preparedInsert('messages', PLAIN_COLUMNS);

const advanceThread = prepared((db, p) =>
    db.updateTable('threads').set({ lastSeq: p.seq, lastSentAt: p.sentAt }).where('id', '=', p.threadId),
);

/** Puts the viewer's message at the end of a thread. `extras` are any other columns. Returns its row. */
export async function appendMessage(tx, { id: threadId, audience, lastSeq, lastSentAt }, { id, text, extras }) {
    // Catch-up by `since` relies on this never going back, even when the server's clock does.
    const sentAt = tx.now > lastSentAt ? tx.now : lastSentAt;
    const values = { id, threadId, seq: lastSeq + 1, senderId: tx.viewer.id, text, sentAt, ...extras };
    const isPlain = Object.keys(values).length === PLAIN_COLUMNS.length;
    await (isPlain ? insertPlainMessage(tx.db, values) : tx.db.insertInto('messages').values(values).execute());
    await advanceThread(tx.db, values);
    await countOwnMessage(tx.db, values);

    const row = { ...values, audience, version: 1 };
    tx.index('message', row);
    // A device moves the thread on by itself, unless this changes more than its last message.
    tx.changed('thread', threadId, audience, { quiet: !row.isAwaited });
    if (row.hasLink) tx.changed('message', id, audience);
    tx.announce(audience, { type: 'message.new', message: presentMessage(row) });
    return row;
}
