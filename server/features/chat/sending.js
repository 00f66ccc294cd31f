import { randomUUID } from 'node:crypto';
import { mayHoldLink, quoteOf } from '@tcb/domain/chat';
import { prepared } from '../../platform/database/prepared.js';
import { invalid, keyTaken } from '../../platform/errors.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { copyAttachments, setAttachments } from '../files/attachments.js';
import { alertToNewMessage } from './alerts.js';
import { appendMessage } from './appending.js';
import { asParent, presentMessage } from './messageRow.js';
import { openNotice } from './notices.js';
import { findOpenThread } from './threadRecord.js';

/** A message that took longer than this to arrive says when it was written. */
const NOTABLE_WAIT_MS = 3 * 60_000;

const selectSender = prepared((db, p) => db.selectFrom('messages').select('senderId').where('id', '=', p.id));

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

/** A message's row outlives its deletion, so it is also the key that makes a repeat do nothing. */
async function sendMessage(tx, input) {
    const { id = randomUUID(), threadId, forwardOfId, replyToId, writtenAt, isNotice } = input;
    const [earlier] = await selectSender(tx.db, { id });
    if (earlier && earlier.senderId !== tx.viewer.id) throw keyTaken();
    if (earlier) return (await tx.records('message', [id]))[0] ?? null;

    const thread = await findOpenThread(tx, threadId);
    const parent = asParent({ id, audience: thread.audience });
    const { text, ...extras } = await (forwardOfId
        ? forwardedContent(tx, parent, forwardOfId)
        : ownContent(tx, parent, input));
    if (replyToId) Object.assign(extras, await replyTo(tx, thread, replyToId));
    if (isNotice) Object.assign(extras, await openNotice(tx, thread));
    if (mayHoldLink(text)) extras.hasLink = true;
    if (writtenAt && Date.parse(tx.now) - Date.parse(writtenAt) > NOTABLE_WAIT_MS) extras.writtenAt = writtenAt;

    const row = await appendMessage(tx, thread, { id, text, extras });
    await alertToNewMessage(tx, thread, row);
    return presentMessage(row);
}

export async function sendByRequest(services, call) {
    const { result } = await writeAs(services, call, (tx) =>
        sendMessage(tx, { ...call.body, threadId: call.params.id }),
    );
    return result;
}

export async function sendByFrame(services, call) {
    const { result, feed } = await writeAs(services, call, (tx) => sendMessage(tx, call.body));
    return { type: 'ack', id: call.body.id, message: result, at: feed.position };
}
