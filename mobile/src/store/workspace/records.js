import isEqual from 'fast-deep-equal';
import { followMessages } from './followMessages';

const NO_ENTRIES = new Map();

export const entriesOf = (state, type) => state.records[type] ?? NO_ENTRIES;

export const recordOf = (state, type, id) => entriesOf(state, type).get(id)?.record ?? null;

export const recordsIn = (entries) => [...entries.values()].map((entry) => entry.record).filter(Boolean);

/** Answers and frames arrive in any order. The higher version wins, and otherwise the later feed position. */
function newerOf(held, offered, resetAt) {
    if (!held) return offered;
    const versionGap = held.at < resetAt ? 0 : offered.record?.version - held.record?.version || 0;
    const winner = versionGap > 0 || (versionGap === 0 && offered.at >= held.at) ? offered : held;
    // An equal record keeps its identity, so that its rows do not render again.
    const record = isEqual(winner.record, held.record) ? held.record : winner.record;
    const at = Math.max(held.at, offered.at);
    return record === held.record && at === held.at ? held : { record, at };
}

export function createRecords({ store, memberId }) {
    return {
        /** Takes `{ type, id, record, at }` items. `alongWith` lands in the same state change. */
        put(items, alongWith) {
            const { records: before, resetAt } = store.getState();
            const records = { ...before };
            for (const { type, id, record, at } of items) {
                if (at < resetAt) continue;
                const held = records[type]?.get(id);
                const entry = newerOf(held, { record, at }, resetAt);
                if (entry === held) continue;
                if (records[type] === before[type]) records[type] = new Map(before[type]);
                records[type].set(id, entry);
            }
            if (
                records.thread &&
                records.message &&
                (records.thread !== before.thread || records.message !== before.message)
            ) {
                records.thread = followMessages(records.thread, recordsIn(records.message), memberId);
            }
            store.setState({ records, ...alongWith });
        },

        /** Forgets the entries of one type, or of all, for which `shouldGo(entry)` holds. */
        drop(shouldGo, onlyType) {
            const records = { ...store.getState().records };
            for (const type of onlyType ? [onlyType] : Object.keys(records)) {
                const kept = [...(records[type] ?? [])].filter(([, entry]) => !shouldGo(entry));
                if (kept.length !== records[type]?.size) records[type] = new Map(kept);
            }
            store.setState({ records });
        },
    };
}

export const itemsOf = (type, records, at) => records.map((record) => ({ type, id: record.id, record, at }));
