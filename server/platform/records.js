import { GUEST_FIELDS } from '@tcb/domain/guestFields';
import { pick } from './database/rows.js';

/**
 * The one place where a stored row becomes something that a member may read. A record type has:
 *
 * - `name`
 * - `load(db, ids, readerIds, records)`: the rows, each with its `audience`. Anything personal, such as a read
 *   position, is loaded for `readerIds` only.
 * - `present(row, viewer, records)`: the record
 * - `canView(viewer, row, records)`, if the audience alone does not decide
 * - `reaches(viewer, row)`, if someone outside the audience can have the record
 * - `searchText(row)`, if it is searchable, and `searchGroup`, its key in the answer of `/search`
 * - `describe(row, viewer, records)`: `{ title, text, link }`, if notifications or lists point at it.
 *   `link` is an address in the app.
 *
 * `records` is this registry, for a type that wraps another.
 */
export function createRecords(types, config) {
    const byName = new Map(types.map((type) => [type.name, type]));

    const inAudience = (viewer, type, row) =>
        viewer.audiences.has(row.audience) || Boolean(byName.get(type).reaches?.(viewer, row));

    const existsFor = (viewer, type) => !viewer.isGuest || type in GUEST_FIELDS;

    const isVisible = (viewer, type, row) =>
        existsFor(viewer, type) &&
        inAudience(viewer, type, row) &&
        (byName.get(type).canView?.(viewer, row, records) ?? true);

    function present(viewer, type, row) {
        const record = byName.get(type).present(row, viewer, records);
        return viewer.isGuest ? pick(record, GUEST_FIELDS[type]) : record;
    }

    async function load(db, type, ids, readerIds) {
        const rows = ids.length > 0 ? await byName.get(type).load(db, ids, readerIds, records) : [];
        return new Map(rows.map((row) => [row.id, row]));
    }

    const records = {
        config,
        types,
        existsFor,
        isVisible,
        present,
        load,
        searchText: (type, row) => byName.get(type).searchText(row),
        describe: (viewer, type, row) => byName.get(type).describe(row, viewer, records),

        /** The rows that the viewer may see, in the order of `ids`. */
        async visibleRows(db, viewer, type, ids) {
            const rows = await load(db, type, ids, [viewer.id]);
            return ids.map((id) => rows.get(id)).filter((row) => row && isVisible(viewer, type, row));
        },

        /** What a change means to one reader: the record, its removal, or nothing at all. */
        presentChange(viewer, { type, id }, row) {
            if (!existsFor(viewer, type)) return null;
            if (!row || !inAudience(viewer, type, row)) return { type, id, record: null };
            return isVisible(viewer, type, row) ? { type, id, record: present(viewer, type, row) } : null;
        },
    };
    return records;
}
