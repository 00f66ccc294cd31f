import { useTranslation } from 'react-i18next';
import { signInSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signInBy } from '../../store/session';

export function SignInForm({ action, email, inviteCode }) {
    const { t } = useTranslation();
    const form = useSchemaForm(signInSchema, { email: email ?? '', password: '' }, (fields) =>
        signInBy(accountApi.signIn(fields), inviteCode),
    );
    return (
        <Form form={form} action={action}>
            <TextField name="email" kind="email" label={t('entry.email')} />
            <TextField name="password" kind="password" label={t('entry.password')} isLast />
        </Form>
    );
}
