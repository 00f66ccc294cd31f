import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** False inside a screen that another covers. */
export const OnTopContext = createContext(true);

function subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

const isAppInFront = () => !['background', 'inactive'].includes(AppState.currentState);

/** Whether this screen is the one that the person is looking at. */
export function useIsInFront() {
    const isOnTop = useContext(OnTopContext);
    return useSyncExternalStore(subscribe, isAppInFront) && isOnTop;
}
