import { randomUUID } from 'node:crypto';
import { prepared, preparedInsert } from '../../platform/database/prepared.js';
import { keyTaken } from '../../platform/errors.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { presentMessage } from './messageRow.js';
import { advanceReadPosition } from './reading.js';
import { findThread } from './threadRecord.js';

const selectSender = prepared((db, p) => db.selectFrom('messages').select('senderId').where('id', '=', p.id));

const insertMessage = preparedInsert('messages', ['id', 'threadId', 'seq', 'senderId', 'text', 'sentAt']);

const advanceThread = prepared((db, p) =>
    db.updateTable('threads').set({ lastSeq: p.seq, lastSentAt: p.sentAt }).where('id', '=', p.threadId),
);

/** A message is never erased, so its own row is the key that makes a repeat do nothing. */
async function sendMessage(tx, { id = randomUUID(), threadId, text }) {
    const senderId = tx.viewer.id;
    const [earlier] = await selectSender(tx.db, { id });
    if (earlier && earlier.senderId !== senderId) throw keyTaken();
    if (earlier) return (await tx.records('message', [id]))[0] ?? null;

    const { audience, lastSeq, lastSentAt } = await findThread(tx, threadId);
    // Catch-up by `since` relies on this never going back, even when the server's clock does.
    const sentAt = tx.now > lastSentAt ? tx.now : lastSentAt;
    const row = { id, threadId, audience, seq: lastSeq + 1, senderId, text, sentAt, version: 1 };
    await insertMessage(tx.db, row);
    await advanceThread(tx.db, row);
    await advanceReadPosition(tx.db, { threadId, memberId: senderId, seq: row.seq });

    const message = presentMessage(row);
    tx.index('message', row);
    tx.changed('thread', threadId, audience, { quiet: true });
    tx.announce(audience, { type: 'message.new', message });
    return message;
}

export async function sendByRequest(services, call) {
    const { result } = await writeAs(services, call, (tx) =>
        sendMessage(tx, { ...call.body, threadId: call.params.id }),
    );
    return result;
}

export async function sendByFrame(services, call) {
    const { result, feed } = await writeAs(services, call, (tx) => sendMessage(tx, call.body));
    return { type: 'ack', id: call.body.id, message: result, at: feed.position };
}
