import { Platform } from 'react-native';
import { phoneSystem } from './system';

/** What the phone's system knows of where it is, and what it lets the app do with that. */
export const phonePosition = {
    reset() {
        // `answer` is what the person says when asked.
        Object.assign(this, { permission: 'undetermined', answer: 'granted', timesAsked: 0, isOn: true });
        Object.assign(this, { isPrecise: true, position: null, tracking: new Map() });
    },

    /** The system hands a position to every task that is tracking. */
    deliver(position, ageMs = 0) {
        const data = { locations: [{ ...fixAt(position), timestamp: Date.now() - ageMs }] };
        return Promise.all([...this.tracking.keys()].map((name) => phoneSystem.tasks.get(name)({ data, error: null })));
    },
};

phonePosition.reset();

const fixAt = ({ lat, lng, accuracyM }) => ({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM } });

const permissionState = () => ({
    granted: phonePosition.permission === 'granted',
    canAskAgain: phonePosition.permission !== 'denied',
    ...Platform.select({
        ios: { ios: { accuracy: phonePosition.isPrecise ? 'full' : 'reduced' } },
        android: { android: { accuracy: phonePosition.isPrecise ? 'fine' : 'coarse' } },
    }),
});

function demandLocation() {
    if (phonePosition.permission !== 'granted') throw new Error('Location permission is required');
    if (!phonePosition.isOn) throw new Error('Location services are disabled');
}

export const locationModule = {
    Accuracy: { Balanced: 3, High: 4 },
    getForegroundPermissionsAsync: async () => permissionState(),
    async requestForegroundPermissionsAsync() {
        if (phonePosition.permission === 'undetermined')
            Object.assign(phonePosition, {
                permission: phonePosition.answer,
                timesAsked: phonePosition.timesAsked + 1,
            });
        return permissionState();
    },
    hasServicesEnabledAsync: async () => phonePosition.isOn,
    async getCurrentPositionAsync() {
        demandLocation();
        return fixAt(phonePosition.position);
    },
    async startLocationUpdatesAsync(name, options) {
        demandLocation();
        phonePosition.tracking.set(name, options);
    },
    hasStartedLocationUpdatesAsync: async (name) => phonePosition.tracking.has(name),
    async stopLocationUpdatesAsync(name) {
        if (!phonePosition.tracking.delete(name)) throw new Error(`Task '${name}' not found`);
    },
};
