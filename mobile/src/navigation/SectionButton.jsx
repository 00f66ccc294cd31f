import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Glyph } from '../components/Glyph';
import { Tappable } from '../components/Tappable';
import { colors, sizes, space } from '../constants/theme';

const useNoCount = () => 0;

export function SectionButton({ section: { title, icon, useCount = useNoCount }, isActive, onPress, style }) {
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
            <AppText variant={isActive ? 'label' : 'caption'} color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(title)}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
    icon: { paddingHorizontal: space.sm },
});
