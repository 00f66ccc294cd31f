import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { colors, space, tones } from '../../constants/theme';
import { textStyles } from '../../constants/typography';
import { distanceText } from '../../utils/attendanceWords';
import { layOutPlan, PIN_RADIUS } from './planLayout';

function Words({ variant, ...props }) {
    const { fontFamily, fontSize } = textStyles[variant];
    return <Text fontFamily={fontFamily} fontSize={fontSize} textAnchor="middle" {...props} />;
}

function gridPath({ width, height }, step) {
    const stops = (length) => Array.from({ length: Math.ceil(length / step) }, (_, n) => space.md + n * step);
    return [...stops(width).map((x) => `M${x} 0V${height}`), ...stops(height).map((y) => `M0 ${y}H${width}`)].join('');
}

function Drawing({ size, plan: { circles, labels, pins, square } }) {
    const scale = { from: space.md, to: space.md + square.size, y: space.md };
    return (
        <Svg {...size}>
            <Path d={gridPath(size, square.size)} stroke={colors.line} />
            {circles.map(({ id, x, y, radius }) => (
                <G key={id}>
                    <Circle cx={x} cy={y} r={radius} fill={colors.accent} fillOpacity={0.2} stroke={colors.accent} />
                    <Circle cx={x} cy={y} r={3} fill={colors.primary} />
                </G>
            ))}
            {labels.map(({ id, x, y, text }) => (
                <Words key={id} variant="label" x={x} y={y} fill={colors.primary}>
                    {text}
                </Words>
            ))}
            {pins.map(({ id, x, y, mark, count }) => (
                <G key={id}>
                    <Circle cx={x} cy={y} r={PIN_RADIUS} fill={tones.green.ink} stroke={colors.card} strokeWidth={2} />
                    <Words variant="tiny" x={x} y={y + 3.5} fill={colors.onDark}>
                        {count > 1 ? `×${count}` : mark}
                    </Words>
                </G>
            ))}
            <Path
                d={`M${scale.from} ${scale.y - space.xs}V${scale.y}H${scale.to}v${-space.xs}`}
                fill="none"
                stroke={tones.grey.ink}
            />
            <Words
                variant="tiny"
                textAnchor="start"
                x={scale.to + space.xs}
                y={scale.y + space.xxs}
                fill={tones.grey.ink}
            >
                {distanceText(square.metres)}
            </Words>
        </Svg>
    );
}

/** A map without streets, so that no position is ever sent to a tile server. It needs something to show. */
export function Plan({ areas, pins, onPick }) {
    const [size, setSize] = useState(null);
    const plan = size && layOutPlan(size, areas, pins);

    // A browser's click has no `locationX`.
    const pick = ({ nativeEvent: tap }) =>
        onPick(plan.positionAt(tap.locationX ?? tap.offsetX, tap.locationY ?? tap.offsetY));

    return (
        <View
            testID="plan-frame"
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent: { layout } }) =>
                layout.width > 0 && setSize({ width: layout.width, height: layout.height })
            }
        >
            {plan && <Drawing size={size} plan={plan} />}
            {plan && onPick && (
                <Pressable testID="plan" aria-hidden tabIndex={-1} onPress={pick} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}
