import { audiences } from '@tcb/domain/audiences';
import { prepared } from '../../platform/database/prepared.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { findThread } from './threadRecord.js';

/** Returns a row only if the position moved. It never moves back. */
export const advanceReadPosition = prepared((db, p) =>
    db
        .insertInto('threadStates')
        .values({ threadId: p.threadId, memberId: p.memberId, readSeq: p.seq })
        .onConflict((conflict) =>
            conflict
                .columns(['threadId', 'memberId'])
                .doUpdateSet({ readSeq: p.seq })
                .where('threadStates.readSeq', '<', p.seq),
        )
        .returning('readSeq'),
);

export async function markRead(tx, threadId, seq) {
    const { audience, lastSeq } = await findThread(tx, threadId);
    const memberId = tx.viewer.id;
    const [moved] = await advanceReadPosition(tx.db, { threadId, memberId, seq: Math.min(seq, lastSeq) });
    if (moved) {
        tx.changed('thread', threadId, audiences.member(memberId));
        tx.announce(audience, { type: 'read', threadId, memberId, seq: moved.readSeq });
    }
    return threadId;
}

export async function markReadByFrame(services, call) {
    await writeAs(services, call, (tx) => markRead(tx, call.body.threadId, call.body.seq));
}
