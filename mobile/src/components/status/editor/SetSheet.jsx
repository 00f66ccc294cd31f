import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newSetSchema, ownButtonsSchema } from '@tcb/domain/schemas/status';
import { statusSetsApi } from '../../../api/status';
import { newId } from '../../../device/ids';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { confirm } from '../../../store/confirm';
import { useField } from '../../forms/Form';
import { FormSheet } from '../../forms/FormSheet';
import { TextField } from '../../forms/TextField';
import { useReassignment } from '../useReassignment';
import { ButtonsField } from './ButtonsField';
import { firstButtons } from './drafts';

const ButtonsWithStart = () => <ButtonsField start={useField('startId')} />;

/** Edits `set`, or creates one, from `draft` if it is a duplicate. */
export function SetSheet({ set, draft, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const { withReassignment, sheet } = useReassignment();
    const [before] = useState(() => set ?? { id: newId(), name: '', buttons: firstButtons(), ...draft });
    const { id, name, buttons, startId = buttons[0].id, topicId } = before;

    async function edit(values, baseVersion) {
        try {
            await withReassignment({ fromSetId: id, buttons: values.buttons }, (reassign) =>
                perform(statusSetsApi.edit(id, { ...values, baseVersion, reassign })),
            );
        } catch (error) {
            const question = { title: error.message, message: t('status.replaceEdit'), action: t('status.replace') };
            if (!error.current?.version || !(await confirm(question))) throw error;
            await edit(values, error.current.version);
        }
    }
    const form = useSchemaForm(
        topicId ? ownButtonsSchema : newSetSchema,
        { name, buttons, startId },
        async (values) => {
            await (set ? edit(values, before.version) : perform(statusSetsApi.create({ ...values, id })));
            onClose();
        },
    );

    const title = topicId ? t('status.editOwn') : t(set ? 'status.editSet' : 'status.newSet');
    return (
        <>
            <FormSheet title={title} form={form} onClose={onClose}>
                {!topicId && <TextField name="name" label={t('common.name')} />}
                <ButtonsWithStart />
            </FormSheet>
            {sheet}
        </>
    );
}
