import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { CountBadge } from './CountBadge';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

const LOOKS = {
    glass: { ground: colors.glass, ink: colors.onDark },
    solid: { ground: colors.primary, ink: colors.onDark },
    plain: { ground: 'transparent', ink: colors.primary },
    quiet: { ground: 'transparent', ink: colors.muted },
};

/** An icon alone, so `label` is required. `glass` is for the header. */
export function RoundButton({ icon, look = 'glass', count, style, ...props }) {
    const { ground, ink } = LOOKS[look];
    return (
        <Tappable style={[styles.button, { backgroundColor: ground }, style]} {...props}>
            <Glyph name={icon} color={ink} />
            <CountBadge count={count} isOnCorner />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touch,
        height: sizes.touch,
        borderRadius: radii.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
