import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { signInSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signInBy } from '../../store/session';

/** So that someone who turns to a code need not type their address again, and it stays out of the page's own. */
export const typedEmail = createStore(() => '');

export function SignInForm({ action, email, inviteCode }) {
    const { t } = useTranslation();
    const form = useSchemaForm(signInSchema, { email: email ?? '', password: '' }, (fields) =>
        signInBy(accountApi.signIn(fields), inviteCode),
    );
    const typed = useWatch({ control: form.control, name: 'email' });
    useEffect(() => typedEmail.setState(typed), [typed]);
    return (
        <Form form={form} action={action}>
            <TextField name="email" kind="email" label={t('entry.email')} />
            <TextField name="password" kind="password" label={t('entry.password')} isLast />
        </Form>
    );
}
