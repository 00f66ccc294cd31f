import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** The server's refusals carry their own words. Ours are for what never reached it. */
export const messageOf = (error) => (error.status ? error.message : t([`errors.${error.code}`, 'errors.unknown']));

/** A browser reads out whatever has the role of an alert. A phone's screen reader has to be told. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

function showToast(type, text, visibilityTime) {
    Toast.show({ type, text1: text, visibilityTime });
    announce(text);
}

export const showError = (error) => showToast('error', messageOf(error), 6000);

export const showDone = (text) => showToast('success', text, 2500);
