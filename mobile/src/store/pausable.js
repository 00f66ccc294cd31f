/** The same store, with subscribers of its own. While it is paused they hear only of that. */
export function pausable(store, isPaused) {
    const listeners = new Set();
    return {
        ...store,
        subscribe(listener) {
            listeners.add(listener);
            const stop = store.subscribe(() => isPaused || listener());
            return () => {
                listeners.delete(listener);
                stop();
            };
        },
        isPaused: () => isPaused,
        setPaused(value) {
            if (value === isPaused) return;
            isPaused = value;
            for (const listener of listeners) listener();
        },
    };
}
