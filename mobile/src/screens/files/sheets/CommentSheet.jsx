import { useTranslation } from 'react-i18next';
import { fileCommentSchema } from '@tcb/domain/schemas/files';
import { fileCommentsApi } from '../../../api/files';
import { FormSheet } from '../../../components/forms/FormSheet';
import { MentionField } from '../../../components/forms/MentionField';
import { SharedBanner } from '../../../components/SharedBanner';
import { newId } from '../../../device/ids';
import { useActiveMembers } from '../../../hooks/useMembers';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** Edits `comment`, or adds one to `file`. Both work offline. */
export function CommentSheet({ library: { home, spaceId }, file, comment, onClose }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const form = useSchemaForm(fileCommentSchema, { body: comment?.body ?? '' }, ({ body }) =>
        outbox
            .add(comment ? fileCommentsApi.edit(comment.id, body) : fileCommentsApi.create(newId(), file.id, body))
            .then(onClose),
    );
    return (
        <FormSheet
            title={t(comment ? 'files.editComment' : 'files.addComment')}
            form={form}
            action={comment ? undefined : t('files.post')}
            onClose={onClose}
        >
            {spaceId && <SharedBanner spaceId={spaceId} />}
            <MentionField name="body" label={t('files.comment')} people={useActiveMembers(home.memberIds)} />
        </FormSheet>
    );
}
