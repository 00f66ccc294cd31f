import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';
import { colors } from '../constants/theme';

const QUIET_ZONE = 2;

export function QrCode({ text, label, size = 180 }) {
    const { side, path } = useMemo(() => {
        const modules = toQR(text);
        const count = Math.sqrt(modules.length);
        const square = (isDark, index) => (isDark ? `M${index % count} ${Math.floor(index / count)}h1v1h-1z` : '');
        return { side: count + 2 * QUIET_ZONE, path: Array.from(modules, square).join('') };
    }, [text]);
    return (
        <View role="img" aria-label={label}>
            <Svg width={size} height={size} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}>
                <Path d={path} fill={colors.text} />
            </Svg>
        </View>
    );
}
