import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { space } from '../../constants/theme';
import { systemAlerts } from '../../device/alerts';
import { useAction } from '../../hooks/useAction';
import { useAlertPermission } from '../../hooks/useInbox';

/** The only place that asks for permission. With `onlyToAsk`, it is gone once the person has answered. */
export function AlertPermissionCard({ onlyToAsk, style }) {
    const { t } = useTranslation();
    const { permission, ask } = useAlertPermission();
    const asking = useAction(ask);
    if (!permission || (onlyToAsk && permission !== 'unasked')) return null;
    const { openSettings } = systemAlerts;
    const isBlockedInBrowser = permission === 'denied' && !openSettings;
    return (
        <Card style={[styles.card, style]}>
            <View style={styles.words}>
                <AppText variant="strong">{t('notifications.alerts')}</AppText>
                <Caption>{t(`notifications.permission.${isBlockedInBrowser ? 'blocked' : permission}`)}</Caption>
            </View>
            {permission === 'unasked' && <Button title={t('notifications.turnOn')} {...asking} />}
            {permission === 'denied' && openSettings && (
                <Button look="tinted" title={t('notifications.openSettings')} onPress={openSettings} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
});
