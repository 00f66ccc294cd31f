import { useTranslation } from 'react-i18next';
import { mayDeletePost, mayEditComment } from '@tcb/domain/topics';
import { commentsApi } from '../../api/comments';
import { MenuSheet } from '../../components/MenuSheet';
import { useAction } from '../../hooks/useAction';
import { isUnposted } from '../../hooks/useComments';
import { useCopy } from '../../hooks/useCopy';
import { useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { CommentSheet } from './CommentSheet';
import { ReceiptsSheet } from './ReceiptsSheet';

export function CommentMenu({ post, container, show, onClose }) {
    const { t } = useTranslation();
    const { perform, outbox } = useWorkspace();
    const viewer = useViewer();
    // One that was still on its way may arrive while this is open.
    const comment = useRecord('comment', post.id) ?? post;
    const isOpen = !container?.archived;
    const isPosted = !isUnposted(comment);

    const copy = useCopy(comment.body);
    const remove = useAction(
        async () => (await outbox.takeBack(comment.id)) || perform(commentsApi.remove(comment.id)),
        {
            title: t('topics.deleteCommentTitle'),
            action: t('common.delete'),
            isDestructive: true,
        },
    );

    const items = [
        isPosted && {
            icon: 'eye',
            title: t('topics.whoHasRead'),
            onPress: () => show(ReceiptsSheet, { type: 'comment', post: comment }),
        },
        comment.body && {
            icon: 'copy',
            title: t('topics.copyText'),
            onPress: copy.onPress,
        },
        isOpen &&
            isPosted &&
            mayEditComment(viewer, comment) && {
                icon: 'edit-2',
                title: t('topics.editComment'),
                onPress: () => show(CommentSheet, { post: comment }),
            },
        isOpen &&
            mayDeletePost(viewer, comment) && {
                icon: 'trash-2',
                title: t('topics.deleteComment'),
                isDanger: true,
                onPress: remove.onPress,
            },
    ];
    return (
        <MenuSheet
            title={t(comment.internal ? 'topics.internalNote' : 'topics.comment')}
            items={items}
            onClose={onClose}
        />
    );
}
