import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes, space, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

/** Says that what is on screen may be out of date. A tap tries again. */
export function RetryBanner({ icon, message, onRetry, style }) {
    const { t } = useTranslation();
    return (
        <Tappable onPress={() => onRetry()} aria-live="polite" style={[styles.banner, style]}>
            <Glyph name={icon} size={16} color={tones.amber.ink} />
            <AppText variant="caption" color={tones.amber.ink} style={styles.message}>
                {message}
            </AppText>
            <AppText variant="label" color={tones.amber.ink}>
                {t('common.retry')}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        marginHorizontal: space.lg,
        marginTop: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radii.control,
        backgroundColor: tones.amber.ground,
    },
    message: { flex: 1 },
});
