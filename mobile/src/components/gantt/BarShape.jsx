import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

/** A bar in its status colour. A line along it shows `doneWidth`, the part reported as finished. */
export function BarShape({ width, height, color, doneWidth = 0, testID }) {
    const radius = Math.min(height, width) / 2;
    const lineWidth = Math.min(doneWidth, width - radius) - radius;
    return (
        <Svg width={width} height={height} aria-hidden>
            <Rect testID={testID} width={width} height={height} rx={radius} fill={color} />
            {lineWidth > 0 && (
                <Rect x={radius} y={height / 2 - 2} width={lineWidth} height={4} rx={2} fill={colors.card} />
            )}
        </Svg>
    );
}
