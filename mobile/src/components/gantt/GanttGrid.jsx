import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../constants/theme';
import { AppText, Caption } from '../AppText';
import { formatDay, isWeekend, ticksIn } from './timeline';

// Both take the `days` to draw, the `origin` day at the chart's left edge, the `scale` and `today`.

const boxOf = (tick, origin, { dayWidth }) => ({ left: (tick.first - origin) * dayWidth, width: tick.days * dayWidth });

export const AxisLabels = memo(function AxisLabels({ days, origin, scale, today }) {
    return ticksIn(days, scale).map((tick) => {
        const isNow = today >= tick.first && today < tick.first + tick.days;
        return (
            <View
                key={tick.first}
                testID={`gantt-tick-${formatDay(tick.first, 'YYYY-MM-DD')}`}
                style={[styles.label, !scale.above && styles.fromLine, boxOf(tick, origin, scale)]}
            >
                {scale.above && (
                    <Caption variant="tiny" allowFontScaling={false}>
                        {formatDay(tick.first, scale.above)}
                    </Caption>
                )}
                <AppText
                    variant={isNow ? 'label' : 'caption'}
                    color={isNow ? colors.errorText : colors.text}
                    allowFontScaling={false}
                >
                    {formatDay(tick.first, scale.tick)}
                </AppText>
            </View>
        );
    });
});

export const GridLines = memo(function GridLines({ days, origin, scale }) {
    return ticksIn(days, scale).map((tick) => (
        <View
            key={tick.first}
            style={[
                styles.column,
                tick.days === 1 && isWeekend(tick.first) && styles.weekend,
                boxOf(tick, origin, scale),
            ]}
        />
    ));
});

export const TodayLine = ({ left }) => <View testID="gantt-today" style={[styles.today, { left: left - 1 }]} />;

const styles = StyleSheet.create({
    label: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
    fromLine: { alignItems: 'flex-start', paddingLeft: space.xs },
    column: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderColor: tones.grey.ground },
    weekend: { backgroundColor: colors.page },
    today: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.error, pointerEvents: 'none' },
});
