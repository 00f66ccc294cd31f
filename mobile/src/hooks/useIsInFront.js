import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

const isAppInFront = () => !['background', 'inactive'].includes(AppState.currentState);

/** Whether this screen is the one that the person is looking at. */
export function useIsInFront() {
    const isFocused = useIsFocused();
    return useSyncExternalStore(subscribe, isAppInFront) && isFocused;
}
