import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Glyph } from '../../components/Glyph';
import { colors, radii, space, tones } from '../../constants/theme';
import { useWorkClock } from '../../hooks/useMyAttendance';
import { timeWorked } from '../../utils/attendanceWords';
import { timeOfDay } from '../../utils/dates';

function Tile({ icon, tone, label, value }) {
    return (
        <View style={styles.tile}>
            <Glyph name={icon} size={16} color={tone.ink} />
            <Caption isCentered>{label}</Caption>
            <AppText variant="strong" isCentered>
                {value ?? '–'}
            </AppText>
        </View>
    );
}

export function DayTimes({ day }) {
    const { t } = useTranslation();
    const { now } = useWorkClock();
    return (
        <View style={styles.tiles}>
            <Tile
                icon="log-in"
                tone={tones.green}
                label={t('attendance.times.in')}
                value={day && timeOfDay(day.checkInAt)}
            />
            <Tile
                icon="log-out"
                tone={tones.red}
                label={t('attendance.times.out')}
                value={day?.checkOutAt && timeOfDay(day.checkOutAt)}
            />
            <Tile
                icon="clock"
                tone={tones.blue}
                label={t('attendance.times.worked')}
                value={day && timeWorked(day, now)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: space.sm },
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: space.xxs,
        paddingHorizontal: space.xs,
        paddingVertical: space.md,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.page,
    },
});
