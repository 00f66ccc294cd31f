import { statusGroup } from '@tcb/domain/status';
import { mayRemind, topicGroup } from '@tcb/domain/topics';
import { conflict, forbidden } from '../../platform/errors.js';
import { markGroupRead, markSeen, unreadInGroup } from '../notifications/notify.js';
import { readersOf } from './readers.js';
import { tell } from './telling.js';
import { findUnarchivedTopic } from './topicRecord.js';
import { clearUnread } from './unread.js';

const MINUTES_BETWEEN_REMINDERS = 10;

/** Returns the ids that the viewer had not read before. A first reading keeps its time. */
export async function storeReceipts(tx, topic, itemIds) {
    if (itemIds.length === 0) return [];
    const rows = await tx.db
        .insertInto('readReceipts')
        .values(itemIds.map((itemId) => ({ itemId, memberId: tx.viewer.id, topicId: topic.id, readAt: tx.now })))
        .onConflict((clash) => clash.doNothing())
        .returning('itemId')
        .execute();
    return rows.map(({ itemId }) => itemId);
}

/** Receipts may have waited offline, so they settle only the notifications about what their reader has seen. */
async function settleNotifications(tx, topic, seenVersion = topic.version) {
    const unread = await unreadInGroup(tx, tx.viewer.id, topicGroup(topic.id));
    if (unread.length > 0) {
        const receipts = await tx.db
            .selectFrom('readReceipts')
            .select('itemId')
            .where(
                'itemId',
                'in',
                unread.map(({ aboutId }) => aboutId),
            )
            .where('memberId', '=', tx.viewer.id)
            .execute();
        await markSeen(tx, tx.viewer.id, { type: 'comment', ids: receipts.map(({ itemId }) => itemId) });
    }
    if (seenVersion < topic.version) return;
    if (unread.length > 0) await markSeen(tx, tx.viewer.id, { type: 'topic', id: topic.id });
    await markGroupRead(tx, tx.viewer.id, statusGroup(topic.id));
}

/** A comment that is gone or out of sight is passed over, so that it cannot spoil a batch. */
export async function recordReading(tx, { params, body: { hasReadTopic, commentIds, seenVersion } }) {
    const topic = await tx.row('topic', params.id);
    const comments = await tx.db
        .selectFrom('comments')
        .select(['id', 'audience'])
        .where('id', 'in', commentIds)
        .where('topicId', '=', topic.id)
        .where('audience', 'in', tx.audiences)
        .execute();
    const posts = hasReadTopic ? [topic, ...comments] : comments;
    const readIds = posts.map(({ id }) => id);
    const fresh = new Set(await storeReceipts(tx, topic, readIds));
    for (const { id, audience } of posts) {
        if (fresh.has(id)) tx.changed(id === topic.id ? 'topic' : 'comment', id, audience);
    }
    await clearUnread(tx, topic, readIds);
    await settleNotifications(tx, topic, seenVersion);
    return topic.id;
}

const byTimeThenName = (a, b) =>
    Number(!a.readAt) - Number(!b.readAt) ||
    a.readAt?.localeCompare(b.readAt) ||
    a.displayName.localeCompare(b.displayName);

/** `type` is 'topic' or 'comment', here and below. */
export async function listReceipts(scope, type, id) {
    const readers = await readersOf(scope, await scope.row(type, id));
    const items = readers.sort(byTimeThenName).map(({ id: memberId, displayName, isGuest, readAt }) => ({
        itemType: type,
        itemId: id,
        memberId,
        displayName,
        isGuest,
        readAt,
    }));
    return { items, next: null, readCount: items.filter(({ readAt }) => readAt).length, readerCount: items.length };
}

export async function remindReaders(tx, type, id) {
    const post = await tx.row(type, id);
    const topic = await findUnarchivedTopic(tx, post.topicId ?? id);
    if (!mayRemind(tx.viewer, post)) throw forbidden('Only its author or an editor may send a reminder');
    if (Date.parse(tx.now) - Date.parse(post.remindedAt) < MINUTES_BETWEEN_REMINDERS * 60_000) {
        throw conflict(`They were reminded less than ${MINUTES_BETWEEN_REMINDERS} minutes ago`);
    }
    await tx.db.updateTable(`${type}s`).set({ remindedAt: tx.now }).where('id', '=', id).execute();
    const laggardIds = (await readersOf(tx, post)).filter(({ readAt }) => !readAt).map((reader) => reader.id);
    await tell(tx, 'reminder', laggardIds, topic, post);
}
