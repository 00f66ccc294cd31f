import { groupRows } from '../../platform/database/rows.js';
import { pointBack, unreadAbout } from '../notifications/notify.js';
import { aboutMessage } from './messageRow.js';

/** What these members have not read of a thread, from others. */
const unreadBy = (db, threadId, memberIds) =>
    db
        .selectFrom('threadStates')
        .innerJoin('messages', (join) =>
            join.onRef('messages.threadId', '=', 'threadStates.threadId').onRef('messages.seq', '>', 'readSeq'),
        )
        .where('threadStates.threadId', '=', threadId)
        .where('threadStates.memberId', 'in', memberIds)
        .whereRef('senderId', '!=', 'threadStates.memberId')
        .where('deletedAt', 'is', null);

const mentionsThem = (eb) =>
    eb.exists(
        eb
            .selectFrom('mentions')
            .select('mentions.seq')
            .whereRef('mentions.threadId', '=', 'messages.threadId')
            .whereRef('mentions.memberId', '=', 'threadStates.memberId')
            .whereRef('mentions.seq', '=', 'messages.seq'),
    );

const answersThem = (eb) =>
    eb.exists(
        eb
            .selectFrom('messages as original')
            .select('original.id')
            .whereRef('original.id', '=', 'messages.replyToId')
            .whereRef('original.senderId', '=', 'threadStates.memberId'),
    );

const isPlain = (eb) => eb.and([eb('notice', 'is', null), eb.not(mentionsThem(eb))]);

/** Which messages raise each kind of notification. A reminder repeats a notice, which stays above the chat. */
const RAISED_BY = {
    direct: isPlain,
    reply: (eb) => eb.and([isPlain(eb), answersThem(eb)]),
    meeting: (eb) => eb.and([isPlain(eb), eb('meetingUrl', 'is not', null)]),
    mention: (eb) => eb.and([eb('notice', 'is', null), mentionsThem(eb)]),
    notice: (eb) => eb('isAwaited', 'is not', null),
};

/** A thread keeps one unread notification of a kind, so one whose message is deleted passes to the unread one before. */
export async function passAlertsBack(tx, deleted) {
    const { threadId } = deleted;
    const alertsOfKind = groupRows(await unreadAbout(tx, aboutMessage(deleted)), 'kind');
    for (const [kind, raisesIt] of Object.entries(RAISED_BY)) {
        const alertIdOf = new Map(alertsOfKind(kind).map(({ id, memberId }) => [memberId, id]));
        if (alertIdOf.size === 0) continue;
        const latest = await unreadBy(tx.db, threadId, [...alertIdOf.keys()])
            .where(raisesIt)
            .select((eb) => ['threadStates.memberId', eb.fn.max('messages.seq').as('seq')])
            .groupBy('threadStates.memberId')
            .execute();
        const readersAt = groupRows(latest, 'seq');
        const messages = await tx.db
            .selectFrom('messages')
            .select(['id', 'seq', 'sentAt'])
            .where('threadId', '=', threadId)
            .where('seq', 'in', [...new Set(latest.map(({ seq }) => seq))])
            .execute();
        for (const message of messages) {
            const ids = readersAt(message.seq).map(({ memberId }) => alertIdOf.get(memberId));
            await pointBack(tx, ids, { about: aboutMessage(message), createdAt: message.sentAt });
        }
    }
}
