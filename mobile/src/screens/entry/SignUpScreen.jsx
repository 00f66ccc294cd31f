import { useTranslation } from 'react-i18next';
import { inviteCodeSchema } from '@tcb/domain/schemas/workspaces';
import { send } from '../../api/http';
import { invitesApi } from '../../api/invites';
import { Button } from '../../components/Button';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import { EntryPage } from './EntryPage';
import { SignUpForm } from './SignUpForm';

function InviteCodeForm({ onFound }) {
    const { t } = useTranslation();
    const form = useSchemaForm(inviteCodeSchema, { code: '' }, async ({ code }) => {
        await send(invitesApi.preview(code));
        onFound(code);
    });
    return (
        <Form form={form} action={t('common.continue')}>
            <TextField name="code" kind="code" label={t('entry.inviteCode')} hint={t('entry.inviteHint')} isLast />
        </Form>
    );
}

export function SignUpScreen({ navigation }) {
    const { t } = useTranslation();
    const { needsInvite } = useSignInOptions();
    const signIn = <Button look="plain" title={t('entry.haveAccount')} onPress={() => navigation.popTo('SignIn')} />;
    return (
        <EntryPage
            title={t('entry.newAccount')}
            subtitle={t(needsInvite ? 'entry.byInviteOnly' : 'entry.signUpSubtitle')}
            links={signIn}
        >
            {needsInvite ? (
                <InviteCodeForm onFound={(code) => navigation.navigate('Join', { code })} />
            ) : (
                <SignUpForm action={t('entry.signUp')} />
            )}
        </EntryPage>
    );
}
