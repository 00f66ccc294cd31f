import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSharedTopic } from '@tcb/domain/topics';
import { receiptsApi } from '../../api/topics';
import { AppText, Caption } from '../../components/AppText';
import { Attachments } from '../../components/attachments/Attachments';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { GuestBadge } from '../../components/GuestBadge';
import { Pill } from '../../components/Pill';
import { RichText } from '../../components/RichText';
import { SharedBanner } from '../../components/SharedBanner';
import { colors, sizes, space, tones } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { useAnswer } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecords';
import { DuePill } from './DuePill';
import { ReadByButton } from './ReadByButton';
import { postedAt } from './wording';

function Post({ topic, openSheet }) {
    const { t } = useTranslation();
    const authorName = useMemberName(topic.authorId);
    const isByGuest = useRecord('member', topic.authorId)?.isGuest;
    const ownerName = useMemberName(topic.ownerId);
    const receipts = useAnswer(receiptsApi.list('topic', topic.id)).answer;
    return (
        <Card testID="opening-post">
            <View style={styles.byline}>
                <Avatar name={authorName} size={36} tone={isByGuest ? tones.violet : undefined} />
                <View style={styles.who}>
                    <View style={styles.line}>
                        <AppText variant="item">{authorName}</AppText>
                        <GuestBadge memberId={topic.authorId} />
                    </View>
                    <Caption>{postedAt(topic)}</Caption>
                </View>
            </View>
            <AppText variant="subheading" selectable>
                {topic.title}
            </AppText>
            {Boolean(topic.body) && <RichText text={topic.body} />}
            <Attachments isWide attachments={topic.attachments} />
            {Boolean(topic.isPinned || ownerName || topic.dueDate) && (
                <View style={styles.line}>
                    {topic.isPinned && <Pill icon="bookmark" label={t('topics.pinned')} />}
                    {Boolean(ownerName) && (
                        <Pill icon="user" tone={tones.grey} label={t('topics.ownedBy', { name: ownerName })} />
                    )}
                    <DuePill topic={topic} />
                </View>
            )}
            <View style={[styles.line, styles.receipts]}>
                {receipts && (
                    <ReadByButton
                        hasIcon
                        counts={receipts}
                        onPress={() => openSheet({ name: 'receipts', type: 'topic', post: topic })}
                    />
                )}
            </View>
        </Card>
    );
}

export function OpeningPost({ topic, openSheet }) {
    const { t } = useTranslation();
    if (topic.deletedAt) {
        return (
            <Card>
                <AppText color={colors.muted}>{t('topics.deletedNote')}</AppText>
            </Card>
        );
    }
    return (
        <View style={styles.stack}>
            {isSharedTopic(topic) && <SharedBanner spaceId={topic.containerId} />}
            <Post topic={topic} openSheet={openSheet} />
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    byline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    who: { flex: 1 },
    // Holds its line while the count loads, so that nothing below it jumps.
    receipts: { minHeight: sizes.touch - 2 * space.md },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
