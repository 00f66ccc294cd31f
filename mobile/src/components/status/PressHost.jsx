import { useEffect } from 'react';
import { useWrites } from '../../hooks/useRecords';
import { useStatusSets } from '../../hooks/useStatus';
import { isStatusWrite, usePresses } from '../../store/presses';
import { PressSheet } from './PressSheet';
import { RefusedPressSheet } from './RefusedPressSheet';
import { UndoBar } from './UndoBar';

/** Runs while a workspace is open. It holds the sets for every pill, and follows up my presses wherever I am by then. */
export function PressHost() {
    useStatusSets();
    const { draft, undoable, putOff } = usePresses();
    const failed = useWrites((write) => write.failure);
    useEffect(() => () => usePresses.setState(usePresses.getInitialState()), []);

    // A press on a task that could not be created shares its fate, which the task itself shows.
    const refused = failed.find(
        ({ key, id, ...write }) =>
            isStatusWrite(write) && !putOff.includes(key) && !failed.some((other) => other.creates && other.id === id),
    );
    const isUndoable = undoable && !failed.some((write) => write.entry?.id === undoable.entry.id);
    return (
        <>
            {draft && <PressSheet {...draft} onClose={() => usePresses.setState({ draft: null })} />}
            {isUndoable && <UndoBar key={undoable.entry.id} press={undoable} />}
            {refused && <RefusedPressSheet key={refused.key} write={refused} />}
        </>
    );
}
