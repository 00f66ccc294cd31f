import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { workspaceEditSchema } from '@tcb/domain/schemas/organisation';
import { workspacesApi } from '../../api/workspaces';
import { FormSheet } from '../../components/forms/FormSheet';
import { PickField } from '../../components/forms/PickField';
import { TextField } from '../../components/forms/TextField';
import { deviceTimeZone } from '../../device/timeZone';
import { useAnswer } from '../../hooks/useQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changedFields } from '../../utils/changedFields';

export function WorkspaceSheet({ workspace: { name, timeZone }, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [before] = useState({ name, timeZone });
    const allZones = useAnswer(workspacesApi.timeZones()).answer?.items ?? [];
    const zones = [...new Set([deviceTimeZone() ?? timeZone, timeZone, ...allZones])];
    const form = useSchemaForm(workspaceEditSchema, before, async (fields) => {
        await perform(workspacesApi.edit(changedFields(before, fields)));
        onClose();
    });
    return (
        <FormSheet title={t('admin.workspace')} form={form} onClose={onClose}>
            <TextField name="name" label={t('common.name')} />
            <PickField
                name="timeZone"
                label={t('admin.timeZone')}
                hint={t('admin.timeZoneHint')}
                placeholder={t('admin.findZone')}
                options={zones.map((value) => ({ value, label: value.replace(/_/g, ' ') }))}
            />
        </FormSheet>
    );
}
