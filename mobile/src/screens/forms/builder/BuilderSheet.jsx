import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVELS } from '@tcb/domain/access';
import { newFormSchema } from '@tcb/domain/schemas/forms';
import { formsApi } from '../../../api/forms';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { newId } from '../../../device/ids';
import { useOpenScreen } from '../../../hooks/useLayout';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { saveOrAsk } from '../../../store/saveOrAsk';
import { changedFields } from '../../../utils/changedFields';
import { LevelField } from '../../members/LevelField';
import { CategoryField } from './CategoryField';
import { FieldList } from './FieldList';

const BLANK = { name: '', category: '', fields: [], approverLevel: LEVELS.manager };

/** Edits `template`, or builds a new form. */
export function BuilderSheet({ template, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const openScreen = useOpenScreen();
    const [before] = useState(() => template ?? { ...BLANK, id: newId() });
    const { id, name, category, fields, approverLevel } = before;

    const form = useSchemaForm(newFormSchema, { name, category, fields, approverLevel }, async (values) => {
        if (template) {
            const changes = changedFields(before, values);
            await saveOrAsk(before, Object.keys(changes), (baseVersion) =>
                perform(formsApi.edit(id, { ...changes, baseVersion })),
            );
        } else {
            await perform(formsApi.create({ ...values, id }));
            openScreen('Form', { id });
        }
        onClose();
    });

    return (
        <FormSheet
            title={t(template ? 'forms.edit' : 'forms.new')}
            form={form}
            action={template ? undefined : t('forms.create')}
            onClose={onClose}
        >
            <TextField name="name" label={t('common.name')} />
            <CategoryField />
            <FieldList />
            <LevelField name="approverLevel" label={t('forms.approverLevel')} hint={t('forms.approverHint')} />
        </FormSheet>
    );
}
