import { entriesOf, recordsIn } from './records';
import { byActivity, messagesOf, PAGE_SIZE } from './timelines';

const MOST_THREADS = 40;
const ENTRIES_PER_PIECE = 250;

const holds = (field, value) => (Array.isArray(field) ? field.includes(value) : field === value);

function entriesFor({ query, ids = [] }, entries) {
    if (query.shape !== 'all') return (query.shape === 'record' ? [query.id] : ids).map((id) => entries.get(id));
    return Object.entries(query.where ?? {}).reduce(
        (kept, [name, value]) => kept.filter(({ record }) => holds(record?.[name], value)),
        [...entries.values()],
    );
}

function queryShard(state, key, result) {
    const { query, at, ids, next, answer, usedAt } = result;
    return {
        name: `query|${key}`,
        key,
        result: { query, at, ids, next, answer, usedAt },
        type: query.type,
        entries: entriesFor(result, entriesOf(state, query.type)),
    };
}

function threadShard(state, { id }) {
    const entries = entriesOf(state, 'message');
    const newest = messagesOf(entries, id).slice(-PAGE_SIZE);
    return { name: `thread|${id}`, type: 'message', entries: newest.map((message) => entries.get(message.id)) };
}

/** A storage value has a size limit, so a long result is cut up. `total` tells on loading whether all of it came back. */
export function inPieces(shard) {
    const total = shard.entries.length;
    return Array.from({ length: Math.max(1, Math.ceil(total / ENTRIES_PER_PIECE)) }, (_, piece) => ({
        ...shard,
        name: `${shard.name}|${piece}`,
        result: piece === 0 ? shard.result : undefined,
        total,
        entries: shard.entries.slice(piece * ENTRIES_PER_PIECE, (piece + 1) * ENTRIES_PER_PIECE),
    }));
}

/** The results whose records all came back. The others are read again. */
export function wholeResultsIn(shards) {
    const countOf = (key) =>
        new Set(
            shards
                .filter((shard) => shard.key === key)
                .flatMap(({ entries }) => entries.map(({ record }) => record.id)),
        ).size;
    return Object.fromEntries(
        shards
            .filter(({ key, result, total }) => result && countOf(key) === total)
            .map(({ key, result }) => [key, result]),
    );
}

/** The cache in shards, the most useful first. Any of them may be lost. */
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
