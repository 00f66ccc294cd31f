import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkParentsFor } from '@tcb/domain/organisation';
import { newDepartmentSchema, newRankSchema } from '@tcb/domain/schemas/organisation';
import { unitsApi } from '../../api/organisation';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { useUnits } from '../../hooks/useOrganisation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changedFields } from '../../utils/changedFields';
import { DepartmentField } from './DepartmentField';

/** Edits a department or a rank, or creates one if `unit` has no id. */
export function UnitSheet({ type, unit, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [id] = useState(() => unit.id ?? newId());
    const nests = type === 'department';
    const before = { name: unit.name ?? '', ...(nests && { parentId: unit.parentId ?? null }) };
    const problemUnder = checkParentsFor(useUnits(type).items, id);
    const form = useSchemaForm(nests ? newDepartmentSchema : newRankSchema, before, async (fields) => {
        const api = unitsApi[type];
        await perform(unit.id ? api.edit(id, changedFields(before, fields)) : api.create({ id, ...fields }));
        onClose();
    });
    return (
        <FormSheet title={t(`admin.${type}.${unit.id ? 'edit' : 'new'}`)} form={form} onClose={onClose}>
            <TextField name="name" label={t('common.name')} isLast />
            {nests && (
                <DepartmentField
                    name="parentId"
                    label={t('admin.department.partOf')}
                    isOffered={(parent) => parent.id === before.parentId || !problemUnder(parent.id)}
                />
            )}
        </FormSheet>
    );
}
