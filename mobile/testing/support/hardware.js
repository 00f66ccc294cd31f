/** What a phone keeps between launches, and stand-ins for the native modules that reach it. */
export function createHardware() {
    const hardware = { disk: new Map(), keychain: new Map(), capacity: Infinity, networkListeners: new Set() };

    hardware.used = () => [...hardware.disk].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

    hardware.setConnected = (isConnected) => hardware.networkListeners.forEach((listener) => listener({ isConnected }));

    /** Once `isRunning()` is false, every call hangs, as it would in a process that was killed. */
    hardware.modules = (isRunning = () => true) => {
        const { disk, keychain, networkListeners } = hardware;
        const native =
            (work) =>
            async (...args) =>
                isRunning() ? work(...args) : new Promise(() => {});
        return {
            asyncStorage: {
                getAllKeys: native(() => [...disk.keys()]),
                getItem: native((key) => disk.get(key) ?? null),
                multiGet: native((keys) => keys.map((key) => [key, disk.get(key) ?? null])),
                multiRemove: native((keys) => keys.forEach((key) => disk.delete(key))),
                setItem: native((key, value) => {
                    const growth = disk.has(key) ? value.length - disk.get(key).length : key.length + value.length;
                    if (hardware.used() + growth > hardware.capacity) throw new Error('database or disk is full');
                    disk.set(key, value);
                }),
            },
            secureStore: {
                getItemAsync: native((key) => keychain.get(key) ?? null),
                setItemAsync: native((key, value) => void keychain.set(key, value)),
                deleteItemAsync: native((key) => void keychain.delete(key)),
            },
            netInfo: {
                configure() {},
                addEventListener(listener) {
                    networkListeners.add(listener);
                    return () => networkListeners.delete(listener);
                },
            },
        };
    };
    return hardware;
}

/** The phone that screen tests run on. Store tests make their own, several at once. */
export const phoneHardware = createHardware();
