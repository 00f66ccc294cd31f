import { useState } from 'react';
import { nextSteps } from '@tcb/domain/status';
import { feelTap } from '../../device/haptics';
import { usePressContext } from '../../hooks/useStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { queuePress, usePresses } from '../../store/presses';
import { showError } from '../../utils/feedback';
import { ChoicesSheet } from './ChoicesSheet';

/** `press(button)` presses one of `choices`, asking for a note or photo if it must; `choose()` lists them. Render `sheet`. */
export function useStatusPress(type, item) {
    const workspace = useWorkspace();
    const { set, button, context } = usePressContext(type, item);
    // An id rather than a flag, because a list may recycle the row for another item.
    const [choosingFor, setChoosingFor] = useState(null);
    const close = () => setChoosingFor(null);

    function pressNow(to) {
        close();
        feelTap();
        queuePress(workspace, { type, item, from: button, to }).catch(showError);
    }

    function pressWithNote(to) {
        // A guest's view is read-only, which the outbox says.
        if (workspace.viewAs) return pressNow(to);
        close();
        usePresses.setState({ draft: { context, to }, undoable: null });
    }

    function choose() {
        // The undo bar would lie over the choices.
        usePresses.setState({ undoable: null });
        setChoosingFor(item.id);
    }

    const press = (to) => (to.needsNote || to.needsPhoto ? pressWithNote(to) : pressNow(to));
    const sheet = context && choosingFor === item.id && (
        <ChoicesSheet context={context} onPress={press} onPressWithNote={pressWithNote} onClose={close} />
    );
    return { set, button, context, choices: context ? nextSteps(context) : [], press, choose, sheet };
}
