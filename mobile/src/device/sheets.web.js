// A browser moves the focus into a sheet, and keeps a focused field in view, without these.

export function putKeyboardAway() {}

export function revealFocusedField() {}
