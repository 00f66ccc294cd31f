import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Page, PageScroll } from '../../components/Page';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useOpenScreen } from '../../hooks/useLayout';
import { useSignOut } from '../../hooks/useSignOut';
import { useViewer } from '../../hooks/useViewer';
import { chooseWorkspace, useSession } from '../../store/session';
import { MemberRow } from '../members/MemberRow';
import { AddressProofSheet } from './AddressProofSheet';
import { PasswordSheet } from './PasswordSheet';
import { SignInCodeSheet } from './SignInCodeSheet';

export function ProfileScreen() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const { account, workspaceId } = useSession();
    const viewer = useViewer();
    const signOut = useSignOut();
    const [OpenSheet, setOpenSheet] = useState(null);
    const opens = (sheet) => () => setOpenSheet(() => sheet);
    if (!account) return null;
    return (
        <Page title={t('account.profile')}>
            <PageScroll>
                {viewer && (
                    <RowCard>
                        <MemberRow member={viewer} />
                    </RowCard>
                )}
                <Section title={t('account.workspaces')}>
                    <RowCard>
                        {account.workspaces.map(({ id, name }) => (
                            <Row
                                key={id}
                                icon="grid"
                                title={name}
                                end={id === workspaceId && <Glyph name="check" />}
                                onPress={id === workspaceId ? undefined : () => chooseWorkspace(id)}
                            />
                        ))}
                        <Row icon="plus" title={t('account.addWorkspace')} onPress={() => openScreen('NewWorkspace')} />
                    </RowCard>
                </Section>
                <Section title={t('account.title')}>
                    <RowCard>
                        {account.sendsMail && !account.user.emailProved && (
                            <Row icon="mail" title={t('account.confirmAddress')} onPress={opens(AddressProofSheet)} />
                        )}
                        <Row icon="lock" title={t('account.changePassword')} onPress={opens(PasswordSheet)} />
                        <Row icon="smartphone" title={t('account.otherDevice')} onPress={opens(SignInCodeSheet)} />
                    </RowCard>
                </Section>
                <Button look="danger" icon="log-out" title={t('account.signOut')} {...signOut} />
            </PageScroll>
            {OpenSheet && <OpenSheet onClose={() => setOpenSheet(null)} />}
        </Page>
    );
}
