import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newProjectSchema } from '@tcb/domain/schemas/projects';
import { projectsApi } from '../../api/projects';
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

/** Edits `project`, or creates one. */
export function ProjectSheet({ project, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const openScreen = useOpenScreen();
    const [before] = useState(() => project ?? { id: newId(), name: '', description: '', memberIds: [] });
    const { id, name, description, memberIds, statusSetId } = before;
    const { withReassignment, sheet } = useReassignment();

    const form = useSchemaForm(
        newProjectSchema,
        { name, description, memberIds, statusSetId },
        async ({ memberIds: chosen, ...fields }) => {
            if (project) {
                const changes = { ...changedFields(before, fields), ...memberChanges(memberIds, chosen) };
                await withReassignment({ fromSetId: statusSetId, toSetId: fields.statusSetId }, (reassign) =>
                    perform(projectsApi.edit(id, { ...changes, reassign })),
                );
            } else {
                await perform(projectsApi.create({ id, ...fields, memberIds: chosen }));
                openScreen('Project', { id });
            }
            onClose();
        },
    );

    return (
        <FormSheet
            title={t(project ? 'projects.edit' : 'projects.new')}
            form={form}
            action={project ? undefined : t('projects.create')}
            onClose={onClose}
        >
            <TextField name="name" label={t('common.name')} />
            <TextField name="description" label={t('projects.description')} multiline />
            <PeopleField
                name="memberIds"
                label={t('members.title')}
                people={useColleagues(memberId)}
                hint={t('projects.membersHint')}
                emptyHint={t('members.nobodyYet')}
            />
            <StatusSetField name="statusSetId" label={t('projects.statusSet')} />
            {sheet}
        </FormSheet>
    );
}
