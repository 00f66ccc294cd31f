import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_KINDS } from '@tcb/domain/notifications';
import { Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { RowCard } from '../../components/Card';
import { Page, PageScroll } from '../../components/Page';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useNotificationSettings } from '../../hooks/useInbox';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useSession } from '../../store/session';
import { AddressProofSheet } from '../profile/AddressProofSheet';
import { AlertPermissionCard } from './AlertPermissionCard';
import { KIND_LOOKS, STAFF_KINDS } from './kinds';

function MailSettings({ settings }) {
    const { t } = useTranslation();
    const account = useSession((session) => session.account);
    const [isProving, setIsProving] = useState(false);
    if (!account?.sendsMail) return <Caption>{t('notifications.noMailServer')}</Caption>;
    return (
        <>
            <RowCard>
                <SwitchRow
                    icon="mail"
                    title={t('notifications.mail')}
                    detail={t('notifications.mailHint')}
                    isOn={settings.record.mail}
                    onChange={settings.setMail}
                />
                {settings.record.mail && !account.user.emailProved && (
                    <Row
                        icon="alert-circle"
                        title={t('account.confirmAddress')}
                        detail={t('notifications.notUntilProved')}
                        onPress={() => setIsProving(true)}
                    />
                )}
            </RowCard>
            {isProving && <AddressProofSheet onClose={() => setIsProving(false)} />}
        </>
    );
}

export function NotificationSettingsScreen() {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const settings = useNotificationSettings();
    const kinds = NOTIFICATION_KINDS.filter((kind) => !isGuest || !STAFF_KINDS.includes(kind));
    return (
        <Page title={t('notifications.settings')}>
            {settings.record ? (
                <PageScroll>
                    <AlertPermissionCard />
                    <MailSettings settings={settings} />
                    <Section title={t('notifications.alertMeOf')}>
                        <Caption>{t('notifications.mutedHint')}</Caption>
                    </Section>
                    <RowCard>
                        {kinds.map((kind) => (
                            <SwitchRow
                                key={kind}
                                icon={KIND_LOOKS[kind].icon}
                                title={t(`notifications.kinds.${kind}`)}
                                isOn={!settings.record.mutedKinds.includes(kind)}
                                onChange={(isOn) => settings.setMuted(kind, !isOn)}
                            />
                        ))}
                    </RowCard>
                </PageScroll>
            ) : (
                <Awaiting query={settings} />
            )}
        </Page>
    );
}
