import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVELS } from '@tcb/domain/access';
import { newInviteSchema } from '@tcb/domain/schemas/workspaces';
import { invitesApi } from '../../api/invites';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useSession } from '../../store/session';
import { InviteDetailsSheet } from './InviteDetailsSheet';
import { LevelField } from './LevelField';

const PARTY_SIZES = [1, 25, 500];

export function InviteSheet({ onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const sendsMail = useSession((session) => session.account?.sendsMail);
    const [id] = useState(newId);
    const [invite, setInvite] = useState(null);
    const form = useSchemaForm(newInviteSchema, { email: null, level: LEVELS.newcomer, maxUses: 1 }, async (fields) =>
        setInvite(await perform(invitesApi.create({ id, ...fields }))),
    );
    if (invite) return <InviteDetailsSheet invite={invite} onClose={onClose} />;

    const partySizes = PARTY_SIZES.map((count) => ({ value: count, label: t('members.partySize', { count }) }));
    return (
        <FormSheet title={t('members.inviteTitle')} form={form} action={t('members.createInvite')} onClose={onClose}>
            {sendsMail && (
                <TextField
                    name="email"
                    kind="email"
                    label={t('entry.email')}
                    hint={t('members.emailHint')}
                    isOptional
                />
            )}
            <LevelField />
            <ChoiceField name="maxUses" label={t('members.admits')} options={partySizes} />
        </FormSheet>
    );
}
