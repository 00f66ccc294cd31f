// Not expo-location, whose web build cannot say when the permission changes.

const FIX_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: 20_000 };
const UPDATE_EVERY_MS = 60_000;

const PERMISSIONS = { granted: 'granted', prompt: 'unasked', denied: 'denied' };

const permissionStatus = async () => navigator.permissions?.query({ name: 'geolocation' }).catch(() => null);

export const deviceLocation = {
    permission: async () => (window.isSecureContext && PERMISSIONS[(await permissionStatus())?.state]) || 'unasked',

    onPermissionChance(listener) {
        const status = permissionStatus();
        status.then((it) => it?.addEventListener('change', listener));
        return () => status.then((it) => it?.removeEventListener('change', listener));
    },

    /** A page cannot open the browser's settings. */
    openSettings: null,

    read: () =>
        new Promise((resolve) => {
            if (!window.isSecureContext) return resolve({ problem: 'insecure' });
            navigator.geolocation.getCurrentPosition(
                ({ coords }) =>
                    resolve({ position: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy } }),
                (error) => resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix' }),
                FIX_OPTIONS,
            );
        }),
};

export function defineTracker(name, onChance) {
    let timer = null;
    const read = async () => (await deviceLocation.read()).position;
    return {
        async start() {
            timer ??= setInterval(() => onChance(read), UPDATE_EVERY_MS);
        },
        async stop() {
            clearInterval(timer);
            timer = null;
        },
    };
}

/** A browser runs nothing for a closed page. */
export const tracksInBackground = false;
