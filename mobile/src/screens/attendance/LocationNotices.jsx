import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { space, tones } from '../../constants/theme';
import { deviceLocation } from '../../device/location';
import { useAttempt } from '../../hooks/useLocating';
import { locate, openLocationSettings } from '../../store/location/permission';

export function FailureNotice({ message }) {
    if (!message) return null;
    const [title, ...lines] = message.split('\n');
    return <Notice role="alert" icon="alert-circle" tone={tones.red} title={title} message={lines.join('\n')} />;
}

/** A phone opens its settings. A browser cannot, so the notice says where they are. */
export function DeniedNotice() {
    const { t } = useTranslation();
    const { run, isBusy } = useAttempt();
    const [where, action] = deviceLocation.openSettings ? ['phone', openLocationSettings] : ['browser', locate];
    return (
        <Notice
            role="alert"
            icon="slash"
            title={t('attendance.denied.title')}
            message={t(`attendance.denied.${where}`)}
        >
            <Button
                look="outline"
                title={t(`attendance.denied.${where}Action`)}
                isBusy={isBusy}
                onPress={() => run(action)}
                style={styles.action}
            />
        </Notice>
    );
}

const styles = StyleSheet.create({
    action: { alignSelf: 'flex-start', marginTop: space.sm },
});
