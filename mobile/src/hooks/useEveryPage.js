import { useEffect } from 'react';

/** Reads a `useList` on to its end. */
export function useEveryPage(list) {
    const { hasMore, error, loadMore } = list;
    useEffect(() => {
        if (hasMore && !error) loadMore();
    });
    return list;
}
