import { audiences } from '@tcb/domain/audiences';
import { MUTE } from '@tcb/domain/chat';
import { membersOfAudience } from '../../platform/audiences.js';
import { prepared } from '../../platform/database/prepared.js';
import { inChunks } from '../../platform/database/rows.js';
import { mentionedIn } from '../members/mentions.js';
import { notify } from '../notifications/notify.js';
import { aboutMessage, alertGroupOf } from './messageRow.js';

const selectListening = prepared((db, p) =>
    db
        .selectFrom('threadStates')
        .select('memberId')
        .where('threadId', '=', p.threadId)
        .where('memberId', 'in', p.memberIds)
        .where('mute', 'in', p.mutes),
);

/** Notifies those of `memberIds` who have not muted the thread for this kind. */
export async function alert(tx, kind, message, memberIds) {
    if (memberIds.length === 0) return;
    const mutes = ['direct', 'meeting'].includes(kind) ? [MUTE.off] : [MUTE.off, MUTE.exceptMentions];
    const listening = await selectListening(tx.db, { threadId: message.threadId, memberIds, mutes });
    const to = listening.map(({ memberId }) => memberId);
    await notify(tx, { kind, to, about: aboutMessage(message), group: alertGroupOf(message.threadId) });
}

const countsChanged = (tx, threadId, rows) =>
    rows.forEach(({ memberId }) => tx.changed('thread', threadId, audiences.member(memberId)));

// A forwarded text was addressed to other people.
const mentionsOf = (tx, message) => (message.forwardedFromId ? [] : mentionedIn(tx, message.text, message.audience));

async function addMentions(tx, message, memberIds) {
    const { threadId, seq } = message;
    for (const chunk of inChunks(memberIds)) {
        const added = await tx.db
            .insertInto('mentions')
            .values(chunk.map((memberId) => ({ threadId, seq, memberId })))
            .onConflict((conflict) => conflict.doNothing())
            .returning('memberId')
            .execute();
        countsChanged(tx, threadId, added);
        if (!message.isAwaited)
            await alert(
                tx,
                'mention',
                message,
                added.map(({ memberId }) => memberId),
            );
    }
}

/** In a project or a group, a meeting concerns everyone and a reply the person whom it answers. */
async function alertGroup(tx, message, mentionedIds) {
    const unnamed = (ids) => ids.filter((id) => !mentionedIds.includes(id));
    if (message.meetingUrl)
        await alert(tx, 'meeting', message, unnamed(await membersOfAudience(tx.db, message.audience)));
    else if (message.quote) await alert(tx, 'reply', message, unnamed([message.quote.senderId]));
}

/** Each person gets at most one notification for a message. A notice outranks a mention, and that the rest. */
export async function alertToNewMessage(tx, thread, message) {
    const mentionedIds = await mentionsOf(tx, message);
    if (mentionedIds.length > 0) await addMentions(tx, message, mentionedIds);
    if (message.isAwaited) await alert(tx, 'notice', message, message.notice.waitingIds);
    else if (!thread.pair) await alertGroup(tx, message, mentionedIds);
    else if (mentionedIds.length === 0) await alert(tx, 'direct', message, thread.pair.split(' '));
}

/** After an edit, only those who are newly named hear of it. */
export async function updateMentions(tx, message) {
    const { threadId, seq } = message;
    const mentionedIds = await mentionsOf(tx, message);
    const dropped = await tx.db
        .deleteFrom('mentions')
        .where((eb) => eb.and({ threadId, seq }))
        .where('memberId', 'not in', mentionedIds)
        .returning('memberId')
        .execute();
    countsChanged(tx, threadId, dropped);
    await addMentions(tx, message, mentionedIds);
}
