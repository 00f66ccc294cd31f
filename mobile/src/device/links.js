import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

/** Props that make a `Text` open a link. */
export const linkProps = (url) => ({ onPress: () => Linking.openURL(url).catch(() => {}) });

/** Opens a web address over the app. */
export const openInBrowser = (url) => openBrowserAsync(url);
