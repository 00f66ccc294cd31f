import { useTranslation } from 'react-i18next';
import { mayDeletePost, mayEditComment } from '@tcb/domain/topics';
import { commentsApi } from '../../api/comments';
import { MenuSheet } from '../../components/MenuSheet';
import { copyText } from '../../device/clipboard';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { showDone, showError } from '../../utils/feedback';

export function CommentMenu({ post: comment, container, openSheet, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const viewer = useViewer();
    const isOpen = !container?.archived;

    async function remove() {
        const question = { title: t('topics.deleteCommentTitle'), action: t('topics.deleteAction') };
        if (await confirm({ ...question, isDestructive: true })) await perform(commentsApi.remove(comment.id));
    }

    const items = [
        {
            icon: 'eye',
            title: t('topics.whoHasRead'),
            onPress: () => openSheet({ name: 'receipts', type: 'comment', post: comment }),
        },
        comment.body && {
            icon: 'copy',
            title: t('topics.copyText'),
            onPress: () => copyText(comment.body).then(() => showDone(t('topics.copied')), showError),
        },
        isOpen &&
            mayEditComment(viewer, comment) && {
                icon: 'edit-2',
                title: t('topics.editComment'),
                onPress: () => openSheet({ name: 'commentEditor', post: comment }),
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
