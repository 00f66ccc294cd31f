import { Platform } from 'react-native';

// Phones fall back to the system font for other scripts by themselves; a browser has to be told.
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const weights = {
    regular: { fontFamily: family('Poppins_400Regular') },
    medium: { fontFamily: family('Poppins_500Medium') },
    semibold: { fontFamily: family('Poppins_600SemiBold') },
    bold: { fontFamily: family('Poppins_700Bold') },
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
