import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { commentsApi } from '../api/comments';
import { useList } from './useQuery';
import { useRecords } from './useRecords';

const FROM_THE_START = '';

// Not localeCompare, which is slow on Hermes.
const placeOf = ({ createdAt, id }) => createdAt + id;

/** A comment that the server does not have yet, unlike one with only an edit on its way. */
export const isUnposted = (comment) => Boolean(comment.unsent?.creates);

const inOrderOfPosting = (a, b) =>
    isUnposted(a) - isUnposted(b) ||
    (isUnposted(a) ? a.unsent.order - b.unsent.order : placeOf(a) < placeOf(b) ? -1 : 1);

/**
 * A topic's comments from `since` on, oldest first, then my unsent ones. They come from the cache, so that a
 * live one shows at once, and `since` only moves back, so that a new one never pushes the oldest off the screen.
 * Earlier pages load until `wantedId` is among them.
 */
export function useComments(topicId, wantedId) {
    const list = useList(commentsApi.newest(topicId));
    const isHere = useCallback((comment) => comment.topicId === topicId, [topicId]);
    const cached = useRecords('comment', undefined, isHere);

    const listedSince = list.hasMore ? list.items[list.items.length - 1]?.createdAt : FROM_THE_START;
    const [reached, setReached] = useState();
    if (list.isLoaded && listedSince !== undefined && !(reached <= listedSince)) setReached(listedSince);
    const since = reached ?? FROM_THE_START;

    const items = useMemo(
        () =>
            cached
                .filter((each) => isHere(each) && (isUnposted(each) || each.createdAt >= since))
                .sort(inOrderOfPosting),
        [cached, isHere, since],
    );

    const isWantedMissing = Boolean(wantedId) && !items.some(({ id }) => id === wantedId);
    const mustReadOn = list.hasMore && !list.error && (isWantedMissing || listedSince !== since);
    const readOn = useEffectEvent(() => mustReadOn && list.loadMore());
    useEffect(() => {
        readOn();
    });

    return { ...list, items, since, hasMore: list.hasMore && since !== FROM_THE_START };
}
