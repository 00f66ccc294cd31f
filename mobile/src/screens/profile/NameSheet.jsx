import { useTranslation } from 'react-i18next';
import { accountEditSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { send } from '../../api/http';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { refreshAccount, useSession } from '../../store/session';

export function NameSheet({ onClose }) {
    const { t } = useTranslation();
    const displayName = useSession((session) => session.account?.user.displayName);
    const form = useSchemaForm(accountEditSchema, { displayName }, async (fields) => {
        await send(accountApi.rename(fields));
        await refreshAccount();
        onClose();
    });
    return (
        <FormSheet title={t('account.changeName')} form={form} onClose={onClose}>
            <TextField name="displayName" kind="name" label={t('common.name')} hint={t('account.nameHint')} isLast />
        </FormSheet>
    );
}
