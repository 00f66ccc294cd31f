import { configureFonts } from 'react-native-paper';
// Paper's Babel plugin does not know this export, and would bring in all of the library for it.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';
import { colors, tones } from './theme';
import { weights } from './typography';

export const materialTheme = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: weights.regular }),
    colors: { ...MD3LightTheme.colors, primary: colors.primary, primaryContainer: tones.blue.ground },
};
