import { sql } from 'kysely';
import { audiences } from '@tcb/domain/audiences';
import { givenRows, prepared } from '../../platform/database/prepared.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { markGroupRead } from '../notifications/notify.js';
import { alertGroupOf } from './messageRow.js';
import { findThread } from './threadRecord.js';

const OWN_COLUMNS = { threadId: 'text', senderId: 'text', first: 'integer', unbroken: 'integer', total: 'integer' };

const addOwnMessages = prepared((db, p) =>
    db
        .updateTable('threadStates')
        .from(givenRows(db, p.own, OWN_COLUMNS))
        .set({
            readSeq: sql`case when "readSeq" + 1 = given.first then "readSeq" + unbroken else "readSeq" end`,
            ownAhead: sql`case when "readSeq" + 1 = given.first then total - unbroken else "ownAhead" + total end`,
        })
        .whereRef('threadStates.threadId', '=', 'given.threadId')
        .whereRef('threadStates.memberId', '=', 'given.senderId'),
);

/**
 * Sending is not reading: a message from the outbox may land after others that its sender never saw.
 * So a read position moves only over the unbroken run of own messages that directly follows it.
 */
export function countOwnMessages(db, messages) {
    const bySender = new Map();
    for (const { threadId, senderId, seq } of messages) {
        const key = `${threadId} ${senderId}`;
        if (!bySender.has(key)) bySender.set(key, { threadId, senderId, first: seq, unbroken: 0, total: 0 });
        const own = bySender.get(key);
        if (seq === own.first + own.unbroken) own.unbroken++;
        own.total++;
    }
    return addOwnMessages(db, { own: [...bySender.values()] });
}

/** Returns a row only if the position moved. It never moves back. */
const advanceReadPosition = prepared((db, p) =>
    db
        .updateTable('threadStates')
        .set({
            readSeq: p.seq,
            ownAhead: sql`case when "ownAhead" = 0 then 0 else (
                select count(*) from messages
                where messages."threadId" = ${p.threadId} and seq > ${p.seq} and "senderId" = ${p.memberId}
            ) end`,
        })
        .where('threadId', '=', p.threadId)
        .where('memberId', '=', p.memberId)
        .where('readSeq', '<', p.seq)
        .returning('ownAhead'),
);

export async function markRead(tx, threadId, claimedSeq) {
    const { audience, lastSeq } = await findThread(tx, threadId);
    const position = { threadId, memberId: tx.viewer.id, seq: Math.min(claimedSeq, lastSeq) };
    const [moved] = await advanceReadPosition(tx.db, position);
    if (!moved) return threadId;
    tx.changed('thread', threadId, audiences.member(position.memberId));
    tx.announce(audience, { type: 'read', ...position });
    if (position.seq + moved.ownAhead === lastSeq) await markGroupRead(tx, position.memberId, alertGroupOf(threadId));
    return threadId;
}

export async function markReadByFrame(services, call) {
    await writeAs(services, call, (tx) => markRead(tx, call.body.threadId, call.body.seq));
}

export async function listReadPositions(scope, { params }) {
    const thread = await findThread(scope, params.id);
    const items = await scope.db
        .selectFrom('threadStates')
        .innerJoin('audienceMembers', 'audienceMembers.memberId', 'threadStates.memberId')
        .select(['threadStates.memberId', 'readSeq as seq'])
        .where('threadId', '=', thread.id)
        .where('audience', '=', thread.audience)
        .whereRef('readSeq', '>', 'joinedSeq')
        .execute();
    return { items, next: null };
}

export async function announceTyping({ db, cluster }, { viewer, body: { threadId } }) {
    const { audience } = await findThread({ db, viewer }, threadId);
    await cluster.announce({
        workspaceId: viewer.workspaceId,
        audience,
        frame: { type: 'typing', threadId, memberId: viewer.id },
    });
}
