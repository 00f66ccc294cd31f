import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formsApi } from '../../../api/forms';
import { Caption } from '../../../components/AppText';
import { newId } from '../../../device/ids';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showDone } from '../../../utils/feedback';
import { AnswerSheet } from './AnswerSheet';

export function FillSheet({ template, spaceId, answers, onSubmitted, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [id] = useState(newId);

    async function submit(values, uploadFiles) {
        await uploadFiles();
        await perform(formsApi.submit(template.id, { id, spaceId, templateVersion: template.version, values }));
        showDone(t('forms.sentForApproval'));
        onClose();
        onSubmitted?.(id);
    }

    return (
        <AnswerSheet
            title={template.name}
            fields={template.fields}
            answers={answers}
            action={t('forms.submit')}
            onSubmit={submit}
            onClose={onClose}
        >
            <Caption>{t('forms.whoSees')}</Caption>
        </AnswerSheet>
    );
}
