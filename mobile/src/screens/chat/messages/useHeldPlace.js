import { useEffect, useRef } from 'react';
import { holdsScrollPlace } from '../../../device/scrolling';

// A little longer than the list ignores scroll events after its data changes.
const SETTLING_MS = 130;

/** Keeps the row under the eye still while an older page is measured. Returns the list's callbacks for that. */
export function useHeldPlace(list, rows) {
    const place = useRef(null);
    const settling = useRef(null);
    useEffect(() => () => clearTimeout(settling.current), []);

    function note(offset) {
        const index = list.current?.getFirstVisibleIndex();
        const layout = rows[index] && list.current.getLayout(index);
        if (layout) place.current = { topId: rows[0].message.id, id: rows[index].message.id, into: offset - layout.y };
    }

    function restore() {
        const index = rows.findIndex(({ message }) => message.id === place.current?.id);
        const layout = index >= 0 && list.current?.getLayout(index);
        if (layout) list.current.getNativeScrollRef().scrollTo({ y: layout.y + place.current.into, animated: false });
    }

    const hasNewTop = () => place.current && place.current.topId !== rows[0].message.id;

    return {
        onScroll(offset) {
            if (!holdsScrollPlace && !settling.current && !hasNewTop()) note(offset);
        },
        onLaidOut(isAtLatest) {
            // There the list follows the end instead.
            if (isAtLatest && hasNewTop()) place.current = null;
            if (hasNewTop()) {
                place.current.topId = rows[0].message.id;
                clearTimeout(settling.current);
                settling.current = setTimeout(() => {
                    restore();
                    settling.current = null;
                }, SETTLING_MS);
            }
            if (settling.current) restore();
        },
    };
}
