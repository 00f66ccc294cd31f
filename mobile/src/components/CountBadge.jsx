import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { weights } from '../constants/typography';
import { TIGHT_TEXT_SCALE } from '../utils/largeText';
import { AppText } from './AppText';

/** The control around it says the count in its label. */
export function CountBadge({ count, prefix = '', isOnCorner, color = colors.errorText }) {
    if (!count) return null;
    return (
        <View aria-hidden style={[styles.badge, { backgroundColor: color }, isOnCorner && styles.corner]}>
            <AppText
                variant="tiny"
                color={colors.onDark}
                style={weights.semibold}
                numberOfLines={1}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
                {prefix + (count > 99 ? '99+' : count)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 18,
        minHeight: 18,
        paddingHorizontal: space.xs,
        borderRadius: radii.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
    corner: { position: 'absolute', top: -space.xs, right: -space.xs },
});
