const CHOICES = '[role=radio], [role=tab], [role=checkbox], [role=switch]';
const STOPS = 'input, textarea, a[href], [tabindex="0"]';
const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const TRAIL_LENGTH = 50;

let listeners = [];
let dialogs = [];
/** The controls that the keyboard has been on, latest last. */
let trail = [];

const isReachable = (element) =>
    element.getClientRects().length > 0 &&
    getComputedStyle(element).visibility === 'visible' &&
    !element.closest('[inert], [aria-hidden=true], :disabled');

const stopsIn = (container, selector) => [...container.querySelectorAll(selector)].filter(isReachable);

/** react-native-web gives Space only to buttons. */
function pressChoice(event) {
    if (!event.target.matches(CHOICES)) return;
    event.preventDefault();
    if (!event.repeat) event.target.click();
}

/** The arrows only move, because choosing a tab or a state may load or save something. */
function stepInGroup(event) {
    const { target, key } = event;
    const group = target.matches(CHOICES) && target.closest('[role=radiogroup], [role=tablist]');
    if (!group || event.altKey || event.metaKey) return;
    event.preventDefault();
    const choices = stopsIn(group, CHOICES);
    choices.at((choices.indexOf(target) + STEPS[key]) % choices.length)?.focus();
}

function wrapInDialog(event) {
    const dialog = dialogs.at(-1);
    if (!dialog) return;
    const stops = stopsIn(dialog, STOPS);
    const [edge, opposite] = event.shiftKey ? [stops[0], stops.at(-1)] : [stops.at(-1), stops[0]];
    // Focus falls to the body when the control that had it is disabled or removed.
    if (![edge, dialog, document.body].includes(event.target)) return;
    event.preventDefault();
    opposite?.focus();
}

// In the capture phase, because react-native-web's inputs stop their key events.
document.addEventListener(
    'keydown',
    (event) => {
        if (event.isComposing) return;
        if (event.key === 'Escape') listeners.at(-1)?.();
        else if (event.key === 'Tab') wrapInDialog(event);
        else if (event.key === ' ') pressChoice(event);
        else if (event.key in STEPS) stepInGroup(event);
    },
    true,
);

// Text fields are left out, since going back to one would raise a touch screen's keyboard.
document.addEventListener('focusin', ({ target }) => {
    if (!target.matches('[tabindex="0"]:focus-visible:not(input, textarea)')) return;
    trail = [...trail.filter((each) => each.isConnected && each !== target), target].slice(-TRAIL_LENGTH);
});

export function onDismissKey(listener) {
    listeners.push(listener);
    return () => {
        listeners = listeners.filter((each) => each !== listener);
    };
}

export function returnFocus() {
    requestAnimationFrame(() => {
        if (document.activeElement === document.body) trail.findLast(isReachable)?.focus({ preventScroll: true });
    });
}

export function holdFocus(dialog) {
    const opener = document.activeElement;
    dialogs.push(dialog);
    dialog.tabIndex = -1;
    dialog.style.outline = 'none';
    if (!dialog.contains(opener)) dialog.focus({ preventScroll: true });
    return () => {
        dialogs = dialogs.filter((each) => each !== dialog);
        const hasMovedOn = document.activeElement !== document.body && !dialog.contains(document.activeElement);
        if (!hasMovedOn) opener?.focus({ preventScroll: true });
    };
}
