import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { StatusPill } from '../../components/status/StatusPill';
import { Tappable } from '../../components/Tappable';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { useContainer } from '../../hooks/useTopics';
import { briefTime } from '../../utils/dates';
import { answersTo } from './conversationRows';
import { DuePill } from './DuePill';
import { dotted, headingOf } from './wording';

export function TopicTile({ topic, showsContainer }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const container = useContainer(topic);
    const authorName = useMemberName(topic.authorId);
    const ownerName = useMemberName(topic.ownerId);
    const { isUnread, isPinned, deletedAt } = topic;
    const answers = answersTo(topic);
    const place = showsContainer && container?.name;
    const detail = dotted(ownerName ? t('topics.ownedBy', { name: ownerName }) : authorName, briefTime(topic.activeAt));
    const answered = answers > 0 && t('topics.comments', { count: answers });
    const marks = [isUnread && t('topics.unread'), isPinned && t('topics.pinned')];
    const label = [headingOf(topic), ...marks, place, detail, answered];
    return (
        <Card testID="topic" style={styles.card}>
            <Tappable
                label={label.filter(Boolean).join(', ')}
                onPress={() => openScreen('Topic', { id: topic.id })}
                style={styles.words}
            >
                {Boolean(place) && <Caption numberOfLines={1}>{place}</Caption>}
                <View style={styles.heading}>
                    {isUnread && <View style={styles.dot} />}
                    {isPinned && <Glyph name="bookmark" size={14} style={styles.pin} />}
                    <AppText
                        variant={isUnread ? 'strong' : 'item'}
                        color={deletedAt ? colors.muted : colors.text}
                        numberOfLines={2}
                        style={styles.title}
                    >
                        {headingOf(topic)}
                    </AppText>
                </View>
                <Caption numberOfLines={1}>{detail}</Caption>
                {Boolean(topic.dueDate || answered) && (
                    <View style={styles.foot}>
                        <DuePill topic={topic} />
                        {answered && (
                            <View style={styles.answers}>
                                <Glyph name="message-square" size={12} color={colors.muted} />
                                <Caption>{answers}</Caption>
                            </View>
                        )}
                    </View>
                )}
            </Tappable>
            {Boolean(topic.statusId) && (
                <View style={styles.status}>
                    <StatusPill type="topic" item={topic} readOnly={container?.archived} />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.md, gap: 0 },
    words: { flex: 1, minHeight: sizes.touch, padding: space.md, paddingLeft: space.lg, gap: space.xxs },
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
    title: { flexShrink: 1 },
    dot: {
        width: space.sm,
        height: space.sm,
        marginTop: space.xs + space.xxs,
        marginRight: space.xxs,
        borderRadius: radii.round,
        backgroundColor: colors.primary,
    },
    pin: { marginTop: space.xs },
    foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, marginTop: space.xxs },
    answers: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    status: { maxWidth: '50%' },
});
