import { audiences } from '@tcb/domain/audiences';
import { mayDeletePost } from '@tcb/domain/topics';
import { forbidden } from '../../platform/errors.js';
import { eraseLostEdits } from '../edits/lostEdits.js';
import { setAttachments } from '../files/attachments.js';
import { retract } from '../notifications/notify.js';
import { dropStatus, historyOf, narrowHistory } from '../status/items.js';
import { listOrderOf, tallyOwner } from './tallies.js';
import { refreshHeadings } from './telling.js';
import { findOpenTopic } from './topicRecord.js';

const idsOf = (posts) => posts.map(({ id }) => id);

const commentsOn = ({ db }, topicIds) =>
    db
        .selectFrom('comments')
        .select(['id', 'audience', 'attachments', 'authorId', 'internal'])
        .where('topicId', 'in', topicIds)
        .execute();

async function unlist(tx, type, ids) {
    for (const id of ids) tx.unindex(type, id);
    await retract(tx, { type, ids });
}

/** Removes what stands for these posts elsewhere: files, copies on devices, search rows and notifications. */
async function withdraw(tx, type, posts) {
    for (const { id, audience, attachments } of posts) {
        if (attachments.length > 0) await setAttachments(tx, { type, id, audience }, []);
        tx.changed(type, id, audience);
    }
    await unlist(tx, type, idsOf(posts));
}

export async function eraseComments(tx, comments) {
    await withdraw(tx, 'comment', comments);
    await tx.db.deleteFrom('readReceipts').where('itemId', 'in', idsOf(comments)).execute();
    await tx.db.deleteFrom('comments').where('id', 'in', idsOf(comments)).execute();
}

/** What others have said on a topic: their comments, and their presses that carry a note or a file. */
const answersTo = ({ authorId }, comments, history) => [
    ...comments.filter((comment) => comment.authorId !== authorId),
    ...history.filter(({ byId, note, attachments }) => byId !== authorId && (note || attachments.length > 0)),
];

async function leavePlaceholder(tx, topic, comments, history) {
    // Where the only answers are internal notes, a placeholder would betray them, so guests lose the topic whole.
    const isForStaff = answersTo(topic, comments, history).every(({ internal }) => internal);
    const audience = isForStaff ? audiences.spaceStaff(topic.containerId) : topic.audience;
    const erased = isForStaff ? comments.filter(({ internal }) => !internal) : [];
    await eraseComments(tx, erased);
    if (isForStaff) await narrowHistory(tx, topic, audience);
    await tx.update('topics', 'topic', topic, {
        audience,
        title: '',
        body: '',
        attachments: [],
        ownerId: null,
        dueDate: null,
        openDueDate: null,
        isPinned: false,
        listOrder: listOrderOf({ ...topic, isPinned: false }),
        commentCount: topic.commentCount - erased.length,
        deletedAt: tx.now,
    });
    await tx.db.deleteFrom('unreadTopics').where('topicId', '=', topic.id).execute();
    await refreshHeadings(tx, topic);
}

export async function deleteTopic(tx, { params }) {
    const topic = await findOpenTopic(tx, params.id);
    if (!mayDeletePost(tx.viewer, topic)) throw forbidden("Your level may not delete other people's topics");
    const comments = await commentsOn(tx, [topic.id]);
    const history = await historyOf(tx, topic.id);
    const isAnswered = answersTo(topic, comments, history).length > 0;

    await dropStatus(tx, 'topic', topic, { keepHistory: isAnswered });
    await withdraw(tx, 'topic', [topic]);
    await eraseLostEdits(tx, [topic.id]);
    await tallyOwner(tx, topic, -1);
    if (isAnswered) {
        await leavePlaceholder(tx, topic, comments, history);
    } else {
        await eraseComments(tx, comments);
        await tx.db.deleteFrom('topics').where('id', '=', topic.id).execute();
    }
    return topic.id;
}

/** The container's files go with it, and its members' devices drop their caches. */
export async function deleteTopicsIn(tx, container) {
    const inContainer = (query) => query.where('containerId', '=', container.id);
    const topicIds = idsOf(await inContainer(tx.db.selectFrom('topics')).select('id').execute());
    await unlist(tx, 'comment', idsOf(await commentsOn(tx, topicIds)));
    await unlist(tx, 'topic', topicIds);
    await eraseLostEdits(tx, topicIds);
    for (const table of ['topics', 'topicNumbers', 'topicOwnerTallies']) {
        await inContainer(tx.db.deleteFrom(table)).execute();
    }
}
