import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { invitesApi } from '../../api/invites';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { tones } from '../../constants/theme';
import { useAccountCall } from '../../hooks/useAccountCall';
import { useAction } from '../../hooks/useAction';
import { joinWorkspace, useSession } from '../../store/session';
import { EntryPage } from './EntryPage';
import { SignUpForm } from './SignUpForm';

/** Where an invite link leads, signed in or not. */
export function JoinScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { code } = route.params;
    const user = useSession((session) => session.account?.user);
    const preview = useAccountCall(useMemo(() => invitesApi.preview(code), [code]));
    const leave = () => navigation.popTo(navigation.getState().routeNames[0]);
    const join = useAction(async () => {
        await joinWorkspace(code);
        if (navigation.isFocused()) leave();
    });

    function renderBody() {
        if (preview.error?.isRefusal) return <Prompt icon="link" tone={tones.amber} title={preview.error.message} />;
        if (!preview.isLoaded) return <Awaiting query={preview} />;
        if (!user)
            return <SignUpForm action={t('entry.signUpAndJoin')} email={preview.answer.email} inviteCode={code} />;
        return (
            <>
                <AppText isCentered>{t('entry.signedInAs', { email: user.email })}</AppText>
                <Button title={t('entry.join')} {...join} />
            </>
        );
    }

    return (
        <EntryPage
            title={preview.isLoaded ? t('entry.joinTitle', { name: preview.answer.workspaceName }) : t('entry.invite')}
            subtitle={t('common.productName')}
            links={<Button look="plain" title={t(user ? 'common.notNow' : 'entry.haveAccount')} onPress={leave} />}
        >
            {renderBody()}
        </EntryPage>
    );
}
