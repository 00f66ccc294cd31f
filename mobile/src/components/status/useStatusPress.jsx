import { useState } from 'react';
import { findButton, nextSteps } from '@tcb/domain/status';
import { feelTap } from '../../device/haptics';
import { usePressContext } from '../../hooks/useStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { queuePress } from '../../store/presses';
import { showError } from '../../utils/feedback';
import { ChoicesSheet } from './ChoicesSheet';
import { PressSheet } from './PressSheet';

/** `press(button)` presses one of `choices`, asking for a note or photo if it must; `choose()` lists them. Render `sheet`. */
export function useStatusPress(type, item) {
    const workspace = useWorkspace();
    const { set, button, context } = usePressContext(type, item);
    // It holds the item as it was seen: a list may recycle the row, and the status may move while a note is typed.
    const [open, setOpen] = useState(null);
    const close = () => setOpen(null);
    const describe = (to) => setOpen({ context, to });

    function press(to) {
        if (to.needsNote || to.needsPhoto) return describe(to);
        close();
        feelTap();
        queuePress(workspace, { type, item, from: findButton(set, item.statusId), to }).catch(showError);
    }

    function sheetOf() {
        if (open?.to) return <PressSheet {...open} onClose={close} />;
        if (!open || !context || open.context.item.id !== item.id) return null;
        return <ChoicesSheet context={context} onPress={press} onPressWithNote={describe} onClose={close} />;
    }

    return {
        set,
        button,
        context,
        choices: context ? nextSteps(context) : [],
        press,
        choose: () => setOpen({ context }),
        sheet: sheetOf(),
    };
}
