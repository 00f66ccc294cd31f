import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Page, PageScroll } from '../../components/Page';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { usePlacements } from '../../hooks/useOrganisation';
import { useSheet } from '../../hooks/useSheet';
import { useSignOut } from '../../hooks/useSignOut';
import { useViewer } from '../../hooks/useViewer';
import { refreshAccount, useSession } from '../../store/session';
import { MemberPill } from '../members/MemberRow';
import { AddressProofSheet } from './AddressProofSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { SignInCodeSheet } from './SignInCodeSheet';
import { Workspaces } from './Workspaces';

function WhoIAm({ user: { displayName, email } }) {
    const viewer = useViewer();
    const placementOf = usePlacements();
    const placement = viewer && placementOf(viewer);
    return (
        <Card style={styles.me}>
            <Avatar name={displayName} size={56} />
            <View style={styles.words}>
                <AppText variant="subheading" numberOfLines={2}>
                    {displayName}
                </AppText>
                <Caption>{email}</Caption>
                {Boolean(placement) && <Caption>{placement}</Caption>}
                {viewer && (
                    <View style={styles.standing}>
                        <MemberPill member={viewer} />
                    </View>
                )}
            </View>
        </Card>
    );
}

export function ProfileScreen() {
    const { t } = useTranslation();
    const account = useSession((session) => session.account);
    const signOut = useSignOut();
    const { sheet, show } = useSheet();
    const opens = (Sheet) => () => show(Sheet);

    // The account is not in the change feed, and another device may have changed it.
    useEffect(() => {
        refreshAccount().catch(() => {});
    }, []);

    if (!account) return null;
    return (
        <Page title={t('account.profile')}>
            <PageScroll>
                <WhoIAm user={account.user} />
                <Section title={t('account.title')}>
                    <RowCard>
                        {account.sendsMail && !account.user.emailProved && (
                            <LinkRow
                                icon="mail"
                                title={t('account.confirmAddress')}
                                onPress={opens(AddressProofSheet)}
                            />
                        )}
                        <LinkRow icon="bell" title={t('notifications.settings')} screen="NotificationSettings" />
                        <LinkRow icon="user" title={t('account.changeName')} onPress={opens(NameSheet)} />
                        <LinkRow icon="lock" title={t('account.changePassword')} onPress={opens(PasswordSheet)} />
                        <LinkRow icon="monitor" title={t('account.devices')} screen="Devices" />
                        <LinkRow icon="smartphone" title={t('account.otherDevice')} onPress={opens(SignInCodeSheet)} />
                    </RowCard>
                </Section>
                <Workspaces workspaces={account.workspaces} />
                <Button look="danger" icon="log-out" title={t('account.signOut')} {...signOut} />
            </PageScroll>
            {sheet}
        </Page>
    );
}

const styles = StyleSheet.create({
    me: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
    standing: { flexDirection: 'row', marginTop: space.xs },
});
