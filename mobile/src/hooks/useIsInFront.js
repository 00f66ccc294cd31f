import { useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { ScreenStoreContext } from './useWorkspace';

const NEVER_COVERED = { subscribe: () => () => {}, isPaused: () => false };

/** False inside a screen that another covers. It turns true together with whatever changed meanwhile. */
export function useIsOnTop() {
    const { subscribe, isPaused } = useContext(ScreenStoreContext) ?? NEVER_COVERED;
    return !useSyncExternalStore(subscribe, isPaused);
}

function watchApp(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

const isAppInFront = () => !['background', 'inactive'].includes(AppState.currentState);

/** Whether this screen is the one that the person is looking at. */
export function useIsInFront() {
    const isOnTop = useIsOnTop();
    return useSyncExternalStore(watchApp, isAppInFront) && isOnTop;
}
