import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { listWithWrites, withWrites } from '../store/workspace/overlay';
import { entriesOf, recordOf, recordsIn } from '../store/workspace/records';
import { useWorkspaceState } from './useWorkspace';

// These read what the cache holds, with queued writes laid over it. They fetch nothing.

export const useWrites = (matches) => useWorkspaceState(useShallow((state) => state.writes.filter(matches)));

export function useRecord(type, id) {
    const stored = useWorkspaceState((state) => recordOf(state, type, id));
    const writes = useWrites((write) => write.type === type && write.id === id);
    return useMemo(() => withWrites(stored, writes), [stored, writes]);
}

/** The records with these `ids`, or all of the type. Queued creates that pass `belongs` come last. */
export function useRecords(type, ids, belongs) {
    const entries = useWorkspaceState((state) => entriesOf(state, type));
    const writes = useWrites((write) => write.type === type);
    return useMemo(() => {
        const stored = ids ? ids.map((id) => entries.get(id)?.record).filter(Boolean) : recordsIn(entries);
        return listWithWrites(stored, writes, { entries, belongs });
    }, [ids, entries, writes, belongs]);
}
