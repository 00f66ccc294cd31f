import { z } from 'zod';
import { position } from '@tcb/domain/schemas/fields';
import { decodeCursor, encodeCursor } from '../../platform/database/paging.js';
import { prepared } from '../../platform/database/prepared.js';
import { presentMessage } from './messageRow.js';
import { findThread } from './threadRecord.js';

const selectRange = prepared((db, p) =>
    db
        .selectFrom('messages')
        .selectAll()
        .where('threadId', '=', p.threadId)
        .where('seq', '>=', p.first)
        .where('seq', '<=', p.last)
        .orderBy('seq'),
);

const selectSentAt = prepared((db, p) =>
    db.selectFrom('messages').select('sentAt').where('threadId', '=', p.threadId).where('seq', '=', p.seq),
);

/** `sentAt` never goes back, so halving finds the place, and no send pays for an index of it. */
async function lastSeqBefore(db, thread, instant) {
    let [low, high] = [0, thread.lastSeq];
    while (low < high) {
        const seq = Math.ceil((low + high) / 2);
        const [message] = await selectSentAt(db, { threadId: thread.id, seq });
        if (message?.sentAt < instant) low = seq;
        else high = seq - 1;
    }
    return low;
}

const cursorSchema = z.union([z.object({ after: position }), z.object({ before: position })]);

async function startOfPage(db, thread, { cursor, since, after, before }) {
    if (cursor) return decodeCursor(cursor, cursorSchema);
    return since ? { after: await lastSeqBefore(db, thread, since) } : { after, before };
}

/** `seq` has no gaps, so a page is a range, and costs the same in a thread of any length. */
function rangeOf({ lastSeq }, { after, before = Infinity }, limit) {
    if (after !== undefined) {
        const last = Math.min(after + limit, lastSeq);
        return { first: after + 1, last, next: last < lastSeq ? { after: last } : null };
    }
    const last = Math.min(before - 1, lastSeq);
    const first = last - limit + 1;
    return { first, last, next: first > 1 ? { before: first } : null };
}

export async function listMessages(scope, { params, query }) {
    const thread = await findThread(scope, params.id);
    const { first, last, next } = rangeOf(thread, await startOfPage(scope.db, thread, query), query.limit);
    const rows = await selectRange(scope.db, { threadId: thread.id, first, last });
    return { items: rows.map(presentMessage), next: next && encodeCursor(next) };
}

export const listMarked =
    (mark) =>
    async (scope, { params, query }) => {
        const thread = await findThread(scope, params.id);
        const marked = scope.db.selectFrom('messages').where('threadId', '=', thread.id).where(mark, 'is not', null);
        return scope.page('message', marked, query, { by: 'seq', kind: 'number', direction: 'desc' });
    };

export async function searchThread(scope, { params, query }) {
    const { audience } = await findThread(scope, params.id);
    const rows = await scope.services.searchIndex.find(scope, 'message', query.q, { audiences: [audience] });
    return { items: rows.sort((a, b) => b.seq - a.seq).map(presentMessage), next: null };
}
