import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { guestListSchema } from '@tcb/domain/schemas/spaces';
import { spacesApi } from '../../api/spaces';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { SharedBanner } from '../../components/SharedBanner';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useSession } from '../../store/session';
import { GuestInvitesSheet } from './GuestInvitesSheet';

export function InviteGuestsSheet({ space, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const sendsMail = useSession((session) => session.account?.sendsMail);
    const [invites, setInvites] = useState(null);
    const form = useSchemaForm(guestListSchema, { emails: '', accessEndsOn: null }, async (fields) =>
        setInvites((await perform(spacesApi.inviteGuests(space.id, fields))).items),
    );
    if (invites) return <GuestInvitesSheet invites={invites} isNew onClose={onClose} />;
    return (
        <FormSheet
            title={t('spaces.invite')}
            form={form}
            action={t(sendsMail ? 'spaces.sendInvites' : 'spaces.createInvites')}
            onClose={onClose}
        >
            <SharedBanner text={t('spaces.guestsSeeEachOther', { name: space.name })} />
            <TextField name="emails" kind="email" label={t('spaces.emails')} hint={t('spaces.emailsHint')} multiline />
            <DateField name="accessEndsOn" label={t('spaces.lastDay')} hint={t('spaces.lastDayHint')} isOptional />
        </FormSheet>
    );
}
