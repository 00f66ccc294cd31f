import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canRemoveOthers } from '@tcb/domain/chat';
import { newGroupSchema } from '@tcb/domain/schemas/groups';
import { threadsApi } from '../../../api/threads';
import { FormSheet } from '../../../components/forms/FormSheet';
import { PeopleField } from '../../../components/forms/PeopleField';
import { TextField } from '../../../components/forms/TextField';
import { useColleagues } from '../../../hooks/useMembers';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useViewer } from '../../../hooks/useViewer';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { changedFields } from '../../../utils/changedFields';
import { memberChanges } from '../../../utils/people';

export function GroupThreadSheet({ thread, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const canRemove = canRemoveOthers(useViewer(), thread);
    const [before] = useState({ name: thread.name, memberIds: thread.memberIds });
    const people = useColleagues(memberId).filter(({ id }) => canRemove || !before.memberIds.includes(id));
    const form = useSchemaForm(newGroupSchema, before, async ({ name, memberIds }) => {
        await perform(
            threadsApi.edit(thread.id, {
                ...changedFields(before, { name }),
                ...memberChanges(before.memberIds, memberIds),
            }),
        );
        onClose();
    });
    return (
        <FormSheet title={t('chat.editGroup')} form={form} onClose={onClose}>
            <TextField name="name" label={t('chat.groupName')} />
            <PeopleField
                name="memberIds"
                label={t(canRemove ? 'members.title' : 'chat.addPeople')}
                hint={t('chat.seesHistory')}
                emptyHint={t('chat.everyoneIsIn')}
                people={people}
            />
        </FormSheet>
    );
}
