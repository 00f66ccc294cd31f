import { useRef, useState } from 'react';

const NEAR_THE_END = 120;
const AT_THE_END = 24;
const A_MOMENT_MS = 1000;

const distance = ({ offset, content, viewport }) => content - viewport - offset;
const isMeasured = ({ isLoaded, content, viewport }) => isLoaded && content > 0 && viewport > 0;
const wasJustNow = (time) => Date.now() - time < A_MOMENT_MS;

/**
 * Tells whether the reader is near the end of the list, and holds one who is at the very end there
 * when rows arrive or grow or the keyboard takes room. Spread `listProps` onto the list.
 */
export function useEndOfList(list, { isWhole, opensAtEnd }) {
    const [isNearEnd, setIsNearEnd] = useState(true);
    const measures = useRef({ offset: 0, content: 0, viewport: 0, isLoaded: false, changedAt: 0, handledAt: 0 });
    const isHeld = useRef(opensAtEnd);

    function holdEnd() {
        if (!isMeasured(measures.current) || !isHeld.current || !isWhole || distance(measures.current) <= 0) return;
        measures.current.offset += distance(measures.current);
        list.current?.getNativeScrollRef().scrollToEnd({ animated: false });
    }

    function resize(change) {
        isHeld.current ||= isMeasured(measures.current) && isWhole && distance(measures.current) < AT_THE_END;
        Object.assign(measures.current, change, { changedAt: Date.now() });
        holdEnd();
    }

    /** A list whose content is changing moves by itself, so then only a hand on it counts as the reader. */
    function isMovedByReader(scrolled) {
        const { isLoaded, content, changedAt, handledAt } = measures.current;
        const isChanging = !isLoaded || wasJustNow(changedAt) || Math.abs(scrolled.content - content) >= 1;
        return !isChanging || wasJustNow(handledAt);
    }

    const onHand = () => (measures.current.handledAt = Date.now());

    const listProps = {
        onLoad: () =>
            Object.assign(measures.current, { isLoaded: true, offset: list.current.getAbsoluteLastScrollOffset() }),
        onLayout: ({ nativeEvent }) => resize({ viewport: nativeEvent.layout.height }),
        onContentSizeChange: (width, content) => resize({ content }),
        ...{ onPointerDown: onHand, onWheel: onHand, onKeyDown: onHand, onScrollEndDrag: onHand },
        // A drag may last for any time.
        onScrollBeginDrag: () => (measures.current.handledAt = Infinity),
        onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
            const now = { offset: contentOffset.y, content: contentSize.height, viewport: layoutMeasurement.height };
            measures.current.offset = now.offset;
            if (distance(now) >= AT_THE_END) {
                if (isMovedByReader(now)) isHeld.current = false;
                holdEnd();
            }
            setIsNearEnd(isHeld.current || distance(now) < NEAR_THE_END);
        },
    };
    return { isNearEnd, isHeld: () => isHeld.current, listProps };
}
