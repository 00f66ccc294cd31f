import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, space, tones } from '../../constants/theme';
import { calendarDate } from '../../utils/dates';

const HEIGHT = 84;
const INSET = 7;
const GUIDES = [100, 50, 0];
const DOT_COLORS = { onTrack: colors.success, atRisk: colors.warning, late: colors.error };

const yOf = (percent) => INSET + (HEIGHT - 2 * INSET) * (1 - percent / 100);

/** The space's percentage at each of its `updates`, which come newest first, placed by when they were posted. */
export function PercentChart({ updates }) {
    const { t } = useTranslation();
    const [width, setWidth] = useState(0);
    if (updates.length < 2) return null;

    const history = [...updates].reverse();
    const [from, to] = [history[0], updates[0]].map(({ createdAt }) => Date.parse(createdAt));
    const xOf = ({ createdAt }) => INSET + ((width - 2 * INSET) * (Date.parse(createdAt) - from)) / (to - from || 1);
    const line = history.map((update) => `${xOf(update)},${yOf(update.percent)}`).join(' ');
    const spoken = history.map(({ percent, createdAt }) =>
        t('progress.chartPoint', { percent, date: calendarDate(createdAt) }),
    );
    return (
        <Card accessible role="img" aria-label={`${t('progress.chart')}: ${spoken.join(', ')}`}>
            <AppText variant="strong">{t('progress.chart')}</AppText>
            <View style={styles.chart}>
                <View style={styles.axis}>
                    {GUIDES.map((percent) => (
                        <Caption key={percent} variant="tiny" allowFontScaling={false}>{`${percent}%`}</Caption>
                    ))}
                </View>
                <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
                    <Svg width={width} height={HEIGHT}>
                        <Polygon
                            points={`${INSET},${yOf(0)} ${line} ${xOf(updates[0])},${yOf(0)}`}
                            fill={tones.blue.ground}
                        />
                        {GUIDES.map((percent) => (
                            <Line
                                key={percent}
                                x1={0}
                                x2={width}
                                y1={yOf(percent)}
                                y2={yOf(percent)}
                                stroke={colors.line}
                            />
                        ))}
                        <Polyline points={line} fill="none" stroke={colors.primary} strokeWidth={2} />
                        {history.map((update) => (
                            <Circle
                                key={update.id}
                                cx={xOf(update)}
                                cy={yOf(update.percent)}
                                r={5}
                                fill={DOT_COLORS[update.health]}
                                stroke={colors.card}
                            />
                        ))}
                    </Svg>
                    <View style={styles.dates}>
                        <Caption variant="tiny">{calendarDate(from)}</Caption>
                        <Caption variant="tiny">{calendarDate(to)}</Caption>
                    </View>
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: space.sm },
    axis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
    plot: { flex: 1, minWidth: 0 },
    dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
