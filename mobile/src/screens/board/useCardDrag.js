import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { sizes, space } from '../../constants/theme';

const SCROLL_STEP = 14;
const FRAME_MS = 16;

/**
 * Carries a card across columns that stand `pitch` apart, and scrolls while it is held at an edge.
 * A card calls `drag.start`, `move`, `buttonAt` and `end` with its gesture's events.
 */
export function useCardDrag(buttons, pitch) {
    const frameRef = useRef(null);
    const scrollRef = useRef(null);
    const place = useRef({ left: 0, top: 0, width: 0, scrolled: 0, x: 0, hasTravelled: false });
    const [position] = useState(() => new Animated.ValueXY());
    const [dragged, setDragged] = useState(null);
    const [overId, setOverId] = useState(null);

    const drag = useMemo(() => {
        const buttonAt = ({ absoluteX }) =>
            buttons[Math.floor((absoluteX - place.current.left + place.current.scrolled - space.lg) / pitch)];
        function move(event) {
            const { left, top } = place.current;
            place.current.x = event.absoluteX;
            place.current.hasTravelled ||= Math.abs(event.translationX) > space.xl;
            position.setValue({ x: event.absoluteX - left, y: event.absoluteY - top });
            setOverId(buttonAt(event)?.id);
        }
        return {
            buttonAt,
            move,
            start(card, event) {
                frameRef.current.measureInWindow((left, top, width) => {
                    Object.assign(place.current, { left, top, width, hasTravelled: false });
                    position.setValue({ x: event.absoluteX - left, y: event.absoluteY - top });
                });
                setDragged(card);
            },
            end(id) {
                setDragged((card) => (card?.id === id ? null : card));
            },
        };
    }, [buttons, pitch, position]);

    useEffect(() => {
        if (!dragged) return undefined;
        const timer = setInterval(() => {
            const { x, left, width, scrolled, hasTravelled } = place.current;
            const direction = Number(x > left + width - sizes.touch) - Number(x < left + sizes.touch);
            if (!direction || !hasTravelled) return;
            scrollRef.current.scrollTo({ x: Math.max(0, scrolled + direction * SCROLL_STEP), animated: false });
            setOverId(drag.buttonAt({ absoluteX: x })?.id);
        }, FRAME_MS);
        return () => clearInterval(timer);
    }, [dragged, drag]);

    function onScroll({ nativeEvent }) {
        place.current.scrolled = nativeEvent.contentOffset.x;
    }

    return {
        drag,
        dragged,
        overId: dragged && overId,
        frameRef,
        scrollProps: { ref: scrollRef, onScroll, scrollEventThrottle: FRAME_MS },
        ghostStyle: { transform: position.getTranslateTransform() },
    };
}
