import { isSameDay } from '../../../utils/dates';

const SCREENFUL = 25;
const GROUP_WINDOW_MS = 5 * 60_000;

const mayStayUnsent = ({ seq, attachments, unsent }) => !seq && (attachments?.length > 0 || Boolean(unsent?.failure));

const continues = (earlier, later) =>
    Boolean(earlier && later) &&
    // A topic's card is hidden from some readers, so no burst may rely on it for its name or its avatar.
    !earlier.topicId &&
    !later.topicId &&
    // Only a burst's last message says that it was sent.
    !mayStayUnsent(later) &&
    earlier.senderId === later.senderId &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < GROUP_WINDOW_MS;

/** Marks where each day, each burst of one sender, and the unread messages start. */
export function toMessageRows(messages, { unread, startSeq, highlightedSeq }) {
    const startsUnread = (message) => unread.count > 0 && message?.seq === unread.seq;
    const rows = messages.map((message, index) => {
        const [earlier, later] = [messages[index - 1], messages[index + 1]];

        return {
            message,
            startsDay: !earlier || !isSameDay(earlier.sentAt, message.sentAt),
            startsGroup: !continues(earlier, message) || startsUnread(message),
            endsGroup: !continues(message, later) || startsUnread(later),
            unreadCount: startsUnread(message) ? unread.count : 0,
            isHighlighted: message.seq !== undefined && message.seq === highlightedSeq,
        };
    });
    // The top row's shape depends on the message before it, so it waits for the older page rather than change under the eye.
    const waitsForOlder = rows.length > SCREENFUL && messages[0].seq > 1 && messages[0].seq !== startSeq;
    return waitsForOlder ? rows.slice(1) : rows;
}
