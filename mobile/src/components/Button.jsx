import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, space, tones } from '../constants/theme';
import { feelTap } from '../device/haptics';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

const LOOKS = {
    primary: { ground: colors.primary, ink: colors.onDark },
    outline: { ground: colors.card, ink: colors.text, edge: colors.outline },
    tinted: tones.blue,
    plain: { ground: 'transparent', ink: colors.primary },
    danger: tones.red,
};

export function Button({ title, icon, look = 'primary', isBusy, disabled, onPress, style, label = title }) {
    const { ground, ink, edge = 'transparent' } = LOOKS[look];
    return (
        <Tappable
            label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            onPress={() => {
                feelTap();
                onPress();
            }}
            style={[styles.button, { backgroundColor: ground, borderColor: edge }, style]}
        >
            {isBusy ? (
                <ActivityIndicator color={ink} aria-hidden />
            ) : (
                icon && <Glyph name={icon} size={16} color={ink} />
            )}
            <AppText variant="strong" color={ink} isCentered style={styles.title}>
                {title}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radii.control,
        borderWidth: 1,
    },
    title: { flexShrink: 1 },
});
