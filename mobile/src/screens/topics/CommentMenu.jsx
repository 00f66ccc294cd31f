import { useTranslation } from 'react-i18next';
import { mayDeletePost, mayEditComment } from '@tcb/domain/topics';
import { commentsApi } from '../../api/comments';
import { MenuSheet } from '../../components/MenuSheet';
import { copyText } from '../../device/clipboard';
import { isUnposted } from '../../hooks/useComments';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { showDone, showError } from '../../utils/feedback';
import { CommentSheet } from './CommentSheet';
import { ReceiptsSheet } from './ReceiptsSheet';

export function CommentMenu({ post: comment, container, show, onClose }) {
    const { t } = useTranslation();
    const { perform, outbox } = useWorkspace();
    const viewer = useViewer();
    const isOpen = !container?.archived;
    const isPosted = !isUnposted(comment);

    async function remove() {
        const question = { title: t('topics.deleteCommentTitle'), action: t('common.delete') };
        if (!(await confirm({ ...question, isDestructive: true }))) return;
        if (!(await outbox.takeBack(comment.id))) await perform(commentsApi.remove(comment.id));
    }

    const items = [
        isPosted && {
            icon: 'eye',
            title: t('topics.whoHasRead'),
            onPress: () => show(ReceiptsSheet, { type: 'comment', post: comment }),
        },
        comment.body && {
            icon: 'copy',
            title: t('topics.copyText'),
            onPress: () => copyText(comment.body).then(() => showDone(t('topics.copied')), showError),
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
                onPress: () => remove().catch(showError),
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
