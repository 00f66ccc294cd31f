import { LEVELS } from './access.js';

/** What a thread may still alert someone to. */
export const MUTE = { off: 'off', exceptMentions: 'exceptMentions', all: 'all' };

export const MOST_KINDS_OF_REACTION = 24;

/** Endings that make a bare name such as acme.com a link. Others would catch file names like plan.md. */
export const LINK_ENDINGS = ['com', 'net', 'org', 'io', 'app', 'dev', 'edu', 'gov', 'co', 'kr', 'jp', 'uk', 'de', 'id'];

const LINK = new RegExp(`https?://|\\w\\.(${LINK_ENDINGS.join('|')})\\b`, 'i');

export const mayHoldLink = (text) => LINK.test(text);

/** Its members are chosen in the thread itself, rather than by a project or a work group. */
export const isAdHoc = (thread) => thread.type === 'group' && !thread.refId;

export const canRemoveOthers = (viewer, thread) =>
    isAdHoc(thread) && (thread.createdBy === viewer.id || viewer.level >= LEVELS.manager);

/** Why its sender may not edit a message, or null if they may. */
export function whyNotEditable({ forwardedFromId, meetingUrl, topicId, notice }) {
    if (forwardedFromId) return "A forwarded message holds someone else's words, so it cannot be edited";
    if (meetingUrl || topicId) return 'A card cannot be edited';
    return notice?.confirmations.length > 0 ? 'Someone has confirmed this notice as it is. Send a new one.' : null;
}

/** `reactions` are `[{ emoji, memberIds }]`, in the order in which they first appeared. */
export function withReaction(reactions, { emoji, memberId, isOn }) {
    const all = reactions.some((each) => each.emoji === emoji) ? reactions : [...reactions, { emoji, memberIds: [] }];
    return all
        .map((each) => {
            if (each.emoji !== emoji || each.memberIds.includes(memberId) === isOn) return each;
            return {
                emoji,
                memberIds: isOn ? [...each.memberIds, memberId] : each.memberIds.filter((id) => id !== memberId),
            };
        })
        .filter((each) => each.memberIds.length > 0);
}

/** `notice` is `{ waitingIds, confirmations: [{ memberId, at }] }`. */
export function withConfirmation(notice, memberId, at) {
    if (!notice?.waitingIds.includes(memberId)) return notice;
    return {
        waitingIds: notice.waitingIds.filter((id) => id !== memberId),
        confirmations: [...notice.confirmations, { memberId, at }],
    };
}

/** Cut between characters, never inside one. */
export const excerptOf = (text, length = 140) => [...text.slice(0, 2 * length)].slice(0, length).join('');

/** What a reply keeps of the message that it answers. */
export const quoteOf = ({ id, seq, senderId, text, attachments, deletedAt }) => ({
    id,
    seq,
    senderId,
    text: excerptOf(text) || (attachments?.[0]?.name ?? ''),
    isDeleted: Boolean(deletedAt),
});

/** All that remains of a deleted message, beside who sent it and when. */
export const ERASED = {
    text: '',
    attachments: [],
    reactions: [],
    quote: null,
    notice: null,
    meetingUrl: null,
    topicId: null,
    forwardedFromId: null,
    pinnedAt: null,
};
