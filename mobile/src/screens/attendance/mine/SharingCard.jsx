import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { space } from '../../../constants/theme';
import { tracksInBackground } from '../../../device/location';
import { useIsLocationDenied } from '../../../hooks/useLocating';
import { useLocationSharing } from '../../../hooks/useLocationSharing';
import { DeniedNotice, FailureNotice } from '../LocationNotices';

export function SharingCard({ mine }) {
    const { t } = useTranslation();
    const { isSharingHere, setSharing, isBusy, failure } = useLocationSharing(mine);
    const isBlocked = useIsLocationDenied() && mine.state === 'in';

    function statusOf({ sharesLocation, state }) {
        if (!sharesLocation) return 'off';
        if (state !== 'in') return 'waiting';
        if (!isSharingHere || isBlocked) return 'notHere';
        return tracksInBackground ? 'running' : 'runningWhileOpen';
    }
    const status = statusOf(mine);
    return (
        <Card style={styles.card}>
            <SwitchRow
                icon="navigation"
                title={t('attendance.sharing.title')}
                detail={t(`attendance.sharing.${status}`)}
                isOn={mine.sharesLocation}
                disabled={isBusy}
                onChange={setSharing}
            />
            <View style={styles.notes}>
                <Caption>{t('attendance.sharing.terms')}</Caption>
                {status === 'notHere' && !isBlocked && (
                    <Button
                        look="tinted"
                        title={t('attendance.sharing.useThisDevice')}
                        isBusy={isBusy}
                        onPress={() => setSharing(true)}
                    />
                )}
                {isBlocked ? <DeniedNotice /> : <FailureNotice message={failure} />}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: space.xs, gap: 0 },
    notes: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm },
});
