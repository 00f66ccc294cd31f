import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/AppText';
import { colors, radii, tones } from '../../constants/theme';
import { hasStreetMap, MapSurface } from '../../device/map';
import { useIsWide } from '../../hooks/useLayout';

const HEIGHTS = { phone: 200, tablet: 260 };
const MOST_OF_A_KIND = 200;

/** Places and people, as `device/map` takes them. The list beside it must say the same, for screen readers. */
export function AttendanceMap({ label, areas = [], pins = [], onPick }) {
    const { t } = useTranslation();
    const height = HEIGHTS[useIsWide() ? 'tablet' : 'phone'];
    if (areas.length + pins.length === 0 && !(onPick && hasStreetMap)) return null;
    return (
        <>
            <View role="img" aria-label={label} style={[styles.frame, { height }]}>
                <MapSurface
                    areas={areas.slice(0, MOST_OF_A_KIND)}
                    pins={pins.slice(0, MOST_OF_A_KIND)}
                    onPick={onPick}
                />
            </View>
            {pins.length > MOST_OF_A_KIND && (
                <Caption>{t('attendance.maps.tooMany', { count: MOST_OF_A_KIND })}</Caption>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    frame: {
        overflow: 'hidden',
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: tones.grey.ground,
    },
});
