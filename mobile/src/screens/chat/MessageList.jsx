import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { threadsApi } from '../../api/threads';
import { Awaiting } from '../../components/Awaiting';
import { Prompt } from '../../components/Prompt';
import { space } from '../../constants/theme';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useTimeline } from '../../hooks/useTimeline';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showError } from '../../utils/feedback';
import { MessageRow } from './MessageRow';
import { toMessageRows } from './messageRows';

const STAY_AT_THE_END = {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: 0.2,
    animateAutoScrollToBottom: false,
};

const keyOf = (row) => row.message.id;
const renderRow = ({ item }) => <MessageRow {...item} />;

export function MessageList({ thread }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const timeline = useTimeline(thread);
    const list = useRef(null);
    const rows = useMemo(() => toMessageRows(timeline.messages), [timeline.messages]);

    const seqToMark = useIsInFront() && timeline.newestSeq > thread.readSeq && timeline.newestSeq;
    useEffect(() => {
        if (seqToMark) outbox.add(threadsApi.markRead(thread.id, seqToMark)).catch(showError);
    }, [outbox, thread.id, seqToMark]);

    const lastUnsent = timeline.messages[timeline.messages.length - 1]?.unsent?.key;
    useEffect(() => {
        if (lastUnsent) list.current?.scrollToEnd({ animated: false });
    }, [lastUnsent]);

    if (!timeline.isLoaded) return <Awaiting query={timeline} />;
    if (rows.length === 0)
        return <Prompt icon="message-circle" title={t('chat.noMessagesTitle')} message={t('chat.noMessages')} />;
    return (
        <FlashList
            ref={list}
            data={rows}
            keyExtractor={keyOf}
            renderItem={renderRow}
            maintainVisibleContentPosition={STAY_AT_THE_END}
            onStartReached={timeline.loadOlder}
            onStartReachedThreshold={1}
            onEndReached={timeline.loadNewer}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
