import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Glyph } from '../components/Glyph';
import { Tappable } from '../components/Tappable';
import { colors, radii, sizes, space } from '../constants/theme';
import { weights } from '../constants/typography';
import { TIGHT_TEXT_SCALE } from '../utils/largeText';

const useNoCount = () => 0;

export function SectionButton({ section: { title, icon, useCount = useNoCount }, isActive, isNarrow, onPress, style }) {
    const { t } = useTranslation();
    const count = useCount();
    const ink = isActive ? colors.primary : colors.muted;
    const label = count > 0 ? `${t(title)}, ${t('chat.unread', { count })}` : t(title);
    return (
        <Tappable role="tab" label={label} aria-selected={isActive} onPress={onPress} style={[styles.button, style]}>
            <View style={styles.icon}>
                <Glyph name={icon} size={22} color={ink} />
                <CountBadge count={count} isOnCorner />
            </View>
            <AppText
                variant={isNarrow ? 'tiny' : 'caption'}
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                style={isActive && weights.semibold}
            >
                {t(title)}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.tabBar,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xxs,
        borderRadius: radii.card,
    },
    icon: { paddingHorizontal: space.sm },
});
