import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newSiteSchema } from '@tcb/domain/schemas/website';
import { SITE_TYPES } from '@tcb/domain/website';
import { websiteApi } from '../../api/website';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { optionsOf } from './wording';

export function LinkSheet({ onLinked, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [id] = useState(newId);
    const form = useSchemaForm(newSiteSchema, { name: '', siteType: 'shop' }, async (fields) => {
        await perform(websiteApi.link({ ...fields, id }));
        onClose();
        onLinked?.();
    });
    return (
        <FormSheet title={t('website.link')} form={form} action={t('website.getAddress')} onClose={onClose}>
            <TextField name="name" label={t('common.name')} isLast />
            <ChoiceField name="siteType" label={t('website.type')} options={optionsOf('types', SITE_TYPES)} />
        </FormSheet>
    );
}
