import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FORM_CATEGORIES } from '@tcb/domain/forms';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { useField } from '../../../components/forms/Form';
import { Labelled } from '../../../components/forms/Labelled';
import { TextField } from '../../../components/forms/TextField';

const OWN = null;

export function CategoryField() {
    const { t } = useTranslation();
    const { value, onChange, error } = useField('category');
    const [isOwn, setIsOwn] = useState(Boolean(value) && !FORM_CATEGORIES.includes(value));
    const options = [
        ...FORM_CATEGORIES.map((category) => ({ value: category, label: category })),
        { value: OWN, label: t('forms.otherCategory') },
    ];

    function choose(category) {
        if (category === OWN && isOwn) return;
        setIsOwn(category === OWN);
        onChange(category ?? '');
    }
    return (
        <>
            <Labelled label={t('forms.category')} error={isOwn ? undefined : error}>
                <ChoiceChips
                    label={t('forms.category')}
                    options={options}
                    value={isOwn ? OWN : value}
                    onChange={choose}
                />
            </Labelled>
            {isOwn && <TextField name="category" label={t('forms.ownCategory')} />}
        </>
    );
}
