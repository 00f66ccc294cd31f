import AsyncStorage from '@react-native-async-storage/async-storage';

const CACHE_PREFIX = 'cache|';

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** JSON by key. Keys that start with `cache|` may be dropped at any time to make room for the others. */
export const storage = {
    keysUnder,

    read: async (key) => JSON.parse(await AsyncStorage.getItem(key)),

    /** The entries under a prefix, keyed by the rest of their key. */
    async readUnder(prefix) {
        const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
        return new Map(pairs.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]));
    },

    /** For what must not be lost. If the device is full, the cache gives way. */
    async keep(key, value) {
        const json = JSON.stringify(value);
        try {
            await AsyncStorage.setItem(key, json);
        } catch {
            await storage.removeUnder(CACHE_PREFIX);
            await AsyncStorage.setItem(key, json);
        }
    },

    writeJson: (key, json) => AsyncStorage.setItem(key, json),

    async remove(keys) {
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },

    removeUnder: async (prefix) => storage.remove(await keysUnder(prefix)),
};
