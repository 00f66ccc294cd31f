import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { topicsApi } from '../../api/topics';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { besidePill } from '../../components/status/besidePill';
import { StatusPill } from '../../components/status/StatusPill';
import { Tappable } from '../../components/Tappable';
import { colors, sizes, space } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { useOne } from '../../hooks/useQuery';
import { useContainer } from '../../hooks/useTopics';
import { headingOf } from './wording';

function Summary({ topic }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const container = useContainer(topic);
    const ownerName = useMemberName(topic.ownerId);
    return (
        <Card testID="topic-card" style={[styles.card, besidePill.row]}>
            <Tappable
                label={headingOf(topic)}
                onPress={() => openScreen('Topic', { id: topic.id })}
                style={besidePill.words}
            >
                <View style={styles.kind}>
                    <Glyph name="message-square" size={12} color={colors.muted} />
                    <Caption>{t('topics.numbered', { number: topic.number })}</Caption>
                </View>
                <AppText variant="item" numberOfLines={2}>
                    {topic.deletedAt ? t('topics.deleted') : topic.title}
                </AppText>
                <Caption numberOfLines={1}>
                    {ownerName ? t('topics.ownedBy', { name: ownerName }) : container?.name}
                </Caption>
            </Tappable>
            <StatusPill type="topic" item={topic} readOnly={container?.archived} />
        </Card>
    );
}

/** Stands in a thread for the topic that a message became. Whoever may not see the topic sees nothing. */
export function TopicChatCard({ topicId }) {
    const topic = useOne(topicsApi.one(topicId)).record;
    return topic && <Summary topic={topic} />;
}

const styles = StyleSheet.create({
    card: { width: sizes.narrowListPane, maxWidth: '100%', paddingVertical: space.md, rowGap: 0 },
    kind: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
