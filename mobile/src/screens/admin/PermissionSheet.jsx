import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DEFAULT_PERMISSIONS } from '@tcb/domain/access';
import { level as levelSchema } from '@tcb/domain/schemas/fields';
import { workspacesApi } from '../../api/workspaces';
import { FormSheet } from '../../components/forms/FormSheet';
import { useColleagues } from '../../hooks/useMembers';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { LevelField } from '../members/LevelField';

const cellSchema = z.object({ level: levelSchema });

export function PermissionSheet({ cell: { resource, right, level, name }, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const staff = useColleagues();
    const form = useSchemaForm(cellSchema, { level }, async (fields) => {
        await perform(workspacesApi.editPermissions({ [resource]: { [right]: fields.level } }));
        onClose();
    });
    const lowest = form.watch('level');
    const hint = t('admin.whoMay', {
        allowed: staff.filter((member) => member.level >= lowest).length,
        all: staff.length,
        usual: DEFAULT_PERMISSIONS[resource][right],
    });
    return (
        <FormSheet title={name} form={form} onClose={onClose}>
            <LevelField label={t('admin.lowestLevel')} hint={hint} />
        </FormSheet>
    );
}
