import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { addToAudience, removeFromAudience } from '../../platform/audiences.js';
import { invalid } from '../../platform/errors.js';
import { demandStaff } from '../members/commands.js';

export async function insertThread(tx, { id = randomUUID(), audience = audiences.thread(id), ...fields }, memberIds) {
    await tx.db
        .insertInto('threads')
        .values({ id, audience, ...fields, workspaceId: tx.workspaceId, createdAt: tx.now, lastSentAt: tx.now })
        .execute();
    await addToAudience(tx, audience, memberIds);
    tx.changed('thread', id, audience);
    return { id, audience };
}

async function openDirectThread(tx, id, others) {
    if (others.length !== 1) throw invalid('memberIds', 'Choose one other person');
    const memberIds = [tx.viewer.id, ...others].sort();
    const pair = memberIds.join(' ');
    const existing = await tx.db.selectFrom('threads').select('id').where('pair', '=', pair).executeTakeFirst();
    return existing ?? insertThread(tx, { id, type: 'direct', pair }, memberIds);
}

export async function createThread(tx, { body: { id, type, name, memberIds } }) {
    const others = memberIds.filter((memberId) => memberId !== tx.viewer.id);
    await demandStaff(tx, 'memberIds', others);
    const thread = await (type === 'direct'
        ? openDirectThread(tx, id, others)
        : insertThread(tx, { id, type, name }, [tx.viewer.id, ...others]));
    return thread.id;
}

export const renameThread = (tx, thread, name) => tx.update('threads', 'thread', thread, { name });

export async function changeThreadMembers(tx, thread, { add = [], remove = [] }) {
    const added = await addToAudience(tx, thread.audience, add);
    const removed = await removeFromAudience(tx, thread.audience, remove);
    if (added.length + removed.length > 0) await tx.update('threads', 'thread', thread, {});
}
