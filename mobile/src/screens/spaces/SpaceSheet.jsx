import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newSpaceSchema, SPACE_KINDS } from '@tcb/domain/schemas/spaces';
import { spacesApi } from '../../api/spaces';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { PeopleField } from '../../components/forms/PeopleField';
import { TextField } from '../../components/forms/TextField';
import { StatusSetField } from '../../components/status/StatusSetField';
import { useReassignment } from '../../components/status/useReassignment';
import { newId } from '../../device/ids';
import { useOpenScreen } from '../../hooks/useLayout';
import { useColleagues } from '../../hooks/useMembers';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changedFields } from '../../utils/changedFields';
import { memberChanges } from '../../utils/people';

/** Edits `space`, or creates one. */
export function SpaceSheet({ space, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const openScreen = useOpenScreen();
    const [before] = useState(() => space ?? { id: newId(), name: '', kind: SPACE_KINDS[0], staffIds: [] });
    const { id, name, kind, statusSetId, staffIds } = before;

    const { withReassignment, sheet } = useReassignment();

    async function create(fields) {
        await perform(spacesApi.create({ id, ...fields }));
        openScreen('Space', { id });
        onClose();
    }

    async function edit({ memberIds, ...fields }) {
        const changes = { ...changedFields(before, fields), ...memberChanges(staffIds, memberIds) };
        await withReassignment({ fromSetId: statusSetId, toSetId: fields.statusSetId }, (reassign) =>
            perform(spacesApi.edit(id, { ...changes, reassign })),
        );
        onClose();
    }

    const form = useSchemaForm(newSpaceSchema, { name, kind, statusSetId, memberIds: staffIds }, space ? edit : create);
    const kinds = SPACE_KINDS.map((value) => ({ value, label: t(`spaces.kinds.${value}`) }));
    return (
        <FormSheet
            title={t(space ? 'spaces.edit' : 'spaces.new')}
            form={form}
            action={space ? undefined : t('spaces.create')}
            onClose={onClose}
        >
            <TextField name="name" label={t('common.name')} hint={t('spaces.nameHint')} />
            <ChoiceField name="kind" label={t('spaces.kind')} options={kinds} />
            <StatusSetField name="statusSetId" label={t('spaces.statusSet')} />
            <PeopleField
                name="memberIds"
                label={t('spaces.staff')}
                people={useColleagues(memberId)}
                hint={t('spaces.staffHint')}
                emptyHint={t('members.nobodyYet')}
            />
            {sheet}
        </FormSheet>
    );
}
