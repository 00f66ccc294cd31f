import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarShape } from '../../components/gantt/BarShape';
import { TodayLine } from '../../components/gantt/GanttGrid';
import { dayOf, extentOf, focusOf, formatDay, rowsOf } from '../../components/gantt/timeline';
import { Glyph } from '../../components/Glyph';
import { colors, space } from '../../constants/theme';
import { useButtonLookup } from '../../hooks/useStatus';
import { useToday } from '../../hooks/useToday';

const MOST_ROWS = 6;
const ROW_HEIGHT = 26;
const BAR_HEIGHT = 14;

/** The tasks around today, fitted to the card. A tap opens the whole Gantt chart. */
export function TimelineCard({ tasks, onPress }) {
    const { t } = useTranslation();
    const buttonOf = useButtonLookup();
    const today = dayOf(useToday());
    const [width, setWidth] = useState(0);
    const allRows = useMemo(() => rowsOf(tasks), [tasks]);
    if (allRows.length === 0) return null;

    const start = Math.max(0, Math.min(focusOf(allRows, today).index - MOST_ROWS / 2, allRows.length - MOST_ROWS));
    const rows = allRows.slice(start, start + MOST_ROWS);
    const { first, last } = extentOf(rows);
    const dayWidth = width / (last - first + 1);
    const format = formatDay(first, 'YYYY') === formatDay(last, 'YYYY') ? 'D MMM' : 'MMM YYYY';
    return (
        <Card label={t('progress.openTimeline')} onPress={onPress}>
            <View style={styles.heading}>
                <AppText variant="strong" style={styles.grow}>
                    {t('progress.timeline')}
                </AppText>
                <Caption>{t('tasks.span', { start: formatDay(first, format), end: formatDay(last, format) })}</Caption>
                <Glyph name="chevron-right" size={16} color={colors.muted} />
            </View>
            <View style={styles.chart}>
                <View style={styles.titles}>
                    {rows.map(({ task }) => (
                        <View key={task.id} style={styles.row}>
                            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                                {task.title}
                            </AppText>
                        </View>
                    ))}
                </View>
                <View style={styles.grow} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
                    {rows.map((row) => {
                        const barWidth = Math.max(space.xs, (row.last - row.first + 1) * dayWidth);
                        const marginLeft = Math.max(0, Math.min(width - barWidth, (row.first - first) * dayWidth));
                        return (
                            <View key={row.task.id} style={[styles.row, { marginLeft }]}>
                                <BarShape
                                    width={barWidth}
                                    height={BAR_HEIGHT}
                                    color={buttonOf(row.task)?.color ?? colors.outline}
                                />
                            </View>
                        );
                    })}
                    {today >= first && today <= last && <TodayLine left={(today - first + 0.5) * dayWidth} />}
                </View>
            </View>
            {allRows.length > rows.length && (
                <Caption>{t('common.andMore', { count: allRows.length - rows.length })}</Caption>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    grow: { flex: 1, minWidth: 0 },
    chart: { flexDirection: 'row', gap: space.sm },
    titles: { width: '30%' },
    row: { height: ROW_HEIGHT, justifyContent: 'center' },
});
