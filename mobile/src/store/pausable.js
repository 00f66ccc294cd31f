/** The same store, with subscribers of its own. They hear nothing from `pause()` until its result is called. */
export function pausable(store) {
    const listeners = new Set();
    let isPaused = false;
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
        pause() {
            isPaused = true;
            return () => {
                isPaused = false;
                for (const listener of listeners) listener();
            };
        },
    };
}
