import { useTranslation } from 'react-i18next';
import { signInSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { Button } from '../../components/Button';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { canChangeServer } from '../../device/launch';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { forgetServer } from '../../store/serverAddress';
import { signInBy, useSession } from '../../store/session';
import { EntryPage } from './EntryPage';

export function SignInScreen({ navigation }) {
    const { t } = useTranslation();
    const { wasSignedOut, serverUrl } = useSession();
    const form = useSchemaForm(signInSchema, { email: '', password: '' }, (fields) =>
        signInBy(accountApi.signIn(fields)),
    );
    const links = (
        <>
            <Button look="plain" title={t('entry.useCode')} onPress={() => navigation.navigate('SignInCode')} />
            <Button
                look="plain"
                title={t('entry.forgotPassword')}
                onPress={() => navigation.navigate('ResetPassword')}
            />
            {canChangeServer && (
                <Button look="plain" title={t('entry.changeServer', { serverUrl })} onPress={forgetServer} />
            )}
        </>
    );
    return (
        <EntryPage
            title={t('common.productName')}
            subtitle={t(wasSignedOut ? 'entry.signedOut' : 'entry.signInSubtitle')}
            links={links}
        >
            <Form form={form} action={t('entry.signIn')}>
                <TextField name="email" kind="email" label={t('entry.email')} />
                <TextField name="password" kind="password" label={t('entry.password')} isLast />
            </Form>
            <Button look="outline" title={t('entry.newAccount')} onPress={() => navigation.navigate('SignUp')} />
        </EntryPage>
    );
}
