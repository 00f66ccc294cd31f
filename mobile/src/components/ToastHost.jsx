import { Pressable, StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radii, shadows, sizes, space, tones } from '../constants/theme';
import { AlertToast } from './AlertToast';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** It covers the header's buttons, so a tap puts it away. */
function Bubble({ icon, tone, text1, isVisible, hide }) {
    if (!isVisible) return null;
    return (
        <Pressable
            role="alert"
            tabIndex={-1}
            onPress={() => hide()}
            style={[styles.toast, { backgroundColor: tone.ground }]}
        >
            <Animated.View style={motion.pop}>
                <Glyph name={icon} color={tone.ink} />
            </Animated.View>
            <AppText variant="item" color={tone.ink} style={styles.text}>
                {text1}
            </AppText>
        </Pressable>
    );
}

const TOASTS = {
    info: (toast) => <AlertToast {...toast} />,
    success: (toast) => <Bubble icon="check-circle" tone={tones.green} {...toast} />,
    error: (toast) => <Bubble icon="alert-circle" tone={tones.red} {...toast} />,
};

export const ToastHost = () => <Toast config={TOASTS} topOffset={useSafeAreaInsets().top + space.lg} />;

const motion = css.create({
    pop: {
        animationName: { from: { transform: [{ scale: 0 }] }, '70%': { transform: [{ scale: 1.3 }] } },
        animationDuration: 450,
    },
});

const styles = StyleSheet.create({
    toast: {
        maxWidth: sizes.form,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        marginHorizontal: space.lg,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radii.card,
        boxShadow: shadows.floating,
    },
    text: { flexShrink: 1 },
});
