import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newGroupSchema } from '@tcb/domain/schemas/groups';
import { groupsApi } from '../../api/groups';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/forms/FormSheet';
import { PeopleField } from '../../components/forms/PeopleField';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { useAction } from '../../hooks/useAction';
import { useColleagues } from '../../hooks/useMembers';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changedFields } from '../../utils/changedFields';
import { memberChanges } from '../../utils/people';

/** Edits `group`, or creates one. */
export function GroupSheet({ group, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [{ id, name, memberIds }] = useState(() => group ?? { id: newId(), name: '', memberIds: [] });
    const form = useSchemaForm(newGroupSchema, { name, memberIds }, async (fields) => {
        const changes = {
            ...changedFields({ name }, { name: fields.name }),
            ...memberChanges(memberIds, fields.memberIds),
        };
        await perform(group ? groupsApi.edit(id, changes) : groupsApi.create({ id, ...fields }));
        onClose();
    });
    const remove = useAction(() => perform(groupsApi.remove(id)).then(onClose), {
        title: t('groups.deleteTitle', { name }),
        message: t('groups.deleteNote'),
        action: t('groups.delete'),
        isDestructive: true,
    });
    return (
        <FormSheet
            title={t(group ? 'groups.edit' : 'groups.new')}
            form={form}
            footer={group && <Button look="danger" title={t('groups.delete')} {...remove} />}
            onClose={onClose}
        >
            <TextField name="name" label={t('common.name')} />
            <PeopleField
                name="memberIds"
                label={t('members.title')}
                hint={t('groups.membersHint')}
                people={useColleagues()}
            />
        </FormSheet>
    );
}
