import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

/** Swipeable pages, one to a child. `onPeek` hears of a page as it starts to slide into view. */
export function Pager({ index, canSwipe, onChange, onPeek, children }) {
    const pager = useRef(null);
    const [initialPage] = useState(index);
    const shownIndex = useRef(index);

    useEffect(() => {
        if (shownIndex.current !== index) pager.current.setPageWithoutAnimation(index);
        shownIndex.current = index;
    }, [index]);

    return (
        <PagerView
            ref={pager}
            initialPage={initialPage}
            scrollEnabled={canSwipe}
            onPageScroll={({ nativeEvent: { position, offset } }) =>
                offset > 0 && onPeek(position < shownIndex.current ? position : position + 1)
            }
            onPageSelected={({ nativeEvent: { position } }) => {
                if (position === shownIndex.current) return;
                shownIndex.current = position;
                onChange(position);
            }}
            style={styles.pager}
        >
            {children}
        </PagerView>
    );
}

const styles = StyleSheet.create({
    pager: { flex: 1 },
});
