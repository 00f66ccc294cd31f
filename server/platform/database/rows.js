import { prepared } from './prepared.js';

const selectsByTable = new Map();

export async function rowsById(db, table, ids) {
    if (ids.length === 0) return [];
    if (!selectsByTable.has(table))
        selectsByTable.set(
            table,
            prepared((all, p) => all.selectFrom(table).selectAll().where('id', 'in', p.ids)),
        );
    return selectsByTable.get(table)(db, { ids });
}

/** Rows grouped by one column. A key with no rows gives an empty list. */
export function groupRows(rows, column) {
    const groups = new Map();
    for (const row of rows) {
        if (!groups.has(row[column])) groups.set(row[column], []);
        groups.get(row[column]).push(row);
    }
    return (key) => groups.get(key) ?? [];
}

export function pick(row, fields) {
    const picked = {};
    for (const field of fields) picked[field] = row[field];
    return picked;
}

/** Both databases limit the values in one statement, so long inserts go in parts. */
export function* inChunks(items, size = 500) {
    for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
