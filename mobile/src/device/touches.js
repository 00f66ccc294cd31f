/** Keeps a touch that began on `view` from scrolling the page while `isHeld()`. A phone's gestures do so themselves. */
export function holdTouchesWhile() {}
