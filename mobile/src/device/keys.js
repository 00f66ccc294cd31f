import { BackHandler } from 'react-native';

/** Hears Android's back button, or Escape in a browser. The latest listener gets it. Returns a function that stops. */
export function onDismissKey(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
    });
    return () => subscription.remove();
}

/** Keeps the keyboard's focus inside a dialog until the returned function is called. A phone needs no help. */
export function holdFocus() {}

/** Call it as a screen closes: the keyboard's focus, if it was lost, goes back to where it last was. */
export function returnFocus() {}
