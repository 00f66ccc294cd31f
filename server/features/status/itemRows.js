import { groupRows } from '../../platform/database/rows.js';

/** In a record type's `load`: adds the `item` that each row's `itemType` and `itemId` name, and drops rows without one. */
export async function withItems(db, rows, readerIds, records) {
    const rowsOf = groupRows(rows, 'itemType');
    const items = new Map();
    for (const type of new Set(rows.map((row) => row.itemType))) {
        const itemIds = [...new Set(rowsOf(type).map((row) => row.itemId))];
        items.set(type, await records.load(db, type, itemIds, readerIds));
    }
    return rows.map((row) => ({ ...row, item: items.get(row.itemType).get(row.itemId) })).filter((row) => row.item);
}
