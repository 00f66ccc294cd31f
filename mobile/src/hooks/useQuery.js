import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { keyOf } from '../api/queries';
import { useRecord, useRecords } from './useRecords';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

const NO_IDS = [];

/**
 * Leaves out when it was last used, which changes whenever any screen starts to watch it.
 * `isLoading` stays so that `useEveryPage` runs again when a read ends.
 */
const shownPartOf = ({ at, ids, next, answer, error, isLoading } = {}) => ({
    isLoaded: at !== undefined,
    ids,
    next,
    answer,
    error,
    isLoading,
});

/** Watches a query from `api/`, or nothing when given none. The cached result shows while it is read again. */
function useResult(query) {
    const { queries } = useWorkspace();
    const described = JSON.stringify(query || null);
    const steady = useMemo(() => JSON.parse(described), [described]);
    useEffect(() => (steady ? queries.watch(steady) : undefined), [queries, steady]);
    const key = useMemo(() => steady && keyOf(steady), [steady]);
    const result = useWorkspaceState(useShallow((state) => shownPartOf(state.queries[key])));
    const status = { isLoaded: result.isLoaded, error: result.error, reload: () => queries.reload(steady) };
    return { result, status, loadMore: () => queries.loadMore(steady) };
}

/** For a `listQuery` or an `allQuery`. Queued creates that pass `belongs` are added. */
export function useList(query, belongs) {
    const { result, status, loadMore } = useResult(query);
    const items = useRecords(query?.type, query?.shape === 'all' ? undefined : (result.ids ?? NO_IDS), belongs);
    return { ...status, items, hasMore: Boolean(result.next), loadMore };
}

/** For a `recordQuery`. Once loaded, a null `record` is one that is gone or out of sight. */
export function useOne(query) {
    const { status } = useResult(query);
    const record = useRecord(query?.type, query?.id);
    return { ...status, isLoaded: status.isLoaded || Boolean(record), record };
}

/** For an `answerQuery`. */
export function useAnswer(query) {
    const { result, status } = useResult(query);
    return { ...status, answer: result.answer };
}
