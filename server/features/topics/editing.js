import { isDeepStrictEqual } from 'node:util';
import { mayEditTopic, mayPinTopics, mayPlanTopic, mayTakeTopic } from '@tcb/domain/topics';
import { forbidden } from '../../platform/errors.js';
import { demandSeen, settleEdit } from '../edits/merging.js';
import { setAttachments } from '../files/attachments.js';
import { refreshNotices } from '../notifications/notify.js';
import { addFollowers } from './following.js';
import { demandPeopleFit } from './people.js';
import { listOrderOf, refreshOpenDueDates, tallyOwner } from './tallies.js';
import { hasOwner, refreshHeadings, tell, tellMentioned } from './telling.js';
import { asParent, attachmentIdsOf, findOpenTopic } from './topicRecord.js';

const WORDING = ['title', 'body', 'attachmentIds'];

const RULE_FOR_FIELD = {
    title: mayEditTopic,
    body: mayEditTopic,
    attachmentIds: mayEditTopic,
    ownerId: mayPlanTopic,
    requesterId: mayPlanTopic,
    dueDate: mayPlanTopic,
    isPinned: mayPinTopics,
};

async function demandRights(tx, topic, edit) {
    const { viewer } = tx;
    const isTaking = edit.ownerId === viewer.id && mayTakeTopic(viewer, topic, await hasOwner(tx, topic));
    const isRefused = ([field, may]) =>
        edit[field] !== undefined && !may(viewer, topic) && !(field === 'ownerId' && isTaking);
    if (Object.entries(RULE_FOR_FIELD).some(isRefused)) throw forbidden('You may not change this topic');
}

/** Of the given fields, those that are not so already. */
function differences(topic, fields) {
    const before = { ...topic, attachmentIds: attachmentIdsOf(topic) };
    const isNew = ([field, value]) => value !== undefined && !isDeepStrictEqual(value, before[field]);
    return Object.fromEntries(Object.entries(fields).filter(isNew));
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

async function afterNewRequester(tx, { button }, topic) {
    await addFollowers(tx, topic, [topic.requesterId]);
    await tell(tx, button?.turn === 'requester' ? 'turn' : 'update', [topic.requesterId], topic);
}

export async function editTopic(tx, { params, body }) {
    const before = await findOpenTopic(tx, params.id);
    await demandRights(tx, before, body);
    demandSeen(tx, 'topic', before, body);
    const { changes: merged, edits, attachmentIds } = await settleEdit(tx, 'topic', before, body);
    const changes = differences(before, { ...merged, attachmentIds, isPinned: body.isPinned });
    if (Object.keys({ ...merged, ...changes }).length === 0) return before.id;
    await demandPeopleFit(tx, before, changes);

    const { attachmentIds: newFileIds, ...columns } = changes;
    const isReworded = WORDING.some((field) => field in changes);
    const topic = await tx.update('topics', 'topic', before, {
        ...columns,
        ...(newFileIds && { attachments: await setAttachments(tx, asParent(before), newFileIds) }),
        ...(isReworded && { editedAt: tx.now }),
        listOrder: listOrderOf({ ...before, ...columns }),
        edits,
    });
    if ('dueDate' in changes) await refreshOpenDueDates(tx, [topic]);
    if (isReworded) await afterRewording(tx, before, topic);
    if ('ownerId' in changes) await afterHandover(tx, before, topic);
    if ('requesterId' in changes) await afterNewRequester(tx, before, topic);
    return topic.id;
}
