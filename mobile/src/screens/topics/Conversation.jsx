import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StaleBanner } from '../../components/OfflineBanner';
import { StatusEntry } from '../../components/status/StatusEntry';
import { StatusPanel } from '../../components/status/StatusPanel';
import { ToLatestButton } from '../../components/ToLatestButton';
import { sizes, space } from '../../constants/theme';
import { keyboardDismissMode } from '../../device/inputs';
import { useAction } from '../../hooks/useAction';
import { isUnposted, useComments } from '../../hooks/useComments';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { useStatusHistory } from '../../hooks/useStatus';
import { CommentCard } from './CommentCard';
import { toConversationRows } from './conversationRows';
import { EarlierComments } from './EarlierComments';
import { OpeningPost } from './OpeningPost';

const STATUS_PLACE = 1;
/** With more rows than this still below, the end is too far to scroll to. */
const FAR = 5;

const keyOf = (row) => row.key;
const kindOf = (row) => row.kind;

/** `commentId` is the comment that a link pointed at. `onPastStatus` hears whether the status panel has scrolled away. */
export function Conversation({ topic, container, commentId, isCovered, show, onPastStatus }) {
    const { t } = useTranslation();
    const comments = useComments(topic.id, commentId);
    const history = useStatusHistory('topic', topic.id).items;
    const { items, since, hasMore, isLoaded } = comments;
    const rows = useMemo(
        () => toConversationRows(topic, { items, since, hasMore, isLoaded }, history),
        [topic, items, since, hasMore, isLoaded, history],
    );
    const { callbackPairs, placesInView } = useReadReceipts(topic.id, rows, isCovered);
    const refresh = useAction(comments.reload);
    const list = useRef(null);
    const [isLaidOut, setIsLaidOut] = useState(false);

    const scrollTo = (index) => list.current?.scrollToIndex({ index, animated: false });
    const placeOf = (id) => rows.findIndex((row) => row.key === id);
    const reveal = useEffectEvent((id) => scrollTo(placeOf(id)));

    const linkedId = isLaidOut && placeOf(commentId) >= 0 && commentId;
    useEffect(() => {
        if (linkedId) reveal(linkedId);
    }, [linkedId]);

    const newest = items[items.length - 1];
    const justWrittenId = newest && isUnposted(newest) && newest.id;
    useEffect(() => {
        if (justWrittenId) reveal(justWrittenId);
    }, [justWrittenId]);

    const isPastStatus = placesInView.length > 0 && Math.min(...placesInView) > STATUS_PLACE;
    useEffect(() => onPastStatus(isPastStatus), [onPastStatus, isPastStatus]);

    // Someone who is at the end of a conversation stays there as it goes on.
    const lastPlace = rows.length - 1;
    const follow = useEffectEvent(
        (key) => isPastStatus && placesInView.includes(lastPlace - 1) && scrollTo(placeOf(key)),
    );
    const lastKey = rows[lastPlace].key;
    useEffect(() => {
        follow(lastKey);
    }, [lastKey]);
    const isFarFromEnd = placesInView.length > 0 && lastPlace - Math.max(...placesInView) > FAR;

    // What is new starts after the last comment that I have read.
    const lastRead = rows.reduce((last, row, place) => (row.kind === 'comment' && !row.receiptId ? place : last), 0);
    const foot = placesInView.length > 0 ? Math.max(lastRead, ...placesInView) : Infinity;
    const newBelow = topic.isUnread
        ? rows.filter((row, place) => place > foot && row.kind === 'comment' && row.receiptId)
        : [];

    function contentOf({ kind, item }) {
        if (kind === 'post') return <OpeningPost topic={topic} container={container} show={show} />;
        if (kind === 'status') return <StatusPanel type="topic" item={topic} readOnly={container?.archived} />;
        if (kind === 'earlier') return <EarlierComments comments={comments} />;
        if (kind === 'change') return <StatusEntry entry={item} />;
        return <CommentCard comment={item} isLinked={item.id === commentId} show={show} />;
    }

    return (
        <View style={styles.column}>
            {isLoaded && comments.error && <StaleBanner query={comments} />}
            <FlashList
                ref={list}
                data={rows}
                keyExtractor={keyOf}
                getItemType={kindOf}
                renderItem={({ item }) => <View style={styles.row}>{contentOf(item)}</View>}
                viewabilityConfigCallbackPairs={callbackPairs}
                onLoad={() => setIsLaidOut(true)}
                onRefresh={refresh.onPress}
                refreshing={refresh.isBusy}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={keyboardDismissMode}
                contentContainerStyle={styles.content}
            />
            {newBelow.length > 0 ? (
                <ToLatestButton
                    label={t('topics.newBelow', { count: newBelow.length })}
                    count={newBelow.length}
                    onPress={() => scrollTo(placeOf(newBelow[0].key))}
                />
            ) : (
                isFarFromEnd && <ToLatestButton label={t('topics.toLatest')} onPress={() => scrollTo(lastPlace)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
    content: { paddingTop: space.lg, paddingBottom: space.xs },
    row: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
