import { startTransition, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { ROW_HEIGHT } from './GanttBar';
import { extentOf, focusOf, rangeAround } from './timeline';

/** What is drawn changes in steps of this many points, with one step to spare on every side. */
const STEP = 4 * ROW_HEIGHT;

/** A day that the chart is sent to lands this far from its left edge. */
const LEAD = 40;

const topRowFor = (index, rowsShown) => Math.max(0, index - Math.floor(rowsShown / 2));

/** Follows the chart's two scroll views, and says which days and rows are near enough to draw. */
export function useChartWindow({ rows, today, dayWidth, width, height }) {
    const sideways = useAnimatedRef();
    const scrolled = useScrollOffset(sideways);
    const upright = useRef(null);
    const hasBeenLaidOut = useRef(false);
    const extent = useMemo(() => extentOf(rows), [rows]);
    const [lead, stepDays, shownDays] = [LEAD, STEP, width].map((points) => Math.ceil(points / dayWidth));
    const rowsShown = Math.ceil(height / ROW_HEIGHT);
    const [destination, setDestination] = useState(() => {
        // It opens with a little of the past in view, where there is one.
        const { index, day } = focusOf(rows, today);
        return { index: topRowFor(index, rowsShown), day: Math.max(extent.first, day - Math.floor(shownDays / 3)) };
    });
    const [near, setNear] = useState(destination);
    const range = rangeAround(destination.day, extent, shownDays + lead);
    const origin = range.first;
    const contentWidth = (range.last - origin + 1) * dayWidth;

    // The day at the lead stays put when the scale changes or an edit moves the chart's first day.
    const dayAtLead = useRef(destination.day);
    function align() {
        const x = Math.max(0, Math.min((dayAtLead.current - origin) * dayWidth - LEAD, contentWidth - width));
        sideways.current?.scrollTo({ x, animated: false });
        scrolled.set(x);
    }
    const showRow = () => {
        if (destination.index === undefined) return;
        upright.current?.scrollTo({ y: destination.index * ROW_HEIGHT, animated: false });
    };
    /* eslint-disable react-hooks/exhaustive-deps -- Each runs for what moves its own axis. */
    useLayoutEffect(() => {
        dayAtLead.current = destination.day;
        showRow();
    }, [destination]);
    useLayoutEffect(() => void align(), [destination, origin, dayWidth]);
    /* eslint-enable react-hooks/exhaustive-deps */

    /** Brings a day into view, and the row at `index` if there is one. */
    const goTo = useCallback(
        (day, index) => {
            setDestination({ day, index: index === undefined ? undefined : topRowFor(index, rowsShown) });
            setNear((now) => ({ ...now, day }));
        },
        [rowsShown],
    );

    // A step is drawn before it comes into view, so the work may be spread over several frames.
    const moveNear = (part, value) =>
        startTransition(() => setNear((now) => (now[part] === value ? now : { ...now, [part]: value })));
    const firstDay = Math.floor((near.day - lead) / stepDays) * stepDays - stepDays;
    const [first, last] = [Math.max(origin, firstDay), Math.min(range.last, firstDay + shownDays + 3 * stepDays)];
    const days = useMemo(() => ({ first, last }), [first, last]);
    const firstRow = Math.max(0, Math.min(near.index, rows.length - rowsShown) - STEP / ROW_HEIGHT);

    return {
        origin,
        contentWidth,
        scrolled,
        dayInView: near.day,
        days,
        firstRow,
        endRow: firstRow + rowsShown + (3 * STEP) / ROW_HEIGHT,
        goTo,
        sidewaysProps: {
            ref: sideways,
            // A phone cannot scroll to a place until the content has been laid out.
            onContentSizeChange: align,
            onScroll({ nativeEvent: { contentOffset, contentSize } }) {
                // An event from before the scale changed would name the wrong day.
                if (Math.abs(contentSize.width - contentWidth) > 2) return;
                dayAtLead.current = origin + (contentOffset.x + LEAD) / dayWidth;
                moveNear('day', Math.round(dayAtLead.current));
            },
        },
        uprightProps: {
            ref: upright,
            onContentSizeChange() {
                if (!hasBeenLaidOut.current) showRow();
                hasBeenLaidOut.current = true;
            },
            onScroll: ({ nativeEvent }) =>
                moveNear('index', Math.floor(nativeEvent.contentOffset.y / STEP) * (STEP / ROW_HEIGHT)),
        },
    };
}
