// The sheet's own input relies on an API that react-native-web lacks.
export { TextInput as SheetTextInput } from 'react-native';

const INPUT_METHOD_KEY = 229;

/** Enter sends and Shift+Enter breaks the line. The Enter that ends a composition only does that. */
export function takesEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    // A phone's browser has no Shift key to break the line with.
    const sends = canHover && key === 'Enter' && !shiftKey && !isComposing && keyCode !== INPUT_METHOD_KEY;
    if (sends) event.preventDefault();
    return sends;
}

export const composerProps = { rows: 1 };

export function fitToContent(textarea) {
    textarea.style.height = 'auto';
    textarea.style.height = `${textarea.scrollHeight + textarea.offsetHeight - textarea.clientHeight}px`;
}

/** For a field of several lines. A browser without it keeps the field's height, and scrolls inside. */
export const growsWithText = { fieldSizing: 'content' };

/** For a field that shows focus by its own border. */
export const noFocusRing = { outlineStyle: 'none' };

export const canHover = window.matchMedia('(hover: hover)').matches;

/** Any scroll would take the focus from the field, even one that a new message causes. */
export const keyboardDismissMode = 'none';
