import { useTranslation } from 'react-i18next';
import { addressProofSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { send } from '../../api/http';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/forms/FormSheet';
import { FieldError } from '../../components/forms/Labelled';
import { TextField } from '../../components/forms/TextField';
import { useAccountCall } from '../../hooks/useAccountCall';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { refreshAccount, useSession } from '../../store/session';
import { messageOf, showDone } from '../../utils/feedback';

const MAIL_CODE = accountApi.mailAddressProof();

export function AddressProofSheet({ onClose }) {
    const { t } = useTranslation();
    const email = useSession((session) => session.account?.user.email);
    const mailing = useAccountCall(MAIL_CODE);
    const resend = useAction(mailing.reload);
    const form = useSchemaForm(addressProofSchema, { code: '' }, async (fields) => {
        await send(accountApi.proveAddress(fields));
        showDone(t('account.addressConfirmed'));
        onClose();
        await refreshAccount();
    });
    return (
        <FormSheet title={t('account.confirmAddress')} form={form} action={t('account.confirm')} onClose={onClose}>
            {mailing.error ? (
                <FieldError message={messageOf(mailing.error)} />
            ) : (
                <AppText>{t('account.codeSentTo', { email })}</AppText>
            )}
            <TextField name="code" kind="code" label={t('entry.code')} isLast />
            <Button look="plain" title={t('account.sendAgain')} {...resend} />
        </FormSheet>
    );
}
