import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Glyph } from '../../components/Glyph';
import { colors, space, tones } from '../../constants/theme';
import { endGuestPreview } from '../../store/guestPreview';

/** Stays above every screen while staff view a space as a guest, with the way out. */
export function PreviewFrame({ guestName, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const insetsBelow = useMemo(() => ({ ...insets, top: 0 }), [insets]);
    return (
        <View style={styles.frame}>
            <View style={[styles.bar, { paddingTop: insets.top + space.sm }]}>
                <Glyph name="eye" color={colors.onDark} />
                <View style={styles.words}>
                    <AppText variant="strong" color={colors.onDark} numberOfLines={1}>
                        {t('spaces.viewingAs', { name: guestName })}
                    </AppText>
                    <AppText variant="caption" color={colors.onDark} numberOfLines={1}>
                        {t('spaces.previewHint')}
                    </AppText>
                </View>
                <Button look="outline" title={t('spaces.endPreview')} onPress={endGuestPreview} />
            </View>
            <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1 },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingBottom: space.sm,
        backgroundColor: tones.violet.ink,
    },
    words: { flex: 1 },
});
