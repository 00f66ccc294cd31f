import { useDeferredValue, useEffect, useState } from 'react';

/**
 * `value`, once the frame that it came with has been painted. Only the wait is deferred: a deferred render
 * starts again at each tick of a clock or new message, which on a slow device could put it off for seconds.
 */
export function useAfterPaint(value, initial = value) {
    const deferred = useDeferredValue(value, initial);
    const [shown, setShown] = useState(initial);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the point.
    useEffect(() => setShown(deferred), [deferred]);
    return shown;
}
