import { prepared, preparedInsert } from '../database/prepared.js';
import { keyTaken } from '../errors.js';

const selectKey = prepared((db, p) => db.selectFrom('writeKeys').selectAll().where('key', '=', p.key));
const insertKey = preparedInsert('writeKeys', ['key', 'actorId', 'action', 'recordId']);

/**
 * Runs `command` unless this key has run before, and returns the id of the record that it wrote.
 * Keys are kept for good: a repeat can come at any time, and a deleted id stays reserved.
 */
export async function once(tx, { key, actorId, action }, command) {
    if (!key) return command();
    const [earlier] = await selectKey(tx.db, { key });
    if (earlier) {
        if (earlier.actorId !== actorId || earlier.action !== action) throw keyTaken();
        return earlier.recordId;
    }
    const recordId = (await command()) ?? null;
    await insertKey(tx.db, { key, actorId, action, recordId });
    return recordId;
}
