import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';
// Readable while the phone is locked, which a background refresh needs, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshToken = {
    headers: {},
    read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? '',
    save: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
    forget: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
