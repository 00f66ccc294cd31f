import { useRef } from 'react';

const MOST_DRIFT = 10;

/** Press handlers for something that can also be dragged sideways, since a browser ends a drag with a click. */
export function useStillTap(onTap) {
    const startX = useRef(undefined);
    return {
        onPointerDown(event) {
            startX.current = event.nativeEvent.pageX;
        },
        onPress(event) {
            const hasMoved = Math.abs(event?.nativeEvent.pageX - startX.current) > MOST_DRIFT;
            startX.current = undefined;
            if (!hasMoved) onTap();
        },
    };
}
