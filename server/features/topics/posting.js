import { isDeepStrictEqual } from 'node:util';
import { mayEditTopic, mayPinTopics, mayPlanTopic, mayPostTopics, mayReadTopics } from '@tcb/domain/topics';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { postTopicCard } from '../chat/cards.js';
import { copyAttachments, setAttachments } from '../files/attachments.js';
import { refreshNotices } from '../notifications/notify.js';
import { findOpenContainer } from '../projects/containers.js';
import { startStatus } from '../status/items.js';
import { addFollowers } from './following.js';
import { storeReceipts } from './receipts.js';
import { listOrderOf, nextNumber, refreshOpenDueDates, tallyOwner } from './tallies.js';
import { refreshHeadings, staffOnCall, tell, tellMentioned } from './telling.js';
import { attachmentIdsOf, findOpenTopic } from './topicRecord.js';
import { markUnread } from './unread.js';

const WORDING = ['title', 'body', 'attachmentIds'];

const RULE_FOR_FIELD = {
    title: mayEditTopic,
    body: mayEditTopic,
    attachmentIds: mayEditTopic,
    ownerId: mayPlanTopic,
    dueDate: mayPlanTopic,
    isPinned: mayPinTopics,
};

const asParent = ({ id, audience }) => ({ type: 'topic', id, audience });

async function demandOwnerCanSee(tx, { audience, containerType }, ownerId) {
    if (!ownerId) return;
    const owner = await tx.viewerOf(ownerId);
    if (!owner?.audiences.has(audience) || !mayReadTopics(owner, containerType)) {
        throw invalid('ownerId', 'Choose someone who can see this topic');
    }
}

function demandPlainRequest(container, { ownerId, dueDate, buttons, statusSetId = container.statusSetId }) {
    if (ownerId || dueDate || buttons || statusSetId !== container.statusSetId) {
        throw forbidden('The staff choose the owner, the due date and the status buttons');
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
    const container = await findOpenContainer(tx, containerType, containerId);
    if (!mayPostTopics(tx.viewer) || !mayReadTopics(tx.viewer, containerType)) {
        throw forbidden('Your level may not post topics');
    }
    if (tx.viewer.isGuest) demandPlainRequest(container, request);
    const message = request.fromMessageId && (await tx.row('message', request.fromMessageId));
    const draft = { id, audience: container.audience, containerType, containerId, authorId: tx.viewer.id, ownerId };
    await demandOwnerCanSee(tx, draft, ownerId);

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
        fieldVersions: {},
    };
    await tx.db.insertInto('topics').values(topic).execute();
    tx.changed('topic', id, topic.audience);
    tx.index('topic', topic);
    await tallyOwner(tx, topic, 1);
    if (dueDate) await refreshOpenDueDates(tx, [topic]);
    await storeReceipts(tx, topic, [id]);
    await markUnread(tx, topic, topic);
    await addFollowers(tx, topic, [topic.authorId, ownerId]);

    await tell(tx, 'turn', await staffOnCall(tx, topic), topic);
    await tellMentioned(tx, topic, topic);
    await tell(tx, 'assignment', [ownerId], topic);
    if (message) await postTopicCard(tx, { threadId: message.threadId, topicId: id });
    return id;
}

/** The fields that an edit would change, once it has passed the rules and clashes with no other. */
function checkedChanges(tx, topic, { baseVersion = Infinity, ...edit }) {
    const before = { ...topic, attachmentIds: attachmentIdsOf(topic) };
    const changes = Object.entries(edit).filter(([field, value]) => !isDeepStrictEqual(value, before[field]));
    if (changes.some(([field]) => !RULE_FOR_FIELD[field](tx.viewer, topic))) {
        throw forbidden('You may not change this topic');
    }
    if (changes.some(([field]) => topic.fieldVersions[field] > baseVersion)) {
        throw conflict('Someone else has changed this in the meantime', tx.present('topic', topic));
    }
    return Object.fromEntries(changes);
}

async function afterRewording(tx, before, topic) {
    tx.index('topic', topic);
    await refreshNotices(tx, { type: 'topic', id: topic.id });
    if (topic.title !== before.title) await refreshHeadings(tx, topic);
    await tell(tx, 'update', [topic.authorId], topic);
    await tellMentioned(tx, topic, topic, before.body);
}

async function afterHandover(tx, before, topic) {
    await tallyOwner(tx, before, -1);
    await tallyOwner(tx, topic, 1);
    await addFollowers(tx, topic, [topic.ownerId]);
    await tell(tx, 'assignment', [topic.ownerId], topic);
}

export async function editTopic(tx, { params, body }) {
    const before = await findOpenTopic(tx, params.id);
    const changes = checkedChanges(tx, before, body);
    const fields = Object.keys(changes);
    if (fields.length === 0) return before.id;
    await demandOwnerCanSee(tx, before, changes.ownerId);

    const { attachmentIds, ...columns } = changes;
    const isReworded = fields.some((field) => WORDING.includes(field));
    const topic = await tx.update('topics', 'topic', before, {
        ...columns,
        ...(attachmentIds && { attachments: await setAttachments(tx, asParent(before), attachmentIds) }),
        ...(isReworded && { editedAt: tx.now }),
        listOrder: listOrderOf({ ...before, ...columns }),
        fieldVersions: {
            ...before.fieldVersions,
            ...Object.fromEntries(fields.map((field) => [field, before.version + 1])),
        },
    });
    if ('dueDate' in changes) await refreshOpenDueDates(tx, [topic]);
    if (isReworded) await afterRewording(tx, before, topic);
    if ('ownerId' in changes) await afterHandover(tx, before, topic);
    return topic.id;
}
