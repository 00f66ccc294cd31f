import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export function Pill({ label, tone = tones.blue, icon, endIcon, style }) {
    return (
        <View style={[styles.pill, { backgroundColor: tone.ground }, style]}>
            {icon && <Glyph name={icon} size={12} color={tone.ink} />}
            <AppText variant="label" color={tone.ink} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
            {endIcon && <Glyph name={endIcon} size={12} color={tone.ink} />}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        maxWidth: '100%',
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radii.round,
    },
    label: { flexShrink: 1 },
});
