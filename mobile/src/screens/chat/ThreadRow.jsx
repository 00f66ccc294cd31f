import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Row } from '../../components/Row';
import { space, tones } from '../../constants/theme';
import { useOpenBeside, useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { useThreadName } from '../../hooks/useThreads';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';
import { lastActivityOf } from '../../store/workspace/timelines';
import { briefTime } from '../../utils/dates';

const EMBLEMS = { project: { icon: 'briefcase' }, group: { icon: 'users', tone: tones.amber } };

function usePreview({ id, type, lastMessage }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const draft = useWorkspaceState((state) => state.drafts[id]);
    const senderName = useMemberName(lastMessage?.senderId);
    if (draft) return t('chat.draftPreview', { text: draft });
    if (!lastMessage) return t('chat.noMessagesTitle');
    if (lastMessage.senderId === memberId) return t('chat.myPreview', lastMessage);
    return type === 'direct' ? lastMessage.text : `${senderName.split(' ')[0]}: ${lastMessage.text}`;
}

export const ThreadRow = memo(function ThreadRow({ thread }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const name = useThreadName(thread);
    const preview = usePreview(thread);
    const { id, type, unreadCount } = thread;
    return (
        <Row
            label={[name, unreadCount > 0 && t('chat.unread', { count: unreadCount }), preview]
                .filter(Boolean)
                .join(', ')}
            start={<Avatar name={name} {...EMBLEMS[type]} />}
            title={name}
            detail={preview}
            isStrong={unreadCount > 0}
            isSelected={useOpenBeside()?.id === id}
            onPress={() => openScreen('Thread', { id })}
            end={
                <View style={styles.end}>
                    <Caption color={tones.grey.ink}>{briefTime(lastActivityOf(thread))}</Caption>
                    <CountBadge count={unreadCount} />
                </View>
            }
        />
    );
});

const styles = StyleSheet.create({
    end: { alignItems: 'flex-end', gap: space.xxs },
});
