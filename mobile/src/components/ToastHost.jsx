import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radii, shadows, sizes, space, tones } from '../constants/theme';
import { AlertToast } from './AlertToast';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

function Bubble({ icon, tone, text1, isVisible }) {
    if (!isVisible) return null;
    return (
        <View role="alert" style={[styles.toast, { backgroundColor: tone.ground }]}>
            <Glyph name={icon} color={tone.ink} />
            <AppText variant="item" color={tone.ink} style={styles.text}>
                {text1}
            </AppText>
        </View>
    );
}

const TOASTS = {
    info: (toast) => <AlertToast {...toast} />,
    success: (toast) => <Bubble icon="check-circle" tone={tones.green} {...toast} />,
    error: (toast) => <Bubble icon="alert-circle" tone={tones.red} {...toast} />,
};

export const ToastHost = () => <Toast config={TOASTS} topOffset={useSafeAreaInsets().top + space.lg} />;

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
