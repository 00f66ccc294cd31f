import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invitesApi } from '../../api/invites';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { tones } from '../../constants/theme';
import { useAccountCall } from '../../hooks/useAccountCall';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { joinWorkspace, useSession } from '../../store/session';
import { EntryPage } from './EntryPage';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

/** Where an invite link leads, signed in or not. */
export function JoinScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { code } = route.params;
    const user = useSession((session) => session.account?.user);
    const preview = useAccountCall(useMemo(() => invitesApi.preview(code), [code]));
    const { workspaceName, spaceName, inviterName, email } = preview.answer ?? {};
    const isClosed = Boolean(preview.error?.isRefusal);
    const [hasAccount, setHasAccount] = useState(false);
    const leave = () => navigation.popTo(navigation.getState().routeNames[0]);

    async function join() {
        const member = await joinWorkspace(code);
        if (!navigation.isFocused()) return;
        leave();
        if (member?.spaceId && navigation.getState().routeNames.includes('Space'))
            navigation.navigate('Space', { id: member.spaceId });
    }
    const joining = useAction(join);
    const switchAccount = useSignOut(`/join/${code}`);

    // Guests keep their invite mail as the way back. A spent link admits nobody new, and lets them through.
    const comeBack = useEffectEvent(() => join().catch(() => {}));
    const isComingBack = isClosed && Boolean(user);
    useEffect(() => {
        if (isComingBack) comeBack();
    }, [isComingBack]);

    function renderBody() {
        if (isClosed)
            return (
                <Prompt
                    icon="link"
                    tone={tones.amber}
                    title={preview.error.message}
                    message={!user && t('entry.joinedBefore')}
                />
            );
        if (!preview.isLoaded) return <Awaiting query={preview} />;
        if (hasAccount) return <SignInForm action={t('entry.signInAndJoin')} email={email} inviteCode={code} />;
        if (!user) return <SignUpForm action={t('entry.signUpAndJoin')} email={email} inviteCode={code} />;
        return (
            <>
                <AppText isCentered>{t('entry.signedInAs', { email: user.email })}</AppText>
                <Button title={t(spaceName ? 'entry.joinSpace' : 'entry.join')} {...joining} />
            </>
        );
    }

    function renderLinks() {
        if (user) {
            return (
                <>
                    {preview.isLoaded && <Button look="plain" title={t('entry.otherAccount')} {...switchAccount} />}
                    <Button look="plain" title={t('common.notNow')} onPress={leave} />
                </>
            );
        }
        if (!preview.isLoaded) return <Button look="plain" title={t('entry.haveAccount')} onPress={leave} />;
        return (
            <>
                <Button
                    look="plain"
                    title={t(hasAccount ? 'entry.newAccount' : 'entry.haveAccount')}
                    onPress={() => setHasAccount(!hasAccount)}
                />
                {hasAccount && (
                    <Button
                        look="plain"
                        title={t('entry.forgotPassword')}
                        onPress={() => navigation.navigate('ResetPassword')}
                    />
                )}
            </>
        );
    }

    return (
        <EntryPage
            title={preview.isLoaded ? t('entry.joinTitle', { name: spaceName ?? workspaceName }) : t('entry.invite')}
            subtitle={spaceName ? t('entry.invitedAsGuest', { inviterName, workspaceName }) : t('common.productName')}
            links={renderLinks()}
        >
            {renderBody()}
        </EntryPage>
    );
}
