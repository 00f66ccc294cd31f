import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MUTE } from '@tcb/domain/chat';
import { Caption } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Row';
import { colors, space, tones } from '../../constants/theme';
import { useOpenBeside, useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useThreadName } from '../../hooks/useThreads';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';
import { lastActivityOf } from '../../store/workspace/timelines';
import { briefTime } from '../../utils/dates';
import { summaryOf } from './summaryOf';
import { ThreadEmblem } from './ThreadEmblem';

function usePreview({ id, type, lastMessage }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const draft = useWorkspaceState((state) => state.drafts[id]?.slice(0, 100));
    const unsent = useWorkspaceState((state) =>
        state.writes.filter(({ kind, body }) => kind === 'message' && body.threadId === id).pop(),
    );
    const asEdited = useRecord('message', unsent?.id);
    const senderName = useMemberName(lastMessage?.senderId);
    if (draft) return t('chat.draftPreview', { text: draft });
    if (asEdited)
        return t(unsent.failure ? 'chat.failedPreview' : 'chat.pendingPreview', { text: summaryOf(asEdited) });
    if (!lastMessage) return t('chat.noMessagesTitle');
    const text = summaryOf(lastMessage);
    if (lastMessage.senderId === memberId) return t('chat.myPreview', { text });
    return type === 'direct' ? text : `${senderName.split(' ')[0]}: ${text}`;
}

export const ThreadRow = memo(function ThreadRow({ thread, onMenu }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const name = useThreadName(thread);
    const preview = usePreview(thread);
    const { id, type, unreadCount, mentionCount, isPinned, archived } = thread;
    const isMuted = thread.mute !== MUTE.off;
    const spoken = [
        name,
        unreadCount > 0 && t('chat.unread', { count: unreadCount }),
        mentionCount > 0 && t('chat.mentions', { count: mentionCount }),
        isPinned && t('chat.pinned'),
        isMuted && t('chat.muted'),
        preview,
    ];
    const marks = [isPinned && 'bookmark', isMuted && 'bell-off', archived && 'archive'].filter(Boolean);
    return (
        <Row
            label={spoken.filter(Boolean).join(', ')}
            start={<ThreadEmblem type={type} name={name} />}
            title={name}
            detail={preview}
            isStrong={unreadCount > 0}
            isSelected={useOpenBeside()?.id === id}
            onPress={() => openScreen('Thread', { id })}
            onLongPress={onMenu && (() => onMenu(thread))}
            end={
                <View style={styles.end}>
                    <Caption color={tones.grey.ink}>{briefTime(lastActivityOf(thread))}</Caption>
                    <View style={styles.marks}>
                        {marks.map((icon) => (
                            <Glyph key={icon} name={icon} size={14} color={colors.muted} />
                        ))}
                        <CountBadge count={mentionCount} prefix="@" color={colors.primary} />
                        <CountBadge count={unreadCount} color={isMuted ? colors.muted : undefined} />
                    </View>
                </View>
            }
        />
    );
});

const styles = StyleSheet.create({
    end: { alignItems: 'flex-end', gap: space.xxs },
    marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
