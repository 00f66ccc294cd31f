import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { topicsApi } from '../../../api/topics';
import { AppText, Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Pill } from '../../../components/Pill';
import { colors, space, tones } from '../../../constants/theme';
import { useMemberName } from '../../../hooks/useMembers';
import { useOne } from '../../../hooks/useQuery';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { dayName, timeOfDay } from '../../../utils/dates';
import { Bubble } from './Bubble';
import { BURST_GAP, Footnote } from './Footnote';
import { Reactions } from './Reactions';

const AVATAR_SIZE = 36;

function UnreadDivider({ count }) {
    const { t } = useTranslation();
    return (
        <View style={styles.divider}>
            <View style={styles.rule} />
            <AppText variant="label" color={colors.errorText}>
                {t('chat.newMessages', { count })}
            </AppText>
            <View style={styles.rule} />
        </View>
    );
}

export const MessageRow = memo(function MessageRow({
    message,
    startsDay,
    startsGroup,
    endsGroup,
    unreadCount,
    isHighlighted,
}) {
    const isMine = message.senderId === useWorkspace().memberId;
    const name = useMemberName(message.senderId);
    const { topicId } = message;
    const isForOthers = !useOne(topicId && topicsApi.one(topicId)).record && Boolean(topicId);
    const side = isMine ? styles.mine : styles.theirs;
    return (
        <View testID="message" style={[styles.row, endsGroup && styles.groupEnd, startsDay && styles.newDay]}>
            {startsDay && <Pill label={dayName(message.sentAt)} tone={tones.grey} style={styles.day} />}
            {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
            <View style={[styles.body, isHighlighted && styles.highlighted, isForOthers && styles.hidden]}>
                {!isMine && startsGroup && (
                    <View style={[side, styles.byline]}>
                        <Caption numberOfLines={1} style={styles.name}>
                            {name}
                        </Caption>
                        <Caption style={styles.time}>{` · ${timeOfDay(message.sentAt)}`}</Caption>
                    </View>
                )}
                <View style={side}>
                    {!isMine && endsGroup && <Avatar name={name} size={AVATAR_SIZE} style={styles.avatar} />}
                    <Bubble message={message} isMine={isMine} />
                </View>
                <View style={[side, styles.below, isMine && styles.belowMine]}>
                    {message.reactions?.length > 0 && <Reactions message={message} isMine={isMine} />}
                    <Footnote message={message} isMine={isMine} endsGroup={endsGroup} />
                </View>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    // The list cannot measure a row of no height.
    row: { minHeight: 1, gap: space.sm },
    groupEnd: { paddingBottom: BURST_GAP },
    newDay: { paddingTop: space.sm },
    byline: { flexDirection: 'row' },
    name: { flexShrink: 1 },
    time: { flexShrink: 0 },
    below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    belowMine: { justifyContent: 'flex-end' },
    day: { alignSelf: 'center' },
    divider: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
    rule: { flex: 1, height: 1, backgroundColor: colors.errorText },
    body: { paddingHorizontal: space.lg, paddingTop: space.xxs, gap: space.xxs },
    highlighted: { backgroundColor: tones.internal.ground },
    hidden: { display: 'none' },
    mine: { alignItems: 'flex-end' },
    theirs: { alignItems: 'flex-start', paddingLeft: AVATAR_SIZE + space.sm },
    avatar: { position: 'absolute', left: 0, bottom: 0 },
});
