import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, sizes, space } from '../../constants/theme';
import { dotted } from '../../utils/dotted';
import { unsentText } from '../../utils/taskWords';
import { AppText, Caption } from '../AppText';
import { Tappable } from '../Tappable';
import { GanttBar, ROW_HEIGHT } from './GanttBar';
import { AxisLabels, GridLines, TodayLine } from './GanttGrid';
import { GanttToolbar } from './GanttToolbar';
import { focusOf, formatDay, SCALES } from './timeline';
import { useChartWindow } from './useChartWindow';

const TITLES_SHARE = 0.3;
const WIDEST_TITLES = 220;

const RowTitle = memo(function RowTitle({ row: { task, first }, index, status, goTo }) {
    const { t } = useTranslation();
    return (
        <Tappable
            label={t('tasks.scrollTo', { title: task.title })}
            onPress={() => goTo(first)}
            style={[styles.title, { top: index * ROW_HEIGHT }]}
        >
            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {task.title}
            </AppText>
            <Caption variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {dotted(status, unsentText(task))}
            </Caption>
        </Tappable>
    );
});

/** The scrolling part of `Gantt`, once its size is known. It draws only what is on or near the screen. */
export function GanttChart({ rows, today, size, scaleName, onScale, buttonOf, footRoom, onOpen, onMove }) {
    const scale = SCALES[scaleName];
    const { dayWidth } = scale;
    const titlesWidth = Math.round(Math.min(WIDEST_TITLES, size.width * TITLES_SHARE));
    const width = size.width - titlesWidth;
    const chart = useChartWindow({ rows, today, dayWidth, width, height: size.height });
    const { origin, days, dayInView, firstRow, endRow, scrolled, goTo } = chart;
    const axisPlace = useAnimatedStyle(() => ({ transform: [{ translateX: -scrolled.value }] }));

    const nearRows = rows.slice(firstRow, endRow);
    const grid = { days, origin, scale, today };
    return (
        <>
            <GanttToolbar
                scaleName={scaleName}
                onScale={onScale}
                onToday={() => goTo(today, focusOf(rows, today).index)}
                onStep={(direction) => goTo(dayInView + direction * Math.floor(width / dayWidth - 1))}
            />
            <View style={styles.axis}>
                <View style={[styles.corner, { width: titlesWidth }]}>
                    <AppText variant="label" numberOfLines={1}>
                        {formatDay(dayInView, scale.period)}
                    </AppText>
                </View>
                <View aria-hidden style={styles.axisWindow}>
                    <Animated.View style={[styles.fill, axisPlace]}>
                        <AxisLabels {...grid} />
                    </Animated.View>
                </View>
            </View>
            <ScrollView
                testID="gantt-rows"
                scrollEventThrottle={16}
                contentContainerStyle={styles.grow}
                {...chart.uprightProps}
            >
                <View style={[styles.body, { minHeight: rows.length * ROW_HEIGHT + footRoom }]}>
                    <View style={[styles.titles, { width: titlesWidth }]}>
                        {nearRows.map((row, offset) => (
                            <RowTitle
                                key={row.task.id}
                                row={row}
                                index={firstRow + offset}
                                status={buttonOf(row.task)?.label}
                                goTo={goTo}
                            />
                        ))}
                    </View>
                    <Animated.ScrollView
                        testID="gantt-days"
                        horizontal
                        tabIndex={0}
                        scrollEventThrottle={16}
                        showsHorizontalScrollIndicator={false}
                        {...chart.sidewaysProps}
                    >
                        <View style={{ width: chart.contentWidth }}>
                            <GridLines {...grid} />
                            {nearRows.map(
                                (row, offset) =>
                                    row.first <= days.last &&
                                    row.last >= days.first && (
                                        <GanttBar
                                            key={row.task.id}
                                            row={row}
                                            index={firstRow + offset}
                                            button={buttonOf(row.task)}
                                            origin={origin}
                                            from={Math.max(row.first, days.first)}
                                            to={Math.min(row.last, days.last)}
                                            dayWidth={dayWidth}
                                            onOpen={onOpen}
                                            onMove={onMove}
                                        />
                                    ),
                            )}
                            {today >= days.first && today <= days.last && (
                                <TodayLine left={(today - origin + 0.5) * dayWidth} />
                            )}
                        </View>
                    </Animated.ScrollView>
                </View>
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    axis: {
        height: sizes.touch,
        flexDirection: 'row',
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    corner: { justifyContent: 'center', paddingLeft: space.lg, borderRightWidth: 1, borderColor: colors.line },
    axisWindow: { flex: 1, overflow: 'hidden' },
    body: { flexGrow: 1, flexDirection: 'row', backgroundColor: colors.card },
    titles: { borderRightWidth: 1, borderColor: colors.line },
    title: {
        position: 'absolute',
        left: space.lg,
        right: space.xs,
        height: ROW_HEIGHT,
        justifyContent: 'center',
    },
});
