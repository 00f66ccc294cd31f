export const READ_AFTER_MS = 1000;

/** Rows that come into view within a moment of each other go to the server as one. */
export const BATCH_MS = 300;

/** Calls `onRead(ids)` with what has stayed in view for one continuous second. Each id is reported once. */
export function createDwellWatch(onRead) {
    const timers = new Map();
    const reported = new Set();
    let batch = [];
    let batchTimer = null;

    function flush() {
        clearTimeout(batchTimer);
        const ids = batch;
        [batch, batchTimer] = [[], null];
        if (ids.length > 0) onRead(ids);
    }

    function finish(id) {
        timers.delete(id);
        reported.add(id);
        batch.push(id);
        batchTimer ??= setTimeout(flush, BATCH_MS);
    }

    /** Takes all that is in view now. Whatever has left starts from nothing when it comes back. */
    function show(ids) {
        for (const [id, timer] of timers) {
            if (ids.includes(id)) continue;
            clearTimeout(timer);
            timers.delete(id);
        }
        for (const id of ids) {
            if (!timers.has(id) && !reported.has(id)) timers.set(id, setTimeout(finish, READ_AFTER_MS, id));
        }
    }

    return {
        show,
        stop() {
            show([]);
            flush();
        },
    };
}
