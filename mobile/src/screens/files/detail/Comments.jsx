import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { can } from '@tcb/domain/access';
import { fileCommentsApi } from '../../../api/files';
import { AppText, Caption } from '../../../components/AppText';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GuestBadge } from '../../../components/GuestBadge';
import { MenuSheet } from '../../../components/MenuSheet';
import { RichText } from '../../../components/RichText';
import { RoundButton } from '../../../components/RoundButton';
import { Section } from '../../../components/Section';
import { UnsentState } from '../../../components/UnsentState';
import { space } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useSeenGroup } from '../../../hooks/useInbox';
import { useMemberName } from '../../../hooks/useMembers';
import { useList } from '../../../hooks/useQuery';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { briefTime } from '../../../utils/dates';
import { dotted } from '../../../utils/dotted';
import { CommentSheet } from '../sheets/CommentSheet';

const oldestFirst = (a, b) => a.createdAt.localeCompare(b.createdAt);

function Comment({ library: { may }, comment, show }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const { id, authorId, body, versionNumber: number, createdAt, editedAt, unsent } = comment;
    const name = useMemberName(authorId);
    const isMine = authorId === memberId;
    const facts = dotted(number && t('files.short', { number }), briefTime(createdAt), editedAt && t('files.edited'));
    const remove = useAction(() => perform(fileCommentsApi.remove(id)), {
        title: t('files.deleteCommentTitle'),
        action: t('files.deleteComment'),
        isDestructive: true,
    });
    const items = [
        isMine && { icon: 'edit-2', title: t('files.editComment'), onPress: () => show(CommentSheet, { comment }) },
        { icon: 'trash-2', title: t('files.deleteComment'), isDanger: true, onPress: remove.onPress },
    ];

    return (
        <Card style={styles.card}>
            <View style={styles.line}>
                <AppText variant="item" numberOfLines={1} style={styles.name}>
                    {name}
                </AppText>
                <GuestBadge memberId={authorId} />
                <Caption style={styles.facts}>{facts}</Caption>
                {!unsent && may((viewer) => isMine || can(viewer, 'delete', 'file')) && (
                    <RoundButton
                        look="quiet"
                        icon="more-horizontal"
                        label={t('files.commentOptions', { name })}
                        onPress={() => show(MenuSheet, { title: t('files.comment'), items })}
                        style={styles.menu}
                    />
                )}
            </View>
            <RichText text={body} />
            {unsent && <UnsentState write={unsent} />}
        </Card>
    );
}

export function Comments({ library, file, show }) {
    const { t } = useTranslation();
    const belongs = useCallback(({ fileId }) => fileId === file.id, [file.id]);
    const comments = useList(fileCommentsApi.list(file.id), belongs);
    useSeenGroup(comments.isLoaded && `fileComments:${file.id}`);
    const add = library.may(() => true) ? () => show(CommentSheet, { file }) : undefined;
    return (
        <Section title={t('files.comments')} action={t('files.addComment')} onAction={add}>
            <View style={styles.list}>
                {file.shareCount > 0 && <Caption>{t('files.commentsPrivate')}</Caption>}
                {comments.hasMore && (
                    <Button look="plain" title={t('files.earlierComments')} onPress={comments.loadMore} />
                )}
                {[...comments.items].sort(oldestFirst).map((comment) => (
                    <Comment key={comment.id} library={library} comment={comment} show={show} />
                ))}
                {comments.items.length === 0 &&
                    (comments.isLoaded ? <Caption>{t('files.noComments')}</Caption> : <Awaiting query={comments} />)}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.sm },
    card: { paddingVertical: space.md, gap: space.xs },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { flexShrink: 1 },
    facts: { flexGrow: 1 },
    menu: { marginVertical: -space.md, marginRight: -space.md },
});
