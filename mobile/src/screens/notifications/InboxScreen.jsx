import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { notificationsApi } from '../../api/notifications';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { Segments } from '../../components/Segments';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useInboxCount, useOpenNotification } from '../../hooks/useInbox';
import { useOpenScreen } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AlertPermissionCard } from './AlertPermissionCard';
import { InboxEntry } from './InboxEntry';

export function InboxScreen() {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const openScreen = useOpenScreen();
    const openNotification = useOpenNotification();
    const [shown, setShown] = useState('all');
    const inbox = useList(notificationsApi.list({ unread: shown === 'unread' }));
    const unreadCount = useInboxCount();
    const readAll = useAction(() => {
        const newest = inbox.items
            .map(({ createdAt }) => createdAt)
            .sort()
            .pop();
        return perform(notificationsApi.markAllRead(newest));
    });
    const views = ['all', 'unread'].map((value) => ({ value, label: t(`notifications.${value}`) }));
    return (
        <Page
            title={t('notifications.title')}
            actions={
                <>
                    {unreadCount > 0 && (
                        <RoundButton
                            icon="check-circle"
                            label={t('notifications.readAll')}
                            disabled={readAll.isBusy}
                            onPress={readAll.onPress}
                        />
                    )}
                    <RoundButton
                        icon="sliders"
                        label={t('notifications.settings')}
                        onPress={() => openScreen('NotificationSettings')}
                    />
                </>
            }
            below={<Segments options={views} value={shown} onChange={setShown} />}
        >
            <QueryList
                isCards
                list={inbox}
                header={<AlertPermissionCard onlyToAsk style={styles.permission} />}
                renderRow={(each) => <InboxEntry notification={each} onPress={() => openNotification(each)} />}
                empty={
                    <Prompt
                        icon="bell"
                        title={t(`notifications.none.${shown}`)}
                        message={t('notifications.whatComes')}
                    />
                }
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    permission: { marginBottom: space.md },
});
