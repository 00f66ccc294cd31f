import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

/** A choice that can be tapped. Its `role` is radio or checkbox when it shows `isOn`. */
export function Chip({ title, icon, endIcon, isOn, role = 'button', style, ...props }) {
    const ink = isOn ? tones.blue.ink : tones.grey.ink;
    return (
        <Tappable
            role={role}
            aria-checked={role === 'button' ? undefined : Boolean(isOn)}
            style={[styles.chip, isOn && styles.on, style]}
            {...props}
        >
            {icon && <Glyph name={icon} size={14} color={ink} />}
            <AppText variant="item" color={ink} numberOfLines={1} style={styles.title}>
                {title}
            </AppText>
            {endIcon && <Glyph name={endIcon} size={14} color={ink} />}
        </Tappable>
    );
}

export const chipRow = { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm };

const styles = StyleSheet.create({
    chip: {
        minWidth: sizes.touch,
        maxWidth: '100%',
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.md,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    on: { borderColor: colors.primary, backgroundColor: tones.blue.ground },
    title: { flexShrink: 1 },
});
