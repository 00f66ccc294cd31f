import * as Device from 'expo-device';
import * as Linking from 'expo-linking';

/** `npm run phone` sets this. A built app asks for the address instead. */
export const presetServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? null;

export const canChangeServer = true;

export const deviceName = Device.modelName ?? undefined;

export const linkPrefixes = [Linking.createURL('/')];

export async function launchPath() {
    const url = await Linking.getInitialURL();
    return url?.startsWith(linkPrefixes[0]) ? `/${url.slice(linkPrefixes[0].length)}` : null;
}
