import { givenRows, insertRows, prepared } from '../../platform/database/prepared.js';
import { presentMessage } from './messageRow.js';
import { countOwnMessages } from './reading.js';

const COLUMNS = {
    id: 'text',
    threadId: 'text',
    seq: 'integer',
    senderId: 'text',
    text: 'text',
    sentAt: 'text',
    writtenAt: 'text',
    replyToId: 'text',
    quote: 'json',
    forwardedFromId: 'text',
    attachments: 'json',
    notice: 'json',
    meetingUrl: 'text',
    topicId: 'text',
    hasLink: 'boolean',
    isAwaited: 'boolean',
};

const insertMessages = prepared((db, p) => insertRows(db, 'messages', p.rows, COLUMNS));

const advanceThreads = prepared((db, p) =>
    db
        .updateTable('threads')
        .from(givenRows(db, p.threads, { id: 'text', lastSeq: 'integer', lastSentAt: 'text' }))
        .set((eb) => ({ lastSeq: eb.ref('given.lastSeq'), lastSentAt: eb.ref('given.lastSentAt') }))
        .whereRef('threads.id', '=', 'given.id'),
);

/**
 * Puts each draft `{ thread, ...columns }` at the end of its thread, in three statements however many
 * there are. Drafts for one thread must share its row. Returns the messages' rows.
 */
export async function appendMessages(tx, drafts) {
    const rows = drafts.map(({ thread, ...columns }) => {
        // Catch-up by `since` relies on this never going back, even when the server's clock does.
        if (tx.now > thread.lastSentAt) thread.lastSentAt = tx.now;
        const { id: threadId, audience, lastSentAt: sentAt } = thread;
        return { threadId, audience, seq: ++thread.lastSeq, sentAt, version: 1, ...columns };
    });
    await insertMessages(tx.db, { rows });
    await advanceThreads(tx.db, { threads: [...new Set(drafts.map(({ thread }) => thread))] });
    await countOwnMessages(tx.db, rows);

    for (const row of rows) {
        tx.index('message', row);
        // A device moves the thread on by itself, unless this changes more than its last message.
        tx.changed('thread', row.threadId, row.audience, { quiet: !row.isAwaited });
        if (row.hasLink) tx.changed('message', row.id, row.audience);
        tx.announce(row.audience, { type: 'message.new', message: presentMessage(row) });
    }
    return rows;
}
