import { useTranslation } from 'react-i18next';
import { FIELD_TYPES, hasOptions } from '@tcb/domain/forms';
import { typedFieldSchema } from '@tcb/domain/schemas/forms';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { useField } from '../../../components/forms/Form';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

function OptionLines() {
    const { t } = useTranslation();
    if (!hasOptions(useField('type').value)) return null;
    return <TextField name="options" label={t('forms.options')} hint={t('forms.optionsHint')} multiline />;
}

/** Edits one field of a form that is not saved yet. One that is new has no `onRemove`. */
export function FieldSheet({ field, onSave, onRemove, onClose }) {
    const { t } = useTranslation();
    const typed = { ...field, options: field.options.join('\n') };
    const form = useSchemaForm(typedFieldSchema, typed, async (values) => onSave(values));
    const types = FIELD_TYPES.map((value) => ({ value, label: t(`forms.types.${value}`) }));
    const needs = [
        { value: true, label: t('forms.required') },
        { value: false, label: t('forms.optional') },
    ];
    return (
        <FormSheet
            title={t(onRemove ? 'forms.editField' : 'forms.newField')}
            form={form}
            action={t(onRemove ? 'forms.apply' : 'forms.addToForm')}
            footer={
                onRemove && <Button look="danger" icon="trash-2" title={t('forms.removeField')} onPress={onRemove} />
            }
            onClose={onClose}
        >
            <TextField name="label" label={t('forms.label')} />
            <ChoiceField name="type" label={t('forms.type')} options={types} />
            <OptionLines />
            <ChoiceField name="required" label={t('forms.answer')} options={needs} />
        </FormSheet>
    );
}
