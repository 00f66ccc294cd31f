import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, shadows, sizes, space } from '../../../constants/theme';
import { feelTap } from '../../../device/haptics';
import { Glyph } from '../../Glyph';

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** Rows of one height, each with a grip to drag it by. `onMove(item, index)` says where it was dropped. */
export function SortableRows({ items, renderRow, onMove }) {
    const [height, setHeight] = useState(0);
    const [drag, setDrag] = useState(null);
    const rowHeight = height / items.length || sizes.field;
    const landingOf = (index, distance) => clamp(index + Math.round(distance / rowHeight), 0, items.length - 1);

    const gestureOf = (item, index) =>
        Gesture.Pan()
            .runOnJS(true)
            .withTestId(`grip ${index}`)
            .minDistance(space.xxs)
            .onStart(feelTap)
            .onUpdate(({ translationY }) => setDrag({ index, distance: translationY }))
            .onEnd(({ translationY }, isDropped) => isDropped && onMove(item, landingOf(index, translationY)))
            .onFinalize(() => setDrag(null));

    function shiftOf(index) {
        if (!drag) return 0;
        if (index === drag.index) return clamp(drag.distance, -index * rowHeight, height - (index + 1) * rowHeight);
        const landing = landingOf(drag.index, drag.distance);
        if (index > drag.index && index <= landing) return -rowHeight;
        return index < drag.index && index >= landing ? rowHeight : 0;
    }

    return (
        <View style={styles.rows} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
            {items.map((item, index) => (
                <View
                    key={item.id}
                    style={[
                        styles.row,
                        index === drag?.index && styles.lifted,
                        { transform: [{ translateY: shiftOf(index) }] },
                    ]}
                >
                    <View style={styles.content}>{renderRow(item)}</View>
                    <GestureDetector gesture={gestureOf(item, index)}>
                        <View testID="grip" aria-hidden collapsable={false} style={styles.grip}>
                            <Glyph name="menu" color={colors.muted} />
                        </View>
                    </GestureDetector>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
    row: { flexDirection: 'row', borderRadius: radii.control },
    lifted: { zIndex: 1, backgroundColor: colors.card, boxShadow: shadows.floating },
    content: { flex: 1 },
    grip: { width: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
