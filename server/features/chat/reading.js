import { sql } from 'kysely';
import { audiences } from '@tcb/domain/audiences';
import { prepared } from '../../platform/database/prepared.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { markGroupRead } from '../notifications/notify.js';
import { alertGroupOf } from './messageRow.js';
import { findThread } from './threadRecord.js';

/** Sending is not reading: a message from the outbox may land after others that its sender never saw. */
export const countOwnMessage = prepared((db, p) =>
    db
        .updateTable('threadStates')
        .set({
            readSeq: sql`case when "readSeq" + 1 = ${p.seq} then "readSeq" + 1 else "readSeq" end`,
            ownAhead: sql`case when "readSeq" + 1 = ${p.seq} then 0 else "ownAhead" + 1 end`,
        })
        .where('threadId', '=', p.threadId)
        .where('memberId', '=', p.senderId),
);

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
