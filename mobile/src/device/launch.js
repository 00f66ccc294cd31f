import * as Device from 'expo-device';
import * as Linking from 'expo-linking';

/** `npm run phone` sets this. A built app asks for the address instead. */
export const presetServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? null;

export const canChangeServer = true;

export const deviceName = Device.modelName ?? undefined;

/** In a build the first is `tcb:///`, and the second is how such a link is usually written. */
export const linkPrefixes = [Linking.createURL('/'), 'tcb://'];

export async function launchPath() {
    const url = await Linking.getInitialURL();
    const prefix = linkPrefixes.find((each) => url?.startsWith(each));
    return prefix ? `/${url.slice(prefix.length)}` : null;
}
