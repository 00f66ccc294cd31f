import { useTranslation } from 'react-i18next';
import { topicEditSchema } from '@tcb/domain/schemas/topics';
import { FormSheet } from '../../components/forms/FormSheet';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useContainerPeople } from '../../hooks/useTopics';
import { PostFields } from './PostFields';
import { useTopicEdit } from './useTopicEdit';

export function TopicSheet({ topic, container, onClose }) {
    const { t } = useTranslation();
    const { before, save } = useTopicEdit(topic);
    const tray = useAttachmentTray({ initial: before.attachments });
    const form = useSchemaForm(topicEditSchema, { title: before.title, body: before.body }, async (fields) => {
        await save({ ...fields, attachmentIds: (await tray.upload()).map(({ id }) => id) });
        onClose();
    });
    return (
        <FormSheet
            title={t('topics.editTitle')}
            form={{ ...form, isDirty: form.isDirty || tray.isChanged }}
            onClose={onClose}
        >
            <PostFields place={topic} people={useContainerPeople(container).people} tray={tray} />
        </FormSheet>
    );
}
