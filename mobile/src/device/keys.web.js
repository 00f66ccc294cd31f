let listeners = [];

// In the capture phase, because react-native-web's inputs stop their key events.
document.addEventListener(
    'keydown',
    ({ key, isComposing }) => key === 'Escape' && !isComposing && listeners.at(-1)?.(),
    true,
);

export function onDismissKey(listener) {
    listeners.push(listener);
    return () => {
        listeners = listeners.filter((each) => each !== listener);
    };
}

export function holdFocus(dialog) {
    const opener = document.activeElement;
    function wrapAround(event) {
        if (event.key !== 'Tab') return;
        const stops = [...dialog.querySelectorAll('input, textarea, [tabindex="0"]')];
        const [edge, opposite] = event.shiftKey ? [stops[0], stops.at(-1)] : [stops.at(-1), stops[0]];
        if (event.target !== edge && event.target !== dialog) return;
        event.preventDefault();
        opposite.focus();
    }
    Object.assign(dialog, { tabIndex: -1 }).addEventListener('keydown', wrapAround, true);
    dialog.style.outline = 'none';
    if (!dialog.contains(opener)) dialog.focus({ preventScroll: true });
    return () => {
        const hasMovedOn = document.activeElement !== document.body && !dialog.contains(document.activeElement);
        if (!hasMovedOn) opener?.focus({ preventScroll: true });
    };
}
