import { useTranslation } from 'react-i18next';
import { signUpSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signInBy } from '../../store/session';

export function SignUpForm({ action, email, inviteCode }) {
    const { t } = useTranslation();
    const form = useSchemaForm(signUpSchema, { displayName: '', email: email ?? '', password: '' }, (fields) =>
        signInBy(accountApi.signUp({ ...fields, inviteCode }), inviteCode),
    );
    return (
        <Form form={form} action={action}>
            <TextField name="displayName" kind="name" label={t('entry.yourName')} />
            <TextField name="email" kind="email" label={t('entry.email')} />
            <TextField
                name="password"
                kind="newPassword"
                label={t('entry.password')}
                hint={t('entry.passwordHint')}
                isLast
            />
        </Form>
    );
}
