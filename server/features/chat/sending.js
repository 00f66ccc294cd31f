import { randomUUID } from 'node:crypto';
import { mayHoldLink, quoteOf } from '@tcb/domain/chat';
import { prepared } from '../../platform/database/prepared.js';
import { invalid, keyTaken } from '../../platform/errors.js';
import { actAsCaller, writeWithOthers } from '../../platform/writing/writeAs.js';
import { copyAttachments, setAttachments } from '../files/attachments.js';
import { alertToNewMessage } from './alerts.js';
import { appendMessages } from './appending.js';
import { asParent, presentMessage } from './messageRow.js';
import { openNotice } from './notices.js';
import { loadThreads, openThread } from './threadRecord.js';

/** A message that took longer than this to arrive says when it was written. */
const NOTABLE_WAIT_MS = 3 * 60_000;

const selectStored = prepared((db, p) => db.selectFrom('messages').select(['id', 'senderId']).where('id', 'in', p.ids));

async function forwardedContent(tx, parent, sourceId) {
    const [source] = await tx.rows('message', [sourceId]);
    if (!source || source.deletedAt) throw invalid('forwardOfId', 'The message to forward is gone');
    const { text, meetingUrl, topicId, attachments } = source;
    const copies = attachments?.length
        ? await copyAttachments(
              tx,
              parent,
              attachments.map(({ id }) => id),
          )
        : null;
    return {
        text,
        meetingUrl,
        topicId,
        attachments: copies,
        forwardedFromId: source.forwardedFromId ?? source.senderId,
    };
}

async function ownContent(tx, parent, { text, meetingUrl, attachmentIds }) {
    return {
        text,
        ...(meetingUrl && { meetingUrl }),
        ...(attachmentIds?.length > 0 && { attachments: await setAttachments(tx, parent, attachmentIds) }),
    };
}

async function replyTo(tx, thread, replyToId) {
    const [original] = await tx.rows('message', [replyToId]);
    if (original?.threadId !== thread.id) throw invalid('replyToId', 'Reply to a message of this chat');
    return { replyToId, quote: quoteOf(original) };
}

async function draftMessage(tx, thread, input) {
    const { id, forwardOfId, replyToId, writtenAt, isNotice } = input;
    const parent = asParent({ id, audience: thread.audience });
    const content = await (forwardOfId ? forwardedContent(tx, parent, forwardOfId) : ownContent(tx, parent, input));
    const draft = { thread, id, senderId: tx.viewer.id, ...content };
    if (replyToId) Object.assign(draft, await replyTo(tx, thread, replyToId));
    if (isNotice) Object.assign(draft, await openNotice(tx, thread));
    if (mayHoldLink(draft.text)) draft.hasLink = true;
    if (writtenAt && Date.parse(tx.now) - Date.parse(writtenAt) > NOTABLE_WAIT_MS) draft.writtenAt = writtenAt;
    return draft;
}

/** A message's row outlives its deletion, so it is also the key that makes a repeat do nothing. */
async function answerRepeat(tx, earlier) {
    if (earlier.senderId !== tx.viewer.id) throw keyTaken();
    return (await tx.records('message', [earlier.id]))[0] ?? null;
}

/** Stores all the messages that are waiting for one commit, and answers each call with its own. */
async function sendMessages(tx, calls) {
    const stored = await selectStored(tx.db, { ids: calls.map(({ body }) => body.id) });
    const threads = await loadThreads(tx.db, [...new Set(calls.map(({ body }) => body.threadId))]);
    const answers = new Map();
    const fresh = [];
    for (const call of calls) {
        await actAsCaller(tx, call);
        const earlier = stored.find(({ id }) => id === call.body.id);
        if (earlier) answers.set(call, await answerRepeat(tx, earlier));
        else {
            const thread = openThread(tx.viewer, threads.get(call.body.threadId));
            fresh.push({ call, draft: await draftMessage(tx, thread, call.body) });
        }
    }
    const rows = await appendMessages(
        tx,
        fresh.map(({ draft }) => draft),
    );
    for (const [index, { call, draft }] of fresh.entries()) {
        await tx.actAs(draft.senderId);
        await alertToNewMessage(tx, draft.thread, rows[index]);
        answers.set(call, presentMessage(rows[index]));
    }
    return calls.map((call) => answers.get(call));
}

export async function sendByRequest(services, call) {
    const body = { ...call.body, id: call.body.id ?? randomUUID(), threadId: call.params.id };
    return (await writeWithOthers(services, { ...call, body }, sendMessages)).result;
}

export async function sendByFrame(services, call) {
    const { result, feed } = await writeWithOthers(services, call, sendMessages);
    return { type: 'ack', id: call.body.id, message: result, at: feed.position };
}
