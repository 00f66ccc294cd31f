import { isUnposted } from '../../hooks/useComments';
import { CHANGE_PREFIX } from '../../hooks/useReadReceipts';

/** Guests get no `noteCount`. */
export const answersTo = (topic) => topic.commentCount + (topic.noteCount ?? 0);

const isQueued = (item) => isUnposted(item) || Boolean(item.isPending);

/** What is still on its way comes last, whatever the device's clock says. */
const inOrder = ({ item: a }, { item: b }) =>
    isQueued(a) - isQueued(b) || new Date(a.createdAt ?? a.at) - new Date(b.createdAt ?? b.at);

/**
 * What a topic's screen lists: the post, its status, then comments and status changes by time.
 * History older than the loaded comments waits with them, so that nothing seems to follow the wrong thing.
 */
export function toConversationRows(topic, comments, history) {
    const latestChange = topic.statusChangeId && CHANGE_PREFIX + topic.statusChangeId;
    const events = [
        ...comments.items.map((item) => ({
            kind: 'comment',
            key: item.id,
            item,
            receiptId: item.unsent || item.isRead ? undefined : item.id,
        })),
        ...history
            .filter((item) => isQueued(item) || item.at >= comments.since)
            .map((item) => ({
                kind: 'change',
                key: item.id,
                item,
                receiptId: item.id === topic.statusChangeId ? latestChange : undefined,
            })),
    ];
    return [
        { kind: 'post', key: 'post', receiptId: topic.id },
        !topic.deletedAt && { kind: 'status', key: 'status', receiptId: latestChange },
        (comments.isLoaded ? comments.hasMore : answersTo(topic) > 0) && { kind: 'earlier', key: 'earlier' },
        ...events.sort(inOrder),
    ].filter(Boolean);
}
