import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../constants/theme';
import { keyboardDismissMode } from '../device/inputs';
import { returnFocus } from '../device/keys';
import { useAfterPaint } from '../hooks/useAfterPaint';
import { useFootRoom } from '../hooks/useFootRoom';
import { useIsOnTop } from '../hooks/useIsInFront';
import { useIsWide, useOpenBeside } from '../hooks/useLayout';
import { linesFor, TIGHT_TEXT_SCALE } from '../utils/largeText';
import { AppText } from './AppText';
import { HeaderBackdrop } from './HeaderBackdrop';
import { OfflineBanner } from './OfflineBanner';
import { RoundButton } from './RoundButton';

/** The navigator says how to leave a screen, where there is a way. */
export const GoBackContext = createContext(null);

/** The header answers a tap, and the content follows a frame later. Under a link's screen, it waits to be uncovered. */
function useHasContent() {
    const isOnTop = useIsOnTop();
    const [hasBeenOnTop, setHasBeenOnTop] = useState(isOnTop);
    if (isOnTop && !hasBeenOnTop) setHasBeenOnTop(true);
    return useAfterPaint(hasBeenOnTop, false);
}

/** A screen under the gradient header. `actions` are round buttons; `below` is for segments or a search field. */
export function Page({ title, subtitle, actions, below, children }) {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const goBack = useContext(GoBackContext);
    const isListPane = Boolean(useOpenBeside());
    const hasContent = useHasContent();
    useEffect(() => returnFocus, []);
    return (
        <View style={styles.page}>
            <View style={[styles.header, { paddingTop: top + (useIsWide() ? space.xl : space.lg) }]}>
                <HeaderBackdrop />
                <View style={styles.bar}>
                    {goBack && <RoundButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
                    <View style={styles.titles}>
                        <AppText
                            variant={goBack || subtitle ? 'heading' : 'title'}
                            color={colors.onDark}
                            role="heading"
                            numberOfLines={linesFor(1)}
                            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                        >
                            {title}
                        </AppText>
                        {Boolean(subtitle) && (
                            <AppText variant="caption" color={colors.onDark} numberOfLines={1}>
                                {subtitle}
                            </AppText>
                        )}
                    </View>
                    {actions}
                </View>
                {below}
            </View>
            {!isListPane && <OfflineBanner />}
            {hasContent && children}
        </View>
    );
}

/** A page's content, for when it is not one long list. */
export function PageScroll({ hasAddButton, children }) {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={keyboardDismissMode}
            contentContainerStyle={[styles.content, { paddingBottom: useFootRoom(hasAddButton) }]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    header: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
    bar: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    titles: { flex: 1 },
    content: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', padding: space.lg, gap: space.md },
});
