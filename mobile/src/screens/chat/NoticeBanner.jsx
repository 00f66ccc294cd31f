import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messagesApi } from '../../api/messages';
import { threadsApi } from '../../api/threads';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { radii, sizes, space, tones } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { useList } from '../../hooks/useQuery';
import { useQueue } from '../../hooks/useQueue';
import { useWrites } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { dotted } from '../../utils/dotted';
import { useConversation } from './messages/ConversationContext';
import { summaryOf } from './summaryOf';

function Banner({ icon, tone, title, text, onPress, children }) {
    return (
        <View style={[styles.banner, { backgroundColor: tone.ground }]}>
            <Tappable onPress={onPress} style={styles.target}>
                <Glyph name={icon} size={16} color={tone.ink} />
                <View style={styles.words}>
                    <AppText variant="label" color={tone.ink} numberOfLines={1}>
                        {title}
                    </AppText>
                    {Boolean(text) && <AppText numberOfLines={2}>{text}</AppText>}
                </View>
            </Tappable>
            {children}
        </View>
    );
}

/** Reading the pins here also keeps them for when there is no connection. */
function PinBanner({ thread: { id, pinnedCount } }) {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const [latest] = useList(threadsApi.pins(id)).items;
    return (
        <Banner
            icon="bookmark"
            tone={tones.grey}
            title={dotted(t('chat.pins', { count: pinnedCount }), latest && summaryOf(latest))}
            onPress={() => navigate('ThreadDetails', { id, segment: 'pins' })}
        />
    );
}

/** Stays above a thread: the oldest notice that waits on me, or else my own that waits on others, or else the pins. */
export function NoticeBanner({ thread }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const { memberIds, jumpTo, show } = useConversation();
    const queue = useQueue();
    const confirming = useWrites((write) => write.kind === 'confirmation' && !write.failure);
    const notices = thread.archived ? [] : thread.notices;
    const waitingOn = ({ notice }) => notice.waitingIds.filter((id) => memberIds.includes(id));
    const forMe = notices.find(
        ({ id, senderId }) => senderId !== memberId && !confirming.some((write) => write.id === id),
    );
    const mine = notices.filter((message) => message.senderId === memberId && waitingOn(message).length > 0).pop();
    const name = useMemberName(forMe?.senderId);

    if (forMe) {
        return (
            <Banner
                icon="alert-circle"
                tone={tones.amber}
                title={t('chat.noticeFrom', { name })}
                text={summaryOf(forMe)}
                onPress={() => jumpTo(forMe.seq)}
            >
                <Button
                    title={t('chat.confirm')}
                    onPress={() => queue(messagesApi.confirm(forMe.id))}
                    style={styles.confirm}
                />
            </Banner>
        );
    }
    if (mine) {
        const title = t('chat.noticeWaits', { count: waitingOn(mine).length });
        return (
            <Banner icon="check-square" tone={tones.blue} title={title} onPress={() => show('confirmations', mine)} />
        );
    }
    return thread.pinnedCount > 0 && <PinBanner thread={thread} />;
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: space.lg,
        marginTop: space.sm,
        borderRadius: radii.control,
    },
    target: {
        flex: 1,
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    words: { flex: 1 },
    confirm: { margin: space.sm, marginLeft: 0 },
});
