export function holdTouchesWhile(view, isHeld) {
    const hold = (event) => isHeld() && event.cancelable && event.preventDefault();
    view.addEventListener('touchmove', hold, { passive: false });
    return () => view.removeEventListener('touchmove', hold);
}
