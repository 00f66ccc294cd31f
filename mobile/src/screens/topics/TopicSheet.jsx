import { useTranslation } from 'react-i18next';
import { topicEditSchema } from '@tcb/domain/schemas/topics';
import { FormSheet } from '../../components/forms/FormSheet';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { useEdit } from '../../hooks/useEdit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useContainerPeople } from '../../hooks/useTopics';
import { PostFields } from './PostFields';
import { wordsFor } from './wording';

const schema = topicEditSchema.pick({ title: true, body: true });

export function TopicSheet({ topic, container, onClose }) {
    const { t } = useTranslation();
    const { seen, save } = useEdit('topic', topic);
    const tray = useAttachmentTray({ initial: seen.attachments });
    const form = useSchemaForm(schema, { title: seen.title, body: seen.body }, (fields) =>
        save(fields, tray).then(onClose),
    );
    return (
        <FormSheet
            title={t(`${wordsFor(topic)}.editTitle`)}
            form={{ ...form, isDirty: form.isDirty || tray.isChanged }}
            onClose={onClose}
        >
            <PostFields place={topic} people={useContainerPeople(container).people} tray={tray} />
        </FormSheet>
    );
}
