import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking } from 'react-native';
import { colors } from '../constants/theme';

// A position is `{ lat, lng, accuracyM }`. A permission is 'granted', 'unasked' or 'denied'.

const FIX_TIMEOUT_MS = 20_000;
const UPDATE_EVERY_MS = 60_000;
/** The system may start by handing over the last position that it knew. */
const OLDEST_FIX_MS = 10 * 60_000;

const permissionOf = ({ granted, canAskAgain }) => (granted && 'granted') || (canAskAgain ? 'unasked' : 'denied');

/** Both systems let people allow only a rough position, which is kilometres out. */
const isPrecise = ({ granted, ios, android }) =>
    granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';

const positionOf = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy });

export const deviceLocation = {
    permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),

    /** Calls `listener` when the permission may have changed. Returns a function that stops. */
    onPermissionChance(listener) {
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
        return () => subscription.remove();
    },

    openSettings: () => Linking.openSettings(),

    /** Asks for permission if need be. Resolves with `{ position }`, or a `problem`: 'denied', 'rough', 'off' or 'noFix'. */
    async read() {
        let allowed = await Location.getForegroundPermissionsAsync();
        // Asked again, Android offers to change a rough permission to a precise one.
        if (!isPrecise(allowed)) allowed = await Location.requestForegroundPermissionsAsync();
        if (!isPrecise(allowed)) return { problem: allowed.granted ? 'rough' : 'denied' };
        let timer;
        const fix = await Promise.race([
            Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).catch(() => null),
            new Promise((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS))),
        ]);
        clearTimeout(timer);
        if (fix) return { position: positionOf(fix) };
        return { problem: (await Location.hasServicesEnabledAsync()) ? 'noFix' : 'off' };
    },
};

/**
 * Calls `onChance(read)` about once a minute between `start` and `stop`, with the app in the background too.
 * `read` resolves with a position, if there is one. Call this while the bundle loads, because the system may
 * start the app for it alone.
 */
export function defineTracker(name, onChance) {
    TaskManager.defineTask(name, ({ data }) => {
        const fix = data?.locations?.at(-1);
        return onChance(async () => (fix && Date.now() - fix.timestamp < OLDEST_FIX_MS ? positionOf(fix) : null));
    });
    return {
        /** Started with the app in front and shown to the person, it needs no "always" permission. */
        start: (notice) =>
            Location.startLocationUpdatesAsync(name, {
                accuracy: Location.Accuracy.Balanced,
                // Android takes the first of these, and iOS the second.
                timeInterval: UPDATE_EVERY_MS,
                deferredUpdatesInterval: UPDATE_EVERY_MS,
                // Someone at a desk does not move, and must still be reported.
                distanceInterval: 0,
                pausesUpdatesAutomatically: false,
                showsBackgroundLocationIndicator: true,
                foregroundService: {
                    notificationTitle: notice.title,
                    notificationBody: notice.body,
                    notificationColor: colors.primary,
                },
            }),
        async stop() {
            if (await Location.hasStartedLocationUpdatesAsync(name)) await Location.stopLocationUpdatesAsync(name);
        },
    };
}

export const tracksInBackground = true;
