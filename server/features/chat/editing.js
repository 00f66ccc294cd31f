import { ERASED, mayHoldLink, MOST_KINDS_OF_REACTION, quoteOf, whyNotEditable, withReaction } from '@tcb/domain/chat';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { setAttachments } from '../files/attachments.js';
import { refreshNotices, retract } from '../notifications/notify.js';
import { updateMentions } from './alerts.js';
import { passAlertsBack } from './earlierAlerts.js';
import { aboutMessage, asParent } from './messageRow.js';
import { demandSender, findLiveMessage, updateMessage } from './updating.js';

/** Changes a message's text, and every place that repeats it. */
async function rewrite(tx, message, values) {
    const updated = await updateMessage(tx, message, { ...values, hasLink: mayHoldLink(values.text) || null });
    tx.index('message', updated);
    await updateMentions(tx, updated);
    const replies = await tx.db.selectFrom('messages').selectAll().where('replyToId', '=', message.id).execute();
    for (const reply of replies)
        await updateMessage(tx, { ...reply, audience: message.audience }, { quote: quoteOf(updated) });
}

export async function editMessage(tx, { params, body: { text, editedAt: claimedAt } }) {
    const message = await findLiveMessage(tx, params.id);
    demandSender(tx, message, 'edit');
    const obstacle = whyNotEditable(message);
    if (obstacle) throw forbidden(obstacle);
    if (!text && !message.attachments?.length) throw invalid('text', 'Write a message, or delete this one');

    const editedAt = claimedAt && claimedAt < tx.now ? claimedAt : tx.now;
    if (text === message.text) return message.id;
    if (editedAt < (message.editedAt ?? ''))
        throw conflict('You have since edited this on another device', tx.present('message', message));
    await rewrite(tx, message, { text, editedAt });
    await refreshNotices(tx, aboutMessage(message));
    return message.id;
}

/** The row stays, empty, so that `seq` keeps no gaps and the id stays taken. */
export async function deleteMessage(tx, { params }) {
    const message = await tx.row('message', params.id);
    demandSender(tx, message, 'delete');
    if (message.deletedAt) return message.id;
    await setAttachments(tx, asParent(message), []);
    await rewrite(tx, message, { ...ERASED, replyToId: null, isAwaited: null, deletedAt: tx.now });
    await passAlertsBack(tx, message);
    await retract(tx, aboutMessage(message));
    return message.id;
}

export async function react(tx, { params, body }) {
    const message = await findLiveMessage(tx, params.id);
    const reactions = withReaction(message.reactions ?? [], { ...body, memberId: tx.viewer.id });
    if (reactions.length > MOST_KINDS_OF_REACTION)
        throw invalid('emoji', `A message takes at most ${MOST_KINDS_OF_REACTION} kinds of reaction`);
    await updateMessage(tx, message, { reactions });
    return message.id;
}

export async function pinMessage(tx, { params, body: { isPinned } }) {
    const message = await findLiveMessage(tx, params.id);
    if (isPinned !== Boolean(message.pinnedAt))
        await updateMessage(tx, message, { pinnedAt: isPinned ? tx.now : null });
    return message.id;
}
