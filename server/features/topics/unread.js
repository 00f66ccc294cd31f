import { audiences } from '@tcb/domain/audiences';

// A topic is unread from a new post that someone can see until they have read that post. Marking each person
// as it is posted keeps lists and counts cheap, and an internal note marks nobody outside its audience.

const COLUMNS = ['topicId', 'memberId', 'containerId', 'audience', 'itemId', 'postedAt'];

const marksOn = (query, topic) => query.where('unreadTopics.topicId', '=', topic.id);

/** `post` is the topic itself or a new comment. Whoever answers a topic has caught up with it. */
export async function markUnread(tx, topic, post) {
    const text = (eb, value) => eb.cast(eb.val(value), 'text');
    await marksOn(tx.db.deleteFrom('unreadTopics'), topic).where('memberId', '=', post.authorId).execute();
    await tx.db
        .insertInto('unreadTopics')
        .columns(COLUMNS)
        .expression(
            tx.db
                .selectFrom('audienceMembers')
                .select((eb) => [
                    text(eb, topic.id).as('topicId'),
                    'memberId',
                    text(eb, topic.containerId).as('containerId'),
                    text(eb, topic.audience).as('audience'),
                    text(eb, post.id).as('itemId'),
                    text(eb, post.createdAt).as('postedAt'),
                ])
                .where('audience', '=', post.audience)
                .where('memberId', '!=', post.authorId),
        )
        .onConflict((conflict) =>
            conflict.columns(['topicId', 'memberId']).doUpdateSet({ itemId: post.id, postedAt: post.createdAt }),
        )
        .execute();
}

export async function clearUnread(tx, topic, readIds) {
    const cleared = await marksOn(tx.db.deleteFrom('unreadTopics'), topic)
        .where('memberId', '=', tx.viewer.id)
        .where('itemId', 'in', readIds)
        .returning('topicId')
        .execute();
    if (cleared.length > 0) tx.changed('topic', topic.id, audiences.member(tx.viewer.id));
}

/** Once comments are deleted, each mark falls back to the newest post left, or goes if that one was read. */
export async function settleUnread(tx, topic) {
    const newestVisible = (eb, column) =>
        eb
            .selectFrom('comments')
            .innerJoin('audienceMembers', 'audienceMembers.audience', 'comments.audience')
            .select(`comments.${column}`)
            .where('comments.topicId', '=', topic.id)
            .whereRef('audienceMembers.memberId', '=', 'unreadTopics.memberId')
            .orderBy('comments.createdAt', 'desc')
            .orderBy('comments.id', 'desc')
            .limit(1);
    await marksOn(tx.db.updateTable('unreadTopics'), topic)
        .set((eb) => ({
            itemId: eb.fn.coalesce(newestVisible(eb, 'id'), eb.val(topic.id)),
            postedAt: eb.fn.coalesce(newestVisible(eb, 'createdAt'), eb.val(topic.createdAt)),
        }))
        .execute();
    await marksOn(tx.db.deleteFrom('unreadTopics'), topic)
        .where((eb) =>
            eb.exists(
                eb
                    .selectFrom('readReceipts')
                    .select('itemId')
                    .whereRef('readReceipts.itemId', '=', 'unreadTopics.itemId')
                    .whereRef('readReceipts.memberId', '=', 'unreadTopics.memberId'),
            ),
        )
        .execute();
}

export const unreadMarksOf = ({ db, viewer }, audiencesInSight) =>
    db
        .selectFrom('unreadTopics')
        .where('unreadTopics.memberId', '=', viewer.id)
        .where('unreadTopics.audience', 'in', audiencesInSight);
