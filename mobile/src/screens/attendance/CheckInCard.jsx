import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Bone, Skeleton } from '../../components/LoadingRows';
import { sizes, space } from '../../constants/theme';
import { useCheckButton } from '../../hooks/useCheckButton';
import { useOpenScreen } from '../../hooks/useLayout';
import { useIsLocationDenied } from '../../hooks/useLocating';
import { useMyAttendance } from '../../hooks/useMyAttendance';
import { useIsManager } from '../../hooks/useViewer';
import { hoursAndPlace } from '../../utils/attendanceWords';
import { DayTimes } from './DayTimes';
import { DeniedNotice, FailureNotice } from './LocationNotices';
import { STANDING_TONES, StandingPill } from './StandingPill';

const ICONS = { out: 'map-pin', in: 'check', done: 'check-circle' };

function NotLoaded({ error, reload }) {
    const { t } = useTranslation();
    if (!error) {
        return (
            <Skeleton style={styles.skeleton}>
                <Bone width="50%" />
                <Bone width="30%" />
            </Skeleton>
        );
    }
    return (
        <View style={styles.top}>
            <Caption style={styles.words}>{t('attendance.notLoaded')}</Caption>
            <Button look="tinted" title={t('common.retry')} onPress={reload} />
        </View>
    );
}

/** My state and the button that changes it: one line for Home, or `isFull` with the day's times. */
export function CheckInCard({ isFull }) {
    const { t } = useTranslation();
    const mine = useMyAttendance();
    const { failure, lacksPlace, ...press } = useCheckButton(mine);
    const isDenied = useIsLocationDenied();
    const isManager = useIsManager();
    const openScreen = useOpenScreen();
    const { state, day, places } = mine;
    if (!mine.isLoaded) {
        return (
            <Card>
                <NotLoaded {...mine} />
            </Card>
        );
    }

    const isBlocked = state === 'out' && isDenied;
    const isPlaceless = state === 'out' && places.length === 0;
    const mayAddPlace = isPlaceless && isManager && (isFull || lacksPlace);
    const whereToCheckIn = places.map(({ name }) => name).join(', ') || t('attendance.noPlace');
    const button = {
        out: <Button icon="map-pin" title={t('attendance.checkIn')} disabled={isBlocked} {...press} />,
        in: <Button look="tinted" icon="log-out" title={t('attendance.checkOut')} {...press} />,
    }[state];
    return (
        <Card testID="check-in-card" style={isFull ? styles.full : styles.brief}>
            <View style={styles.top}>
                {isFull && <Avatar icon={ICONS[state]} tone={STANDING_TONES[state]} size={sizes.addButton} />}
                <View style={styles.words} aria-live="polite">
                    <AppText variant={isFull ? 'heading' : 'item'}>{t(`attendance.state.${state}`)}</AppText>
                    <Caption numberOfLines={isFull ? 3 : 1}>{day ? hoursAndPlace(day) : whereToCheckIn}</Caption>
                </View>
                {!isFull && (button ?? <StandingPill standing={state} />)}
            </View>
            {isFull && <DayTimes day={day} />}
            {isFull && button}
            {isBlocked ? <DeniedNotice /> : <FailureNotice message={lacksPlace && isManager ? null : failure} />}
            {mayAddPlace && (
                <Button
                    look="tinted"
                    icon="plus"
                    title={t('attendance.setUpPlace')}
                    onPress={() => openScreen('AttendancePlaces', { addsMe: true })}
                />
            )}
            {isPlaceless && !isManager && isFull && !failure && <Caption>{t('attendance.needsPlace')}</Caption>}
        </Card>
    );
}

const styles = StyleSheet.create({
    brief: { paddingVertical: space.md },
    full: { gap: space.md },
    top: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
    skeleton: { padding: 0, gap: space.md },
});
