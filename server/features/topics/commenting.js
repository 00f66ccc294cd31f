import { audiences } from '@tcb/domain/audiences';
import { isSharedTopic, mayDeletePost, mayEditComment } from '@tcb/domain/topics';
import { forbidden, invalid } from '../../platform/errors.js';
import { setAttachments } from '../files/attachments.js';
import { refreshNotices } from '../notifications/notify.js';
import { eraseComments } from './deleting.js';
import { addFollowers, followerIdsOf } from './following.js';
import { storeReceipts } from './receipts.js';
import { listOrderOf } from './tallies.js';
import { staffOnCall, tell, tellMentioned } from './telling.js';
import { findOpenTopic, findUnarchivedTopic } from './topicRecord.js';
import { markUnread, settleUnread } from './unread.js';

/** An internal note must leave alone all that guests get of its topic: version, times, count and place in a list. */
async function countComment(tx, topic, comment, step) {
    if (comment.internal) {
        const noteCount = topic.noteCount + step;
        await tx.db.updateTable('topics').set({ noteCount }).where('id', '=', topic.id).execute();
        return tx.changed('topic', topic.id, comment.audience);
    }
    const activeAt = step > 0 ? tx.now : topic.activeAt;
    await tx.update('topics', 'topic', topic, {
        commentCount: topic.commentCount + step,
        activeAt,
        listOrder: listOrderOf({ ...topic, activeAt }),
    });
}

export async function addComment(tx, { params, body: { id, body, attachmentIds, internal: wantsInternal } }) {
    const topic = await findOpenTopic(tx, params.id);
    if (wantsInternal && tx.viewer.isGuest) throw forbidden('Only staff write internal notes');
    const internal = wantsInternal && isSharedTopic(topic);
    const audience = internal ? audiences.spaceStaff(topic.containerId) : topic.audience;
    const parent = { type: 'comment', id, audience };
    const comment = {
        id,
        topicId: topic.id,
        audience,
        authorId: tx.viewer.id,
        body,
        internal,
        attachments: attachmentIds.length > 0 ? await setAttachments(tx, parent, attachmentIds) : [],
        createdAt: tx.now,
    };
    await tx.db.insertInto('comments').values(comment).execute();
    tx.changed('comment', id, audience);
    tx.index('comment', comment);
    await countComment(tx, topic, comment, 1);
    await storeReceipts(tx, topic, [id]);
    await markUnread(tx, topic, comment);
    await addFollowers(tx, topic, [comment.authorId]);

    await tell(tx, 'comment', [...(await followerIdsOf(tx, topic)), ...(await staffOnCall(tx, topic))], topic, comment);
    await tellMentioned(tx, topic, comment);
    return id;
}

export async function editComment(tx, { params, body: { body } }) {
    const before = await tx.row('comment', params.id);
    const topic = await findUnarchivedTopic(tx, before.topicId);
    if (!mayEditComment(tx.viewer, before)) throw forbidden('Only its author may edit a comment');
    if (!body && before.attachments.length === 0) throw invalid('body', 'Write a comment');
    if (body === before.body) return before.id;

    const comment = await tx.update('comments', 'comment', before, { body, editedAt: tx.now });
    tx.index('comment', comment);
    await refreshNotices(tx, { type: 'comment', id: comment.id });
    await tellMentioned(tx, topic, comment, before.body);
    return comment.id;
}

export async function deleteComment(tx, { params }) {
    const comment = await tx.row('comment', params.id);
    const topic = await findUnarchivedTopic(tx, comment.topicId);
    if (!mayDeletePost(tx.viewer, comment)) throw forbidden("Your level may not delete other people's comments");
    await eraseComments(tx, [comment]);
    await countComment(tx, topic, comment, -1);
    await settleUnread(tx, topic);
}
