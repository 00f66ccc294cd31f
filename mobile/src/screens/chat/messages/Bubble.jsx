import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Attachments } from '../../../components/attachments/Attachments';
import { Quote } from '../../../components/Quote';
import { RichText } from '../../../components/RichText';
import { RoundButton } from '../../../components/RoundButton';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { feelTap } from '../../../device/haptics';
import { canHover } from '../../../device/inputs';
import { useMemberName } from '../../../hooks/useMembers';
import { TopicChatCard } from '../../topics/TopicChatCard';
import { useConversation } from './ConversationContext';
import { MeetingCard } from './MeetingCard';

function Provenance({ message, color }) {
    const { t } = useTranslation();
    const name = useMemberName(message.forwardedFromId);
    return (
        <AppText variant="label" color={color}>
            {message.forwardedFromId ? t('chat.forwardedFrom', { name }) : t('chat.notice')}
        </AppText>
    );
}

function Content({ message, isMine, onLongPress }) {
    const { t } = useTranslation();
    const { jumpTo } = useConversation();
    const { text, quote, attachments, meetingUrl, deletedAt, seq } = message;
    if (deletedAt) return <Caption style={[styles.bubble, styles.deleted]}>{t('chat.deleted')}</Caption>;
    if (message.topicId) return <TopicChatCard topicId={message.topicId} />;
    if (meetingUrl) return <MeetingCard url={meetingUrl} text={text} />;

    const ink = isMine ? colors.onDark : colors.text;
    return (
        <View style={[styles.bubble, isMine ? styles.mine : styles.theirs, !seq && styles.unsent]}>
            {Boolean(message.forwardedFromId || message.notice || message.isNotice) && (
                <Provenance message={message} color={isMine ? ink : colors.primary} />
            )}
            {quote && <Quote quote={quote} color={ink} onPress={() => jumpTo(quote.seq)} onLongPress={onLongPress} />}
            {attachments?.length > 0 && (
                <View style={styles.attachments}>
                    <Attachments attachments={attachments} onLongPress={onLongPress} />
                </View>
            )}
            {Boolean(text) && <RichText text={text} color={ink} />}
        </View>
    );
}

/** A long press opens the message's menu. With a mouse or a keyboard, so does a button beside it. */
export function Bubble({ message, isMine }) {
    const { t } = useTranslation();
    const { show } = useConversation();
    const [isPointedAt, setIsPointedAt] = useState(false);
    const [point, leave] = [() => setIsPointedAt(true), () => setIsPointedAt(false)];

    function openMenu() {
        if (message.deletedAt) return;
        feelTap();
        show('menu', message);
    }

    return (
        <View onPointerEnter={point} onPointerLeave={leave} style={[styles.line, isMine && styles.reversed]}>
            <Pressable
                testID="bubble"
                accessible={!message.attachments?.length && !message.meetingUrl && !message.topicId}
                accessibilityActions={[{ name: 'longpress', label: t('chat.messageMenu') }]}
                onAccessibilityAction={openMenu}
                tabIndex={-1}
                delayLongPress={350}
                onLongPress={openMenu}
                style={styles.holder}
            >
                <Content message={message} isMine={isMine} onLongPress={openMenu} />
            </Pressable>
            <View style={styles.aside}>
                {canHover && !message.deletedAt && (
                    <RoundButton
                        look="quiet"
                        icon="more-horizontal"
                        label={t('chat.messageMenu')}
                        onFocus={point}
                        onBlur={leave}
                        onPress={openMenu}
                        style={[styles.more, !isPointedAt && styles.unseen]}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
    reversed: { flexDirection: 'row-reverse' },
    holder: { flexShrink: 1, maxWidth: sizes.sheet, cursor: 'auto' },
    aside: { width: sizes.touch },
    more: { marginVertical: -space.sm },
    unseen: { opacity: 0 },
    bubble: {
        gap: space.xs,
        paddingHorizontal: space.md + space.xxs,
        paddingVertical: space.sm,
        borderRadius: radii.bubble,
    },
    mine: { backgroundColor: colors.primary, borderBottomRightRadius: radii.tail },
    unsent: { backgroundColor: colors.primaryFaded },
    theirs: {
        backgroundColor: colors.card,
        borderWidth: 1,
        borderColor: colors.line,
        borderBottomLeftRadius: radii.tail,
    },
    deleted: { borderWidth: 1, borderColor: colors.line, fontStyle: 'italic' },
    attachments: { marginHorizontal: -space.sm, marginVertical: -space.xxs },
});
