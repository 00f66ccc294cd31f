import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newReportSchema } from '@tcb/domain/schemas/progress';
import { progressApi } from '../../api/progress';
import { Caption } from '../../components/AppText';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { Chip, chipRow } from '../../components/Chip';
import { useField } from '../../components/forms/Form';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';

const ROUND_PERCENTS = ['25', '50', '75', '100'];

function RoundPercents() {
    const { value, onChange } = useField('percent');
    return (
        <View style={chipRow}>
            {ROUND_PERCENTS.map((percent) => (
                <Chip key={percent} title={`${percent}%`} isOn={percent === value} onPress={() => onChange(percent)} />
            ))}
        </View>
    );
}

/** A partner's report on a shared task, starting from their `last` one. It is queued, so it works offline. */
export function ReportSheet({ share, last, onClose }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const [id] = useState(newId);
    const tray = useAttachmentTray();
    const isCorrection = last?.state === 'returned';
    const start = {
        percent: String(last?.percent ?? ''),
        note: isCorrection ? last.note : '',
        blocker: isCorrection ? last.blocker : '',
    };
    const form = useSchemaForm(newReportSchema, start, async (fields) => {
        await outbox.add(progressApi.sendReport(share, { ...fields, id, attachments: await tray.queue() }));
        onClose();
    });
    return (
        <FormSheet
            title={t('progress.report')}
            form={{ ...form, isDirty: form.isDirty || tray.isChanged }}
            action={t('progress.sendReport')}
            onClose={onClose}
        >
            <TextField name="percent" label={t('progress.percent')} inputMode="numeric" />
            <RoundPercents />
            <TextField name="note" label={t('progress.note')} multiline />
            <TextField name="blocker" label={t('progress.blocker')} />
            <AttachmentsField tray={tray} label={t('progress.photos')} />
            <Caption>{t('progress.reportHint')}</Caption>
        </FormSheet>
    );
}
