import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Awaiting } from '../../../components/Awaiting';
import { Prompt } from '../../../components/Prompt';
import { ToLatestButton } from '../../../components/ToLatestButton';
import { keyboardDismissMode } from '../../../device/inputs';
import { useTimeline } from '../../../hooks/useTimeline';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageRow } from './MessageRow';
import { toMessageRows } from './messageRows';
import { useEndOfList } from './useEndOfList';
import { useHeldPlace } from './useHeldPlace';
import { useMarkRead } from './useMarkRead';

const HIGHLIGHT_MS = 2500;
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

const keyOf = (row) => row.message.id;
const renderRow = ({ item }) => <MessageRow {...item} />;

/**
 * Opens at `start`: `{ seq, isEnd, isHighlighted }`. A jump mounts a new list, because a list
 * cannot scroll to a row whose neighbours it has not measured.
 */
export function MessageList({ thread, start, unread, onJumpToLatest, onNearEnd }) {
    const { t } = useTranslation();
    const timeline = useTimeline(thread, start.seq);
    const [highlightedSeq, setHighlightedSeq] = useState(start.isHighlighted ? start.seq : null);
    const rows = useMemo(
        () => toMessageRows(timeline.messages, { unread, startSeq: start.seq, highlightedSeq }),
        [timeline.messages, unread, start.seq, highlightedSeq],
    );

    useEffect(() => {
        const timer = timeline.isLoaded && setTimeout(setHighlightedSeq, HIGHLIGHT_MS, null);
        return () => clearTimeout(timer);
    }, [timeline.isLoaded]);

    if (!timeline.isLoaded) return <Awaiting query={timeline} skeleton={<ChatSkeleton />} />;
    if (rows.length === 0)
        return <Prompt icon="message-circle" title={t('chat.noMessagesTitle')} message={t('chat.noMessages')} />;
    return <Rows key={timeline.hasAnchor} {...{ thread, timeline, rows, start, onJumpToLatest, onNearEnd }} />;
}

function Rows({ thread, timeline, rows, start, onJumpToLatest, onNearEnd }) {
    const { t } = useTranslation();
    const list = useRef(null);
    const onViewableItemsChanged = useMarkRead(thread);
    const [startIndex] = useState(() =>
        start.isEnd ? -1 : rows.findIndex(({ message }) => message.seq === start.seq),
    );
    const { isNearEnd, isHeld, listProps } = useEndOfList(list, {
        isWhole: !timeline.hasNewer,
        opensAtEnd: startIndex < 0,
    });
    const heldPlace = useHeldPlace(list, rows);
    const isAtLatest = isNearEnd && !timeline.hasNewer;
    useEffect(() => onNearEnd(isNearEnd), [onNearEnd, isNearEnd]);

    const toLatest = () => (timeline.hasNewer ? onJumpToLatest() : list.current.scrollToEnd({ animated: false }));

    const newest = rows[rows.length - 1].message;
    const shownNewestId = useRef(newest.id);
    const onNewestChanged = useEffectEvent(() => {
        if (newest.id === shownNewestId.current) return;
        shownNewestId.current = newest.id;
        if (!newest.seq) toLatest();
        // A list that loses most of its rows loses its place too, so a new one opens at the end.
        if (isHeld() && isAtLatest && timeline.forgetEarliest()) onJumpToLatest();
    });
    useEffect(() => onNewestChanged(), [newest.id]);

    return (
        <View style={styles.list}>
            <FlashList
                ref={list}
                testID="messages"
                data={rows}
                keyExtractor={keyOf}
                renderItem={renderRow}
                initialScrollIndex={startIndex < 0 ? undefined : Math.max(0, startIndex - 1)}
                maintainVisibleContentPosition={{
                    startRenderingFromBottom: true,
                    // While older history is on screen, a page that arrives must not carry the reader to its end.
                    autoscrollToBottomThreshold: timeline.hasNewer ? undefined : 0.15,
                    animateAutoScrollToBottom: false,
                }}
                onStartReached={timeline.loadOlder}
                onStartReachedThreshold={1}
                onEndReached={timeline.loadNewer}
                onEndReachedThreshold={1}
                {...listProps}
                onScroll={(event) => {
                    listProps.onScroll(event);
                    heldPlace.onScroll(event.nativeEvent.contentOffset.y);
                }}
                onCommitLayoutEffect={() => heldPlace.onLaidOut(isAtLatest)}
                viewabilityConfig={VIEWABILITY}
                onViewableItemsChanged={onViewableItemsChanged}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={keyboardDismissMode}
            />
            {!isAtLatest && <ToLatestButton label={t('chat.toLatest')} count={thread.unreadCount} onPress={toLatest} />}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
});
