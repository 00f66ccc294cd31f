import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, tones } from './theme';
import { weights } from './typography';

export const materialTheme = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: weights.regular }),
    colors: { ...MD3LightTheme.colors, primary: colors.primary, primaryContainer: tones.blue.ground },
};
