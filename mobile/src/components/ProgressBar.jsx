import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Caption } from './AppText';
import { Meter } from './Meter';

/** `percent` runs from 0 to 100, and is written beside the bar unless it `isBare`. */
export function ProgressBar({ percent, label, color = colors.primary, isBare, style }) {
    const whole = Math.round(Math.min(100, Math.max(0, percent)));
    return (
        <Meter percent={whole} label={label} style={[styles.line, style]}>
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${whole}%`, backgroundColor: color }]} />
            </View>
            {!isBare && <Caption>{`${whole}%`}</Caption>}
        </Meter>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    track: { flex: 1, height: space.sm, borderRadius: radii.round, backgroundColor: colors.line, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.round },
});
