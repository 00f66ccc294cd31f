import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSharedTopic, mayEditTopic, mayPlanTopic } from '@tcb/domain/topics';
import { receiptsApi } from '../../api/topics';
import { AppText, Caption } from '../../components/AppText';
import { Attachments } from '../../components/attachments/Attachments';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { GuestBadge } from '../../components/GuestBadge';
import { RichText } from '../../components/RichText';
import { SharedBanner } from '../../components/SharedBanner';
import { colors, sizes, space, tones } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { useAnswer } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { EditNotices } from '../edits/EditNotices';
import { PendingEdit } from '../edits/PendingEdit';
import { ReadByButton } from './ReadByButton';
import { ReceiptsSheet } from './ReceiptsSheet';
import { TopicFacts } from './TopicFacts';
import { postedAt } from './wording';

function Post({ topic, container, show }) {
    const authorName = useMemberName(topic.authorId);
    const isByGuest = useRecord('member', topic.authorId)?.isGuest;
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
            <TopicFacts topic={topic} container={container} show={show} />
            <PendingEdit id={topic.id} />
            <View style={[styles.line, styles.receipts]}>
                {receipts && (
                    <ReadByButton
                        hasIcon
                        counts={receipts}
                        onPress={() => show(ReceiptsSheet, { type: 'topic', post: topic })}
                    />
                )}
            </View>
        </Card>
    );
}

export function OpeningPost({ topic, container, show }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    if (topic.deletedAt) {
        return (
            <Card>
                <AppText color={colors.muted}>{t('topics.deletedNote')}</AppText>
            </Card>
        );
    }
    const canEdit = !container?.archived && (mayEditTopic(viewer, topic) || mayPlanTopic(viewer, topic));
    return (
        <View style={styles.stack}>
            <EditNotices item={topic} canEdit={canEdit} />
            {isSharedTopic(topic) && <SharedBanner spaceId={topic.containerId} />}
            <Post topic={topic} container={container} show={show} />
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
