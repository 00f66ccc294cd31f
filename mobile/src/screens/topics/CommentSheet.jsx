import { useTranslation } from 'react-i18next';
import { commentEditSchema, EMPTY_COMMENT } from '@tcb/domain/schemas/topics';
import { commentsApi } from '../../api/comments';
import { FormSheet } from '../../components/forms/FormSheet';
import { MentionField } from '../../components/forms/MentionField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useContainerPeople } from '../../hooks/useTopics';
import { useWorkspace } from '../../hooks/useWorkspace';

export function CommentSheet({ post: comment, container, onClose }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const { people, staff } = useContainerPeople(container);
    const schema = commentEditSchema.refine(({ body }) => body || comment.attachments.length > 0, EMPTY_COMMENT);
    const form = useSchemaForm(schema, { body: comment.body }, async (edit) => {
        if (edit.body !== comment.body) await outbox.add(commentsApi.edit(comment.id, edit));
        onClose();
    });
    return (
        <FormSheet title={t('topics.editComment')} form={form} onClose={onClose}>
            <MentionField
                name="body"
                label={t(comment.internal ? 'topics.internalNote' : 'topics.comment')}
                people={comment.internal ? staff : people}
            />
        </FormSheet>
    );
}
