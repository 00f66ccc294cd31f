import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Attachments } from '../../components/attachments/Attachments';
import { Card } from '../../components/Card';
import { GuestBadge } from '../../components/GuestBadge';
import { InternalCard } from '../../components/InternalCard';
import { RichText } from '../../components/RichText';
import { RoundButton } from '../../components/RoundButton';
import { UnsentState } from '../../components/UnsentState';
import { colors, space } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { CommentMenu } from './CommentMenu';
import { ReadByButton } from './ReadByButton';
import { ReceiptsSheet } from './ReceiptsSheet';
import { postedAt } from './wording';

export const CommentCard = memo(function CommentCard({ comment, isLinked, show }) {
    const { t } = useTranslation();
    const name = useMemberName(comment.authorId);
    const { internal, unsent } = comment;
    const Frame = internal ? InternalCard : Card;
    return (
        <Frame
            testID="comment"
            {...(internal && { label: t('topics.internalWarning') })}
            style={[styles.card, isLinked && styles.linked]}
        >
            <View style={styles.head}>
                <View style={styles.byline}>
                    <AppText variant="label">{name}</AppText>
                    <GuestBadge memberId={comment.authorId} />
                    {!unsent && (
                        <View style={styles.facts}>
                            <Caption>{`${postedAt(comment)} ·`}</Caption>
                            <ReadByButton
                                counts={comment}
                                onPress={() => show(ReceiptsSheet, { type: 'comment', post: comment })}
                            />
                        </View>
                    )}
                </View>
                {!unsent?.failure && (
                    <RoundButton
                        look="quiet"
                        icon="more-horizontal"
                        label={t('topics.commentMenu', { name })}
                        onPress={() => show(CommentMenu, { post: comment })}
                        style={styles.more}
                    />
                )}
            </View>
            {Boolean(comment.body) && <RichText text={comment.body} />}
            <Attachments isWide attachments={comment.attachments} />
            {unsent && <UnsentState write={unsent} />}
        </Frame>
    );
});

const styles = StyleSheet.create({
    card: { paddingVertical: space.md, gap: space.xs },
    linked: { boxShadow: `0 0 0 2px ${colors.accent}` },
    // Above the text, which would otherwise cover the lower part of its buttons.
    head: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-start' },
    byline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    facts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
    more: { marginVertical: -space.md, marginRight: -space.md },
});
