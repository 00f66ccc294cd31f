import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { Text } from 'react-native';
import { colors } from '../constants/theme';
import { iconFont } from '../constants/typography';

/**
 * A Feather icon. It is decoration: the control around it carries the label.
 * The library's own component asks whether its font has loaded each time it mounts, which is slow in a browser.
 */
export function Glyph({ name, size = 20, color = colors.primary, style }) {
    return (
        <Text
            aria-hidden
            selectable={false}
            allowFontScaling={false}
            style={[{ fontSize: size, color }, style, iconFont]}
        >
            {name in codePoints ? String.fromCodePoint(codePoints[name]) : '?'}
        </Text>
    );
}
