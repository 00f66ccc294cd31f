import { useTranslation } from 'react-i18next';
import { codeRequestSchema, codeSignInSchema, passwordResetSchema } from '@tcb/domain/schemas/auth';
import { accountApi } from '../../api/account';
import { send } from '../../api/http';
import { Button } from '../../components/Button';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import { signInBy } from '../../store/session';
import { showDone } from '../../utils/feedback';
import { EntryPage } from './EntryPage';
import { typedEmail } from './SignInForm';

/** Signs in with a code. A forgotten password is reset the same way. */
export function CodeScreen({ navigation, route }) {
    const { t } = useTranslation();
    const isReset = route.name === 'ResetPassword';
    const { sendsMail } = useSignInOptions();
    const form = useSchemaForm(
        isReset ? passwordResetSchema : codeSignInSchema,
        { email: typedEmail.getState(), code: '', ...(isReset && { newPassword: '' }) },
        (fields) => signInBy(accountApi.signInWithCode(fields)),
    );
    const mailCode = useAction(async () => {
        if (!(await form.trigger('email'))) return;
        await send(accountApi.mailCode(codeRequestSchema.parse(form.getValues()).email));
        showDone(t('entry.codeMailed'));
    });
    return (
        <EntryPage
            title={t(isReset ? 'entry.resetTitle' : 'entry.useCode')}
            subtitle={t('entry.codeSubtitle')}
            links={<Button look="plain" title={t('entry.usePassword')} onPress={() => navigation.popTo('SignIn')} />}
        >
            <Form form={form} action={t(isReset ? 'entry.reset' : 'entry.signIn')}>
                <TextField name="email" kind="email" label={t('entry.email')} />
                {sendsMail && <Button look="tinted" icon="mail" title={t('entry.mailCode')} {...mailCode} />}
                <TextField
                    name="code"
                    kind="code"
                    label={t('entry.code')}
                    hint={t(sendsMail ? 'entry.codeHint' : 'entry.codeHintWithoutMail')}
                    isLast={!isReset}
                />
                {isReset && (
                    <TextField
                        name="newPassword"
                        kind="newPassword"
                        label={t('account.newPassword')}
                        hint={t('account.othersSignedOut')}
                        isLast
                    />
                )}
            </Form>
        </EntryPage>
    );
}
