import { useTranslation } from 'react-i18next';
import { useStatusSets } from '../../hooks/useStatus';
import { ChoiceField } from '../forms/ChoiceField';
import { useField } from '../forms/Form';

export const optionOfSet = (set) => ({ value: set.id, label: set.name });

export const labelsOf = (set) => set?.buttons.map((button) => button.label).join(' · ');

/** Picks one of the workspace's sets. With no value, the server gives its usual one. */
export function StatusSetField({ name = 'statusSetId', label, exceptId }) {
    const { t } = useTranslation();
    const sets = useStatusSets().items.filter((set) => set.id !== exceptId);
    const { value } = useField(name);
    return (
        <ChoiceField
            name={name}
            label={label ?? t('status.buttons')}
            hint={labelsOf(sets.find((set) => set.id === value)) ?? t('status.usualSet')}
            options={sets.map(optionOfSet)}
        />
    );
}
