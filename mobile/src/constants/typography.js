import { Platform } from 'react-native';

// For other scripts, phones fall back to the system font by themselves. A browser has to be told, and of the weight too.
const face = (name, fontWeight) =>
    Platform.select({
        web: { fontFamily: `${name}, system-ui, sans-serif`, fontWeight },
        default: { fontFamily: name },
    });

export const weights = {
    regular: face('Poppins_400Regular', '400'),
    medium: face('Poppins_500Medium', '500'),
    semibold: face('Poppins_600SemiBold', '600'),
    bold: face('Poppins_700Bold', '700'),
};

const style = (fontSize, lineHeight, weight) => ({ fontSize, lineHeight, ...weights[weight] });

export const textStyles = {
    display: style(28, 36, 'bold'),
    title: style(24, 32, 'semibold'),
    figure: style(20, 28, 'semibold'),
    heading: style(18, 26, 'semibold'),
    subheading: style(16, 24, 'semibold'),
    // Below 16, a phone's browser zooms in on a focused field.
    input: style(16, 22, 'regular'),
    strong: style(14, 21, 'semibold'),
    item: style(14, 21, 'medium'),
    body: style(14, 21, 'regular'),
    label: style(12, 18, 'semibold'),
    caption: style(12, 18, 'regular'),
    tiny: style(10, 14, 'medium'),
};

export const monospace = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

export const iconFont = { fontFamily: 'feather', fontWeight: 'normal', fontStyle: 'normal' };
