import { t } from 'i18next';
import Toast from 'react-native-toast-message';

/** The server's refusals carry their own words. Ours are for what never reached it. */
export const messageOf = (error) => (error.status ? error.message : t([`errors.${error.code}`, 'errors.unknown']));

export const showError = (error) => Toast.show({ type: 'error', text1: messageOf(error), visibilityTime: 6000 });

export const showDone = (text) => Toast.show({ type: 'success', text1: text, visibilityTime: 2500 });
