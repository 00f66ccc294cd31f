import { useRef, useState } from 'react';

const NEAR_THE_END = 120;
const AT_THE_END = 24;

/**
 * Tells whether the reader is near the end of the list, and keeps one who is at the very end there
 * when a row grows or the keyboard takes room. Spread `listProps` onto the list.
 */
export function useEndOfList(list, isWhole) {
    const [isNearEnd, setIsNearEnd] = useState(true);
    const measures = useRef({ offset: 0, content: 0, viewport: 0, isLoaded: false });
    const distance = ({ offset, content, viewport }) => content - viewport - offset;

    function resize(change) {
        const staysAtEnd = measures.current.isLoaded && isWhole && distance(measures.current) < AT_THE_END;
        Object.assign(measures.current, change);
        if (!staysAtEnd || distance(measures.current) <= 0) return;
        measures.current.offset += distance(measures.current);
        list.current?.getNativeScrollRef().scrollToEnd({ animated: false });
    }

    const listProps = {
        onLoad: () =>
            Object.assign(measures.current, { isLoaded: true, offset: list.current.getAbsoluteLastScrollOffset() }),
        onLayout: ({ nativeEvent }) => resize({ viewport: nativeEvent.layout.height }),
        onContentSizeChange: (width, content) => resize({ content }),
        onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
            measures.current.offset = contentOffset.y;
            setIsNearEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_THE_END);
        },
    };
    return { isNearEnd, listProps };
}
