import { useEffect, useMemo, useState } from 'react';
import { MOST_RECEIPTS_AT_ONCE } from '@tcb/domain/schemas/topics';
import { topicsApi } from '../api/topics';
import { recordOf } from '../store/workspace/records';
import { createDwellWatch } from '../utils/dwell';
import { showError } from '../utils/feedback';
import { useIsInFront } from './useIsInFront';
import { useWorkspace } from './useWorkspace';

// A row is in view when half of it shows or, for a long one, when it fills a third of the list.
const IN_VIEW = [{ itemVisiblePercentThreshold: 50 }, { viewAreaCoveragePercentThreshold: 33 }];

/** A status change has no receipt of its own. Seeing one sends a batch all the same, which marks its notification read. */
export const CHANGE_PREFIX = 'change:';

/** A topic has one batch in the outbox, so a new batch takes in the one that it replaces. */
function queueReceipts({ outbox, store }, topicId, ids) {
    const { path } = topicsApi.markRead(topicId);
    const waiting = store.getState().writes.find((write) => write.path === path)?.body;
    const commentIds = [
        ...(waiting?.commentIds ?? []),
        ...ids.filter((id) => id !== topicId && !id.startsWith(CHANGE_PREFIX)),
    ];
    const body = {
        hasReadTopic: Boolean(waiting?.hasReadTopic) || ids.includes(topicId),
        commentIds: [...new Set(commentIds)].slice(-MOST_RECEIPTS_AT_ONCE),
        seenVersion: recordOf(store.getState(), 'topic', topicId)?.version,
    };
    outbox.add(topicsApi.markRead(topicId, body)).catch(showError);
}

/**
 * Sends a receipt for each of a list's `rows` that has a `receiptId`, once it has been in view for a second
 * with the app in front. Returns the list's `viewabilityConfigCallbackPairs` and the places in view.
 */
export function useReadReceipts(topicId, rows, isCovered) {
    const workspace = useWorkspace();
    const watch = useMemo(
        () => createDwellWatch((ids) => queueReceipts(workspace, topicId, ids)),
        [workspace, topicId],
    );
    useEffect(() => watch.stop, [watch]);

    // FlashList reports places, and says nothing when another row moves into one.
    const [placesByRule, setPlacesByRule] = useState(() => IN_VIEW.map(() => []));
    const [callbackPairs] = useState(() =>
        IN_VIEW.map((rule, ruleIndex) => ({
            viewabilityConfig: { ...rule, minimumViewTime: 0 },
            onViewableItemsChanged({ viewableItems }) {
                const places = viewableItems.map(({ index }) => index);
                setPlacesByRule((all) => all.map((earlier, index) => (index === ruleIndex ? places : earlier)));
            },
        })),
    );
    const placesInView = useMemo(() => placesByRule.flat(), [placesByRule]);

    const isLooking = useIsInFront() && !isCovered && !workspace.viewAs;
    useEffect(() => {
        watch.show(isLooking ? placesInView.map((place) => rows[place]?.receiptId).filter(Boolean) : []);
    }, [watch, isLooking, placesInView, rows]);

    return { callbackPairs, placesInView };
}
