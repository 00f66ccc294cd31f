import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pager } from '../device/Pager';
import { useAfterPaint } from '../hooks/useAfterPaint';

const ShownContext = createContext(true);

/** False inside a page that is mounted but swiped away. */
export const useIsSegmentShown = () => useContext(ShownContext);

/**
 * The pages under a `Segments` control, which takes the same list: `{ value, label, content }`. A page mounts
 * when first shown. One that `scrollsSideways` keeps its own swipes.
 */
export function SegmentPager({ segments, value, onChange }) {
    const index = Math.max(
        0,
        segments.findIndex((segment) => segment.value === value),
    );
    const [mounted, setMounted] = useState([segments[index]?.value]);
    function mount(position) {
        const wanted = segments[position]?.value;
        if (wanted !== undefined && !mounted.includes(wanted)) setMounted([...mounted, wanted]);
    }
    mount(index);
    // The control answers the tap, and the pages follow a frame later.
    const shown = useAfterPaint(index);
    const [lateSegments, lateMounted] = [useAfterPaint(segments), useAfterPaint(mounted)];
    const pages = lateSegments.filter((segment) => lateMounted.includes(segment.value));

    return (
        <Pager
            index={index}
            canSwipe={!segments[index]?.scrollsSideways}
            onChange={(position) => onChange(segments[position].value)}
            onPeek={mount}
        >
            {segments.map((segment, position) => (
                <View key={segment.value} aria-hidden={position !== index} style={styles.page}>
                    <ShownContext value={position === shown}>
                        {pages.find((page) => page.value === segment.value)?.content}
                    </ShownContext>
                </View>
            ))}
        </Pager>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
});
