import { useTranslation } from 'react-i18next';
import { topicEditSchema } from '@tcb/domain/schemas/topics';
import { isSharedTopic } from '@tcb/domain/topics';
import { FormSheet } from '../../components/forms/FormSheet';
import { useEdit } from '../../hooks/useEdit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PlanFields, RequesterField } from './PlanFields';
import { wordsFor } from './wording';

const schema = topicEditSchema.pick({ ownerId: true, requesterId: true, dueDate: true });

export function TopicPlanSheet({ topic, container, onClose }) {
    const { t } = useTranslation();
    const { seen, save } = useEdit('topic', topic);
    const { ownerId, requesterId, dueDate } = seen;
    const form = useSchemaForm(schema, { ownerId, requesterId, dueDate }, (fields) => save(fields).then(onClose));
    return (
        <FormSheet title={t(`${wordsFor(topic)}.plan`)} form={form} onClose={onClose}>
            {isSharedTopic(topic) && <RequesterField container={container} authorId={topic.authorId} />}
            <PlanFields container={container} />
        </FormSheet>
    );
}
