export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';

/** On a phone the return key makes a new line, and the button sends. */
export const takesEnter = () => false;

export const composerProps = {};

/** For a list beside a field. An iPhone's keyboard has no key that puts it away. */
export const keyboardDismissMode = 'on-drag';

/** A phone's multiline field grows by itself. */
export function fitToContent() {}

export const growsWithText = null;

export const noFocusRing = null;

export const canHover = false;
