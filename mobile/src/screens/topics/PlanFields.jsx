import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';
import { PickField } from '../../components/forms/PickField';
import { useWorkspace } from '../../hooks/useWorkspace';

export function PlanFields({ people }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const owners = [...people]
        .sort((a, b) => (b.id === memberId) - (a.id === memberId) || a.isGuest - b.isGuest)
        .map(({ id, displayName: name, isGuest }) => ({
            value: id,
            label: isGuest ? t('topics.guestNamed', { name }) : name,
        }));
    return (
        <>
            <PickField
                name="ownerId"
                label={t('topics.owner')}
                options={[{ value: null, label: t('topics.nobody') }, ...owners]}
            />
            <DateField name="dueDate" label={t('topics.dueDate')} isOptional />
        </>
    );
}
