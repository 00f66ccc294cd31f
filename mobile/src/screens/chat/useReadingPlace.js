import { useCallback, useState } from 'react';
import { useIsFollowing } from './useIsFollowing';

/** So many missed messages still show together at the end of the list. */
const FEW = 3;

const unreadIn = ({ readSeq, unreadCount }) => ({ seq: readSeq + 1, count: unreadCount });

function firstPlace({ lastSeq, readSeq, unreadCount }, linkedSeq) {
    if (linkedSeq >= 1 && linkedSeq <= lastSeq) return { seq: Math.floor(linkedSeq), isHighlighted: true };
    return unreadCount > 0 ? { seq: readSeq + 1 } : { seq: lastSeq, isEnd: true };
}

/** Where the list starts: at a linked message, at the first unread one, or at the end. A new `key` is a jump. */
export function useReadingPlace(thread, params) {
    // The divider stays where it was on opening, although reading moves the position on.
    const [unread, setUnread] = useState(unreadIn(thread));
    const [start, setStart] = useState(() => ({ ...firstPlace(thread, Number(params.seq)), key: 0 }));
    const moveTo = useCallback((place) => setStart(({ key }) => ({ ...place, key: key + 1 })), []);

    // Someone who comes back to the end of a thread goes on from what they missed, instead of being carried past it.
    const isFollowing = useIsFollowing();
    const [isNearEnd, setIsNearEnd] = useState(true);
    const [away, setAway] = useState(null);
    if (!isFollowing && !away) setAway({ lastSeq: thread.lastSeq, start });
    if (isFollowing && away) {
        setAway(null);
        if (thread.lastSeq > away.lastSeq && thread.unreadCount > 0) {
            setUnread(unreadIn(thread));
            if (isNearEnd && start === away.start && thread.unreadCount > FEW) moveTo(firstPlace(thread));
        }
    }

    // An alert can name a message that the cache has not heard of yet. Its link is followed after catch-up.
    const isAhead = Number(params.seq) > thread.lastSeq;
    const [followedParams, setFollowedParams] = useState(isAhead ? null : params);
    if (params !== followedParams && !isAhead) {
        setFollowedParams(params);
        if (params.seq) moveTo(firstPlace(thread, Number(params.seq)));
    }

    return {
        start,
        unread,
        onNearEnd: setIsNearEnd,
        jumpTo: useCallback((seq) => moveTo({ seq, isHighlighted: true }), [moveTo]),
        jumpToLatest: () => moveTo({ seq: thread.lastSeq, isEnd: true }),
    };
}
