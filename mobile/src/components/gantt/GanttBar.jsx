import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, sizes, space } from '../../constants/theme';
import { feelTap } from '../../device/haptics';
import { holdTouchesWhile } from '../../device/touches';
import { useStillTap } from '../../hooks/useStillTap';
import { spanText } from '../../utils/taskWords';
import { AppText } from '../AppText';
import { BarShape } from './BarShape';
import { formatDay } from './timeline';

export const ROW_HEIGHT = sizes.touch;

const BAR_HEIGHT = 20;
const NARROWEST = 4;
const LONG_PRESS_MS = 350;

/** A long press, then a drag. `shift` is the whole days moved so far, or null while the bar is at rest. */
function useDayDrag(dayWidth, onDrop) {
    const [shift, setShift] = useState(null);
    const daysIn = ({ translationX }) => Math.round(translationX / dayWidth);
    const gesture = Gesture.Pan()
        .runOnJS(true)
        .enabled(Boolean(onDrop))
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(() => {
            feelTap();
            setShift(0);
        })
        .onUpdate((event) => setShift(daysIn(event)))
        .onEnd((event, isDropped) => isDropped && daysIn(event) !== 0 && onDrop(daysIn(event)))
        .onFinalize(() => setShift(null));
    return { gesture, shift };
}

/** One task. Only its part between the days `from` and `to` is drawn; `origin` is the day at the chart's left edge. */
export const GanttBar = memo(function GanttBar({ row, index, button, origin, from, to, dayWidth, onOpen, onMove }) {
    const { t } = useTranslation();
    const { task, first, last } = row;
    const { gesture, shift } = useDayDrag(dayWidth, onMove && ((days) => onMove(task, days)));
    const isDragged = shift !== null;

    const target = useRef(null);
    useEffect(() => holdTouchesWhile(target.current, () => isDragged), [isDragged]);
    const tap = useStillTap(() => onOpen(task));

    const width = Math.max(NARROWEST, (to - from + 1) * dayWidth);
    const reach = Math.max(0, (sizes.touch - width) / 2);
    const doneDays = button?.isDone ? 0 : ((last - first + 1) * (task.percent ?? 0)) / 100 - (from - first);
    return (
        <GestureDetector gesture={gesture} touchAction="manipulation">
            <View
                ref={target}
                collapsable={false}
                style={[styles.place, { top: index * ROW_HEIGHT, left: (from - origin + shift) * dayWidth - reach }]}
            >
                <Pressable
                    role="button"
                    aria-label={[task.title, spanText(task), button?.label].filter(Boolean).join(', ')}
                    {...tap}
                    style={({ pressed }) => [styles.target, { paddingHorizontal: reach }, pressed && styles.pressed]}
                >
                    <BarShape
                        testID="gantt-bar"
                        width={width}
                        height={isDragged ? BAR_HEIGHT + space.sm : BAR_HEIGHT}
                        color={button?.color ?? colors.outline}
                        doneWidth={doneDays * dayWidth}
                    />
                </Pressable>
                {isDragged && (
                    <View style={[styles.hint, index === 0 ? styles.under : styles.over]}>
                        <AppText variant="label" color={colors.onDark} style={styles.hintText}>
                            {t('tasks.span', {
                                start: formatDay(first + shift, 'D MMM'),
                                end: formatDay(last + shift, 'D MMM'),
                            })}
                        </AppText>
                    </View>
                )}
            </View>
        </GestureDetector>
    );
});

const styles = StyleSheet.create({
    place: { position: 'absolute' },
    target: { height: ROW_HEIGHT, justifyContent: 'center' },
    pressed: { opacity: 0.75 },
    hint: { position: 'absolute', left: 0, width: sizes.form, alignItems: 'flex-start', pointerEvents: 'none' },
    over: { bottom: ROW_HEIGHT },
    under: { top: ROW_HEIGHT },
    hintText: { paddingHorizontal: space.sm, borderRadius: radii.tail, backgroundColor: colors.text },
});
