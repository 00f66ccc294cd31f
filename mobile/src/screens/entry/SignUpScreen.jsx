import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EntryPage } from './EntryPage';
import { SignUpForm } from './SignUpForm';

export function SignUpScreen({ navigation }) {
    const { t } = useTranslation();
    const signIn = <Button look="plain" title={t('entry.haveAccount')} onPress={() => navigation.popTo('SignIn')} />;
    return (
        <EntryPage title={t('entry.newAccount')} subtitle={t('entry.signUpSubtitle')} links={signIn}>
            <SignUpForm action={t('entry.signUp')} />
        </EntryPage>
    );
}
