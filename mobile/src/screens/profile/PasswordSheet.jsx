import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { send } from '../../api/http';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { refreshAccount, useSession } from '../../store/session';
import { showDone } from '../../utils/feedback';

export function PasswordSheet({ onClose }) {
    const { t } = useTranslation();
    const hasPassword = useSession((session) => session.account?.user.hasPassword);
    const form = useSchemaForm(
        passwordChangeSchema,
        { ...(hasPassword && { currentPassword: '' }), newPassword: '' },
        async (fields) => {
            await send(accountApi.changePassword(fields));
            showDone(t('account.passwordChanged'));
            onClose();
            await refreshAccount();
        },
    );
    return (
        <FormSheet title={t('account.changePassword')} form={form} onClose={onClose}>
            {hasPassword && <TextField name="currentPassword" kind="password" label={t('account.currentPassword')} />}
            <TextField
                name="newPassword"
                kind="newPassword"
                label={t('account.newPassword')}
                hint={t('account.othersSignedOut')}
                isLast
            />
        </FormSheet>
    );
}
