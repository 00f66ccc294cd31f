import { entriesOf, recordsIn } from './records';
import { byActivity, messagesOf, PAGE_SIZE } from './timelines';

const MOST_THREADS = 40;

const matches = (record, where = {}) =>
    Object.entries(where).every(([field, value]) => [record[field]].flat().includes(value));

function idsIn({ query, ids }, entries) {
    if (query.shape === 'all')
        return recordsIn(entries)
            .filter((record) => matches(record, query.where))
            .map(({ id }) => id);
    return query.shape === 'record' ? [query.id] : (ids ?? []);
}

function queryShard(state, key, result) {
    const { query, at, ids, next, answer, usedAt } = result;
    const entries = entriesOf(state, query.type);
    return {
        name: `query|${key}`,
        key,
        result: { query, at, ids, next, answer, usedAt },
        type: query.type,
        entries: idsIn(result, entries).map((id) => entries.get(id)),
    };
}

function threadShard(state, { id }) {
    const entries = entriesOf(state, 'message');
    const newest = messagesOf(entries, id).slice(-PAGE_SIZE);
    return { name: `thread|${id}`, type: 'message', entries: newest.map((message) => entries.get(message.id)) };
}

/** The cache as pieces that each make sense alone, the most useful first. Any of them may be lost. */
export function shardsOf(state, isWatched) {
    const results = Object.entries(state.queries)
        .filter(([, result]) => result.at >= state.resetAt)
        .sort(([, a], [, b]) => b.usedAt - a.usedAt);
    const queryShards = (watched) =>
        results.filter(([key]) => isWatched(key) === watched).map(([key, result]) => queryShard(state, key, result));
    const threads = recordsIn(entriesOf(state, 'thread')).sort(byActivity).slice(0, MOST_THREADS);

    return [...queryShards(true), ...threads.map((thread) => threadShard(state, thread)), ...queryShards(false)]
        .map((shard) => ({
            ...shard,
            entries: shard.entries.filter((entry) => entry?.record && entry.at >= state.resetAt),
        }))
        .filter((shard) => shard.result || shard.entries.length > 0);
}
