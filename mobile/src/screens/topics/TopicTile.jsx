import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { besidePill } from '../../components/status/besidePill';
import { StatusPill } from '../../components/status/StatusPill';
import { Tappable } from '../../components/Tappable';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { usePerson } from '../../hooks/usePerson';
import { useContainer } from '../../hooks/useTopics';
import { briefTime } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { answersTo } from './conversationRows';
import { DuePill } from './DuePill';
import { headingOf } from './wording';

export const TopicTile = memo(function TopicTile({ topic, showsContainer }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const container = useContainer(topic);
    const authorName = useMemberName(topic.authorId);
    const owner = usePerson(topic.ownerId, container);
    const { isUnread, isPinned, deletedAt } = topic;
    const answers = answersTo(topic);
    const place = showsContainer && container?.name;
    const detail = dotted(owner.name ? t('topics.ownedBy', owner) : authorName, briefTime(topic.activeAt));
    const answered = answers > 0 && t('topics.comments', { count: answers });
    const marks = [isUnread && t('topics.unread'), isPinned && t('topics.pinned')];
    const label = [headingOf(topic), ...marks, place, detail, answered];
    return (
        <Card testID="topic" style={[styles.card, besidePill.row]}>
            <Tappable
                label={label.filter(Boolean).join(', ')}
                onPress={() => openScreen('Topic', { id: topic.id })}
                style={[besidePill.words, styles.words]}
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
            <StatusPill type="topic" item={topic} readOnly={container?.archived} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { paddingVertical: space.sm, paddingRight: space.md, rowGap: 0 },
    words: { minHeight: sizes.touch, paddingVertical: space.xs, gap: space.xxs },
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
});
