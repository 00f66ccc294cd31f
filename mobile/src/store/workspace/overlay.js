import { kindOf } from './writeKinds';

/**
 * A record with its queued writes laid over it. A refused write lifts off, except a refused create,
 * which stays so that its text is not lost. `unsent` is the write whose state the screen should show.
 */
export function withWrites(stored, writes) {
    let record = stored;
    for (const write of writes) {
        // The server's copy can arrive before the acknowledgement does.
        if (write.creates ? stored : !record) continue;
        const { overlay, isBookkeeping } = kindOf(write);
        if (write.creates || !write.failure) record = overlay(record, write);
        if (record && !isBookkeeping && !record.unsent?.failure) record = { ...record, unsent: write };
    }
    return record;
}

/** Overlays a list. Queued creates that pass `belongs` follow it, unless the cache already has them. */
export function listWithWrites(records, writes, { entries, belongs } = {}) {
    if (writes.length === 0) return records;
    const writesFor = (id) => writes.filter((write) => write.id === id);
    const created = writes
        .filter((write) => belongs && write.creates && !entries.has(write.id))
        .map((write) => withWrites(null, writesFor(write.id)))
        .filter((record) => record && belongs(record));
    return [...records.map((record) => withWrites(record, writesFor(record.id))).filter(Boolean), ...created];
}
