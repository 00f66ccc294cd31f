import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/RoundButton';
import { useInboxCount } from '../../hooks/useInbox';
import { useOpenScreen } from '../../hooks/useLayout';

export function InboxBell() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const count = useInboxCount();
    return (
        <RoundButton
            icon="bell"
            count={count}
            label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
            onPress={() => openScreen('Inbox')}
        />
    );
}
