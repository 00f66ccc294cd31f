import { backoffMs } from '../../utils/backoff';

/** Delivers what `next()` gives, one at a time. After a failure it rests, and then asks again. */
export function createLane({ signal, onClose }, { next, deliver }) {
    let isBusy = false;
    let failures = 0;
    let rest = null;
    onClose(() => clearTimeout(rest));

    async function run() {
        if (isBusy) return;
        clearTimeout(rest);
        rest = null;
        isBusy = true;
        try {
            for (let write = next(); write; write = next()) {
                await deliver(write);
                failures = 0;
            }
        } catch (error) {
            if (!signal.aborted) rest = setTimeout(run, error.retryAfter * 1000 || backoffMs(failures++));
        } finally {
            isBusy = false;
        }
    }

    return { run, runUnlessResting: () => rest || run() };
}
