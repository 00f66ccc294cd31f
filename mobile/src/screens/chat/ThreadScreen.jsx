import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Page } from '../../components/Page';
import { ReadOnlyNote } from '../../components/ReadOnlyNote';
import { RoundButton } from '../../components/RoundButton';
import { KeyboardAvoidingView } from '../../device/keyboard';
import { useActiveMembers } from '../../hooks/useMembers';
import { useQuietFor } from '../../hooks/useQuietFor';
import { useReadPositions } from '../../hooks/useReadPositions';
import { useThreadName } from '../../hooks/useThreads';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';
import { ConversationContext } from './messages/ConversationContext';
import { MessageList } from './messages/MessageList';
import { NoticeBanner } from './NoticeBanner';
import { ConversationSheet } from './sheets/ConversationSheet';
import { ThreadComposer } from './ThreadComposer';
import { useClosedBecause } from './useClosedBecause';
import { useStartMeeting } from './useMeeting';
import { useReadingPlace } from './useReadingPlace';
import { useSubtitle } from './useSubtitle';
import { withThread } from './withThread';

/** Reading or a new message replaces the thread's record, and with it this list, though nobody came or went. */
function useSteadyIds(ids) {
    const joined = ids.join();
    return useMemo(() => (joined ? joined.split(',') : []), [joined]);
}

export const ThreadScreen = withThread(function Conversation({ thread, route }) {
    const { t } = useTranslation();
    const { drafts } = useWorkspace();
    const members = useActiveMembers(useSteadyIds(thread.memberIds));
    const readPositions = useReadPositions(thread.id);
    const { start, unread, jumpTo, jumpToLatest, onNearEnd } = useReadingPlace(thread, route.params);
    const [sheet, setSheet] = useState(null);
    const replyKey = `${thread.id}|reply`;
    const replyToId = useWorkspaceState((state) => state.drafts[replyKey]);
    const setReplyToId = (id) => id !== replyToId && drafts.set(replyKey, id);
    const show = useCallback((name, message) => setSheet({ name, message }), []);
    const meeting = useStartMeeting(thread.id, () => show('meeting'));
    useQuietFor(`thread:${thread.id}`);

    const isDirect = thread.type === 'direct';
    const closedBecause = useClosedBecause()(thread);
    const isClosed = Boolean(closedBecause);
    const conversation = useMemo(
        () => ({ memberIds: members.map(({ id }) => id), isDirect, isClosed, readPositions, jumpTo, show }),
        [members, isDirect, isClosed, readPositions, jumpTo, show],
    );
    const actions = (
        <>
            {!isClosed && (
                <RoundButton
                    icon="video"
                    label={t('chat.startMeeting')}
                    disabled={meeting.isBusy}
                    onPress={meeting.onPress}
                />
            )}
            <RoundButton icon="more-vertical" label={t('chat.threadMenu')} onPress={() => show('threadMenu')} />
        </>
    );
    return (
        <ConversationContext value={conversation}>
            <KeyboardAvoidingView style={styles.screen}>
                <Page title={useThreadName(thread)} subtitle={useSubtitle(thread, members.length)} actions={actions}>
                    <NoticeBanner thread={thread} />
                    <MessageList
                        key={start.key}
                        thread={thread}
                        start={start}
                        unread={unread}
                        onJumpToLatest={jumpToLatest}
                        onNearEnd={onNearEnd}
                    />
                    {isClosed ? (
                        <ReadOnlyNote text={closedBecause} />
                    ) : (
                        <ThreadComposer
                            threadId={thread.id}
                            people={members}
                            isCovered={Boolean(sheet)}
                            replyToId={replyToId}
                            onReplyDone={() => setReplyToId(undefined)}
                        />
                    )}
                </Page>
            </KeyboardAvoidingView>
            {sheet && (
                <ConversationSheet
                    {...sheet}
                    {...{ thread, show }}
                    people={members}
                    onReply={({ id }) => setReplyToId(id)}
                    onClose={() => setSheet(null)}
                />
            )}
        </ConversationContext>
    );
});

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
