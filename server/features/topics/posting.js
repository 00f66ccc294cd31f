import { mayPostTopics, mayReadTopics } from '@tcb/domain/topics';
import { forbidden } from '../../platform/errors.js';
import { postTopicCard } from '../chat/cards.js';
import { copyAttachments, setAttachments } from '../files/attachments.js';
import { findOpenContainer } from '../projects/containers.js';
import { startStatus } from '../status/items.js';
import { addFollowers } from './following.js';
import { demandPeopleFit } from './people.js';
import { storeReceipts } from './receipts.js';
import { listOrderOf, nextNumber, refreshOpenDueDates, tallyOwner } from './tallies.js';
import { staffOnCall, tell, tellMentioned } from './telling.js';
import { asParent } from './topicRecord.js';
import { markUnread } from './unread.js';

function demandPlainRequest({ viewer }, container, request) {
    const { ownerId, dueDate, buttons, statusSetId = container.statusSetId, requesterId = viewer.id } = request;
    if (ownerId || dueDate || buttons || statusSetId !== container.statusSetId || requesterId !== viewer.id) {
        throw forbidden('The staff choose the owner, the requester, the due date and the status buttons');
    }
}

/** The files of the message that a topic grew from stay in the chat, and the topic gets copies. */
async function attachToNew(tx, topic, attachmentIds, message) {
    const inMessage = new Set(message?.attachments?.map(({ id }) => id));
    const borrowed = attachmentIds.filter((id) => inMessage.has(id));
    const copies = borrowed.length > 0 ? await copyAttachments(tx, asParent(topic), borrowed) : [];
    const ids = attachmentIds.map((id) => copies[borrowed.indexOf(id)]?.id ?? id);
    return ids.length > 0 ? setAttachments(tx, asParent(topic), ids) : [];
}

export async function createTopic(tx, { body: request }) {
    const { id, containerType, containerId, title, body, ownerId = null, dueDate = null } = request;
    const { requesterId = tx.viewer.id } = request;
    const container = await findOpenContainer(tx, containerType, containerId);
    if (!mayPostTopics(tx.viewer) || !mayReadTopics(tx.viewer, containerType)) {
        throw forbidden('Your level may not post topics');
    }
    if (tx.viewer.isGuest) demandPlainRequest(tx, container, request);
    const message = request.fromMessageId && (await tx.row('message', request.fromMessageId));
    const draft = {
        id,
        audience: container.audience,
        containerType,
        containerId,
        authorId: tx.viewer.id,
        requesterId,
        ownerId,
    };
    await demandPeopleFit(tx, draft, draft);

    const { statusSetId, statusId, buttons } = request;
    const topic = {
        ...draft,
        ...(await startStatus(tx, 'topic', draft, container, { statusSetId, statusId, buttons })),
        workspaceId: tx.workspaceId,
        number: await nextNumber(tx, containerId),
        title,
        body,
        dueDate,
        attachments: await attachToNew(tx, draft, request.attachmentIds, message),
        createdAt: tx.now,
        activeAt: tx.now,
        listOrder: listOrderOf({ isPinned: false, activeAt: tx.now }),
        edits: {},
    };
    await tx.db.insertInto('topics').values(topic).execute();
    tx.changed('topic', id, topic.audience);
    tx.index('topic', topic);
    await tallyOwner(tx, topic, 1);
    if (dueDate) await refreshOpenDueDates(tx, [topic]);
    await storeReceipts(tx, topic, [id]);
    await markUnread(tx, topic, topic);
    await addFollowers(tx, topic, [topic.authorId, requesterId, ownerId]);

    await tell(tx, 'turn', await staffOnCall(tx, topic), topic);
    await tell(tx, 'update', [requesterId], topic);
    await tellMentioned(tx, topic, topic);
    await tell(tx, 'assignment', [ownerId], topic);
    if (message) await postTopicCard(tx, { threadId: message.threadId, topicId: id });
    return id;
}
