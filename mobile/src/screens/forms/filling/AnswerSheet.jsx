import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { oversizeMessage } from '@tcb/domain/forms';
import { answersSchemaOf, fileFieldsOf } from '@tcb/domain/schemas/forms';
import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { FileField } from './FileField';
import { OptionField } from './OptionField';
import { SignatureField } from './SignatureField';

const FIELDS = {
    text: (common) => <TextField {...common} multiline startsShort />,
    number: (common) => <TextField {...common} kind="number" />,
    date: (common) => <DateField {...common} isOptional />,
    choice: (common, { options }) => <OptionField {...common} options={options} />,
    multiChoice: (common, { options }) => <OptionField {...common} options={options} isMultiple />,
    file: (common, field, files) => <FileField {...common} {...files} />,
    signature: (common) => <SignatureField {...common} />,
};

const BLANKS = { text: '', number: '', multiChoice: [], file: [] };

function Answer({ field, files }) {
    const { t } = useTranslation();
    const label = field.required ? field.label : t('forms.optionalLabel', field);
    return FIELDS[field.type]({ name: `values.${field.key}`, label }, field, files);
}

/**
 * A form's `fields` to fill in, starting from any `answers` by key. `onSubmit(values, uploadFiles)` is called once
 * they are all in order.
 */
export function AnswerSheet({ title, fields, answers, action, onSubmit, onClose, children }) {
    const [trays] = useState(() => new Map());
    const start = Object.fromEntries(fields.map(({ key, type }) => [key, answers?.[key] ?? BLANKS[type] ?? null]));

    async function uploadFiles() {
        for (const tray of [...trays.values()]) await tray.upload();
    }

    const form = useSchemaForm(answersSchemaOf(fields), { values: start }, async ({ values }) => {
        for (const [name, tray] of trays) {
            const message = oversizeMessage(tray.items);
            if (message) throw Object.assign(new Error(message), { fields: { [name]: message } });
        }
        await onSubmit(values, uploadFiles);
    });

    const files = { trays, takesDrops: fileFieldsOf(fields).length === 1 };

    return (
        <FormSheet title={title} form={form} action={action} onClose={onClose}>
            {children}
            {fields.map((field) => (
                <Answer key={`${field.key} ${field.type}`} field={field} files={files} />
            ))}
        </FormSheet>
    );
}
