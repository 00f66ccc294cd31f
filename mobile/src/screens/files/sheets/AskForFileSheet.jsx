import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, dateIn } from '@tcb/domain/dates';
import { newFileRequestSchema } from '@tcb/domain/schemas/files';
import { fileRequestsApi } from '../../../api/files';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { newId } from '../../../device/ids';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useGuestsOf } from '../../../hooks/useSpaces';
import { useViewer } from '../../../hooks/useViewer';
import { useWorkspace } from '../../../hooks/useWorkspace';

const USUAL_DAYS = 7;

export function AskForFileSheet({ library: { home, spaceId }, folder, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const guests = useGuestsOf(home);
    const [id] = useState(newId);
    const start = {
        title: '',
        guestId: guests.length === 1 ? guests[0].id : '',
        dueDate: addDays(dateIn(useViewer().timeZone), USUAL_DAYS),
    };
    const form = useSchemaForm(newFileRequestSchema, start, (values) =>
        perform(fileRequestsApi.create(spaceId, { ...values, id, folderId: folder?.id })).then(onClose),
    );
    return (
        <FormSheet title={t('files.askForFile')} form={form} action={t('files.ask')} onClose={onClose}>
            <TextField name="title" label={t('files.whichFile')} />
            <ChoiceField
                name="guestId"
                label={t('files.guest')}
                options={guests.map((guest) => ({ value: guest.id, label: guest.displayName }))}
            />
            <DateField name="dueDate" label={t('files.dueDate')} />
        </FormSheet>
    );
}
