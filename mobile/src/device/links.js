import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

/** Props that make a `Text` open a link. */
export const linkProps = (url) => ({ onPress: () => Linking.openURL(url).catch(() => {}) });

/** Hands a text to another app through the system's share sheet. Null where there is none. */
export const shareText = (message) => Share.share({ message });

/** Opens a web address over the app. */
export const openInBrowser = (url) => openBrowserAsync(url);
