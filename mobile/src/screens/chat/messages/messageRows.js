import { isSameDay } from '../../../utils/dates';

const GROUP_WINDOW_MS = 5 * 60_000;

const continues = (earlier, later) =>
    Boolean(earlier && later) &&
    // A topic's card is hidden from some readers, so no burst may rely on it for its name or its avatar.
    !earlier.topicId &&
    !later.topicId &&
    earlier.senderId === later.senderId &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < GROUP_WINDOW_MS;

/** Marks where each day, each burst of one sender, and the unread messages start. */
export function toMessageRows(messages, { unread, highlightedSeq }) {
    const startsUnread = (message) => unread.count > 0 && message?.seq === unread.seq;
    return messages.map((message, index) => {
        const [earlier, later] = [messages[index - 1], messages[index + 1]];
        // What comes before the top row is unknown. Guessing would change its height when the older page arrives.
        const isCutOff = !earlier && message.seq > 1;
        return {
            message,
            startsDay: !isCutOff && (!earlier || !isSameDay(earlier.sentAt, message.sentAt)),
            startsGroup: !continues(earlier, message) || startsUnread(message),
            endsGroup: !continues(message, later) || startsUnread(later),
            unreadCount: startsUnread(message) ? unread.count : 0,
            isHighlighted: message.seq !== undefined && message.seq === highlightedSeq,
        };
    });
}
