import { keyOf } from '../../api/queries';
import { itemsOf } from './records';

const MOST_KEPT = 200;

/** Fetches what screens watch, and fetches it again when the feed says that it may have changed. */
export function createQueries(workspace) {
    const { store } = workspace;
    const watched = new Map();
    const loading = new Map();

    const resultOf = (key) => store.getState().queries[key];
    const withResult = (key, changes) => ({
        queries: { ...store.getState().queries, [key]: { ...resultOf(key), ...changes } },
    });

    function isStale(query) {
        const { refetchAt, changedAt } = store.getState();
        const changes = (query.dependsOn ?? []).map((type) => changedAt[type] ?? 0);
        return !(resultOf(keyOf(query))?.at >= Math.max(refetchAt, ...changes));
    }

    async function fetchRecord(query) {
        const { type, id } = query;
        const { data, at } = await workspace.send(query).catch((error) => {
            if (error.status === 404 && error.at) return { data: null, at: error.at };
            throw error;
        });
        return { items: [{ type, id, record: data, at }], result: { at } };
    }

    /** Reads on from `start` until the list has `wanted` ids. A list is as old as its oldest page. */
    async function fetchPages(query, wanted, start = { ids: [], at: Infinity }) {
        const ids = new Set(start.ids);
        const items = [];
        let { next, at: oldest } = start;
        do {
            const { data, at } = await workspace.send({ ...query, params: { ...query.params, cursor: next } });
            items.push(...itemsOf(query.type, data.items, at));
            for (const { id } of data.items) ids.add(id);
            next = data.next;
            oldest = Math.min(oldest, at);
        } while (next && ids.size < wanted);
        return { items, result: { at: oldest, next, ...(query.shape === 'list' && { ids: [...ids] }) } };
    }

    const fetchers = {
        record: fetchRecord,
        all: (query) => fetchPages(query, Infinity),
        list: (query) => fetchPages(query, resultOf(keyOf(query)).ids?.length ?? 0),
        async answer(query) {
            const { data, at } = await workspace.send(query);
            return { items: [], result: { at, answer: data } };
        },
    };

    async function fetchUntilFresh(query, firstFetch) {
        const key = keyOf(query);
        let fetchIt = firstFetch;
        store.setState(withResult(key, { query, isLoading: true }));
        try {
            // The cursor comes first: a change between a snapshot and a later cursor would be lost.
            await workspace.sync.hasCursor();
            do {
                const { items, result } = await fetchIt(query);
                if (result.at >= store.getState().resetAt) {
                    workspace.records.put(items, withResult(key, { ...result, query, error: null }));
                }
                fetchIt = fetchers[query.shape];
            } while (watched.has(key) && isStale(query));
            store.setState(withResult(key, { isLoading: false }));
        } catch (error) {
            const gone = error.isRefusal && { at: undefined, ids: undefined, answer: undefined };
            store.setState(withResult(key, { ...gone, query, error, isLoading: false }));
        } finally {
            loading.delete(key);
        }
    }

    function load(query, fetchIt = fetchers[query.shape]) {
        const key = keyOf(query);
        if (!loading.has(key)) loading.set(key, fetchUntilFresh(query, fetchIt));
        return loading.get(key);
    }

    function keepOnly(shouldStay) {
        const entries = Object.entries(store.getState().queries);
        store.setState({
            queries: Object.fromEntries(entries.filter(([key, result]) => loading.has(key) || shouldStay(key, result))),
        });
    }

    function forgetLeastUsed() {
        const results = Object.values(store.getState().queries);
        if (results.length <= MOST_KEPT) return;
        const oldestKept = results.map((result) => result.usedAt).sort((a, b) => b - a)[MOST_KEPT / 2];
        keepOnly((key, result) => watched.has(key) || result.usedAt > oldestKept);
    }

    return {
        /** Keeps a query fresh until the returned function is called. */
        watch(query) {
            const key = keyOf(query);
            watched.set(key, { query, count: (watched.get(key)?.count ?? 0) + 1 });
            store.setState(withResult(key, { query, usedAt: Date.now() }));
            // An answer may also depend on the time of day, so it is read again each time it is shown.
            if (isStale(query) || query.shape === 'answer') load(query);
            return () => {
                if (--watched.get(key).count === 0) watched.delete(key);
                forgetLeastUsed();
            };
        },

        isWatched: (key) => watched.has(key),

        reload: (query) => load(query),

        loadMore(query) {
            const result = resultOf(keyOf(query));
            if (result?.next) return load(query, () => fetchPages(query, 0, result));
        },

        refreshWatched: () =>
            Promise.all([...watched.values()].filter(({ query }) => isStale(query)).map(({ query }) => load(query))),

        dropOlderThan(position) {
            const emptied = ({ query, usedAt, error, isLoading }) => ({ query, usedAt, error, isLoading });
            const entries = Object.entries(store.getState().queries);
            store.setState({
                queries: Object.fromEntries(
                    entries.map(([key, result]) => [key, result.at < position ? emptied(result) : result]),
                ),
            });
        },
    };
}
