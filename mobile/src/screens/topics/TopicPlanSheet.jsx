import { useTranslation } from 'react-i18next';
import { topicEditSchema } from '@tcb/domain/schemas/topics';
import { FormSheet } from '../../components/forms/FormSheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useContainerPeople } from '../../hooks/useTopics';
import { PlanFields } from './PlanFields';
import { useTopicEdit } from './useTopicEdit';

export function TopicPlanSheet({ topic, container, onClose }) {
    const { t } = useTranslation();
    const { before, save } = useTopicEdit(topic);
    const { ownerId, dueDate } = before;
    const form = useSchemaForm(topicEditSchema, { ownerId, dueDate }, (fields) => save(fields).then(onClose));
    return (
        <FormSheet title={t('topics.plan')} form={form} onClose={onClose}>
            <PlanFields people={useContainerPeople(container).people} />
        </FormSheet>
    );
}
