import { useState } from 'react';

/**
 * One sheet at a time. `show(Component, props)` opens it with `shared` props too, and with `show`
 * itself, so that a menu can lead on to a form. Render `sheet`.
 */
export function useSheet(shared) {
    const [shown, setShown] = useState(null);
    const show = (Component, props) => setShown({ Component, props });
    const sheet = shown && <shown.Component {...shared} {...shown.props} show={show} onClose={() => setShown(null)} />;
    return { sheet, show };
}
