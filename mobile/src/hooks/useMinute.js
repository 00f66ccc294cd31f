import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function subscribe(onChange) {
    const timer = setInterval(onChange, MINUTE_MS);
    return () => clearInterval(timer);
}

const thisMinute = () => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time in milliseconds, rounded up to the minute, for whatever shows an age. */
export const useMinute = () => useSyncExternalStore(subscribe, thisMinute);
