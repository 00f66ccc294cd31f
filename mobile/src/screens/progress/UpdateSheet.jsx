import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HEALTHS } from '@tcb/domain/progress';
import { newUpdateSchema } from '@tcb/domain/schemas/progress';
import { progressApi } from '../../api/progress';
import { Caption } from '../../components/AppText';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { SharedBanner } from '../../components/SharedBanner';
import { newId } from '../../device/ids';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';

// The blocker is the partner's word to the staff, so it sets the mood and is not copied.
const prefilledFrom = ({ id, note, percent, blocker }) => ({
    reportId: id,
    health: blocker ? 'atRisk' : 'onTrack',
    note,
    taskPercent: String(percent),
});

/** Posts an update to `space`. Given a `report` from another space, it publishes that. */
export function UpdateSheet({ space, report, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [id] = useState(newId);
    const tray = useAttachmentTray({ initial: report?.attachments });
    const form = useSchemaForm(
        newUpdateSchema,
        report ? prefilledFrom(report) : { health: 'onTrack', note: '' },
        async (fields) => {
            const attachmentIds = (await tray.upload()).map((file) => file.id);
            await perform(progressApi.postUpdate(space.id, { ...fields, id, attachmentIds }));
            onClose();
        },
    );
    return (
        <FormSheet
            title={report ? t('progress.publishTo', { name: space.name }) : t('progress.post')}
            form={{ ...form, isDirty: form.isDirty || tray.isChanged }}
            action={t(report ? 'progress.publish' : 'progress.post')}
            onClose={onClose}
        >
            <SharedBanner spaceId={space.id} />
            {report && <Caption>{t('progress.publishHint')}</Caption>}
            <ChoiceField
                name="health"
                label={t('progress.health')}
                options={HEALTHS.map((value) => ({ value, label: t(`progress.healths.${value}`) }))}
            />
            {report && (
                <TextField
                    name="taskPercent"
                    label={t('progress.taskPercent', { title: report.title })}
                    inputMode="numeric"
                    isOptional
                />
            )}
            <TextField name="note" label={t('progress.note')} multiline />
            <AttachmentsField tray={tray} label={t('progress.photos')} />
        </FormSheet>
    );
}
