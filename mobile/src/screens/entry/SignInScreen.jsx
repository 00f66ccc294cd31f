import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { canChangeServer } from '../../device/launch';
import { forgetServer } from '../../store/serverAddress';
import { useSession } from '../../store/session';
import { EntryPage } from './EntryPage';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }) {
    const { t } = useTranslation();
    const { wasSignedOut, serverUrl } = useSession();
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
            <SignInForm action={t('entry.signIn')} />
            <Button look="outline" title={t('entry.newAccount')} onPress={() => navigation.navigate('SignUp')} />
        </EntryPage>
    );
}
