import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FORM_CATEGORIES } from '@tcb/domain/forms';
import { Chip, chipRow } from '../../../components/Chip';
import { useField } from '../../../components/forms/Form';
import { Labelled } from '../../../components/forms/Labelled';
import { TextField } from '../../../components/forms/TextField';

export function CategoryField() {
    const { t } = useTranslation();
    const { value, onChange, error } = useField('category');
    const [isOwn, setIsOwn] = useState(Boolean(value) && !FORM_CATEGORIES.includes(value));

    function choose(category) {
        setIsOwn(!category);
        onChange(category);
    }

    return (
        <>
            <Labelled label={t('forms.category')} error={isOwn ? undefined : error}>
                <View role="radiogroup" aria-label={t('forms.category')} style={chipRow}>
                    {FORM_CATEGORIES.map((category) => (
                        <Chip
                            key={category}
                            role="radio"
                            title={category}
                            isOn={!isOwn && category === value}
                            onPress={() => choose(category)}
                        />
                    ))}
                    <Chip
                        role="radio"
                        title={t('forms.otherCategory')}
                        isOn={isOwn}
                        onPress={() => isOwn || choose('')}
                    />
                </View>
            </Labelled>
            {isOwn && <TextField name="category" label={t('forms.ownCategory')} />}
        </>
    );
}
