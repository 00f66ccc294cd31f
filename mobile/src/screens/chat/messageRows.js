import { isSameDay } from '../../utils/dates';

const GROUP_WINDOW_MS = 5 * 60_000;

const continues = (earlier, later) =>
    Boolean(earlier && later) &&
    earlier.senderId === later.senderId &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < GROUP_WINDOW_MS;

/** Marks where each day, and each burst of one sender, starts and ends. */
export const toMessageRows = (messages) =>
    messages.map((message, index) => ({
        message,
        startsDay: index === 0 || !isSameDay(messages[index - 1].sentAt, message.sentAt),
        startsGroup: !continues(messages[index - 1], message),
        endsGroup: !continues(message, messages[index + 1]),
    }));
