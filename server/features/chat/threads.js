import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { addToAudience, membersOfAudience, removeFromAudience } from '../../platform/audiences.js';
import { inChunks } from '../../platform/database/rows.js';
import { setAttachments } from '../files/attachments.js';
import { retract } from '../notifications/notify.js';
import { asParent } from './messageRow.js';

// What projects, work groups and chat's own commands do to a thread. `thread` is `{ id, audience }`.

/** Newcomers can read the history, but it does not count as unread. */
async function admit(tx, thread, memberIds) {
    const added = await addToAudience(tx, thread.audience, memberIds);
    const { lastSeq } = await tx.db
        .selectFrom('threads')
        .select('lastSeq')
        .where('id', '=', thread.id)
        .executeTakeFirstOrThrow();
    const start = { readSeq: lastSeq, joinedSeq: lastSeq, ownAhead: 0 };
    for (const chunk of inChunks(added)) {
        await tx.db
            .insertInto('threadStates')
            .values(chunk.map((memberId) => ({ threadId: thread.id, memberId, ...start })))
            .onConflict((conflict) => conflict.columns(['threadId', 'memberId']).doUpdateSet(start))
            .execute();
    }
    return added;
}

export async function insertThread(tx, { id = randomUUID(), audience = audiences.thread(id), ...fields }, memberIds) {
    const made = { workspaceId: tx.workspaceId, createdBy: tx.viewer.id, createdAt: tx.now, lastSentAt: tx.now };
    await tx.db
        .insertInto('threads')
        .values({ id, audience, ...fields, ...made })
        .execute();
    await admit(tx, { id, audience }, memberIds);
    tx.changed('thread', id, audience);
    return { id, audience };
}

export const updateThread = (tx, thread, values) => tx.update('threads', 'thread', thread, values);

export const renameThread = (tx, thread, name) => updateThread(tx, thread, { name });

export const archiveThread = (tx, thread, archived) => updateThread(tx, thread, { archived });

/** Returns the ids of those who came or went. */
export async function changeThreadMembers(tx, thread, { add = [], remove = [] }) {
    const moved = [...(await admit(tx, thread, add)), ...(await removeFromAudience(tx, thread.audience, remove))];
    if (moved.length > 0) await updateThread(tx, thread, {});
    return moved;
}

/** Also empties the thread's audience, so that every device drops what it holds of it. */
export async function deleteThread(tx, thread) {
    const messages = await tx.db
        .selectFrom('messages')
        .select(['id', 'attachments'])
        .where('threadId', '=', thread.id)
        .execute();
    for (const { id, attachments } of messages) {
        tx.unindex('message', id);
        if (attachments?.length) await setAttachments(tx, asParent({ id, audience: thread.audience }), []);
    }
    await retract(tx, { type: 'message', ids: messages.map(({ id }) => id) });
    await tx.db.deleteFrom('threads').where('id', '=', thread.id).execute();
    await removeFromAudience(tx, thread.audience, await membersOfAudience(tx.db, thread.audience));
}
