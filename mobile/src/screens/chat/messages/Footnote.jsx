import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Caption } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { UnsentState } from '../../../components/UnsentState';
import { colors, sizes, space } from '../../../constants/theme';
import { readersOf } from '../../../hooks/useReadPositions';
import { useWorkspaceState } from '../../../hooks/useWorkspace';
import { dayAndTime, isSameDay, timeOfDay } from '../../../utils/dates';
import { useConversation } from './ConversationContext';

/** The room under a sender's burst of messages. The delivery line's target reaches into it. */
export const BURST_GAP = space.sm + space.xxs;

function Delivery({ message }) {
    const { t } = useTranslation();
    const { readPositions, memberIds, isDirect, show } = useConversation();
    const count = useStore(readPositions, (positions) => readersOf(positions, message, memberIds).length);
    const state = count === 0 ? t('common.sent') : t(isDirect ? 'chat.read' : 'chat.readBy', { count });
    return (
        <Tappable onPress={() => show('readers', message)} style={styles.delivery}>
            <Caption>{`${timeOfDay(message.sentAt)} · ${state}`}</Caption>
        </Tappable>
    );
}

/** The small print under a bubble: edited, pinned, late, and for my own how far it has got. */
export function Footnote({ message, isMine, endsGroup }) {
    const { t } = useTranslation();
    const { unsent, writtenAt, sentAt, editedAt, pinnedAt, deletedAt } = message;
    // Online, an edit or a reaction is acknowledged before anyone could read "pending".
    const isWaiting = useWorkspaceState((state) =>
        Boolean(unsent && (unsent.creates || unsent.failure || state.connection !== 'online')),
    );
    const marks = deletedAt ? [] : [editedAt && t('chat.edited'), pinnedAt && t('chat.pinned')].filter(Boolean);
    const written = writtenAt && (isSameDay(writtenAt, sentAt) ? timeOfDay : dayAndTime)(writtenAt);
    return (
        <>
            {marks.length > 0 && <Caption>{marks.join(' · ')}</Caption>}
            {written && !deletedAt && (
                <Caption color={colors.warningText}>
                    {t('chat.late', { written, delivered: timeOfDay(sentAt) })}
                </Caption>
            )}
            {isWaiting ? (
                <UnsentState write={unsent} />
            ) : (
                isMine && endsGroup && !deletedAt && <Delivery message={message} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    delivery: { minHeight: sizes.touch, marginVertical: -BURST_GAP, justifyContent: 'center' },
});
