import { wordingFor } from '@tcb/domain/status';
import { pick, rowsById } from '../../platform/database/rows.js';
import { withItems } from './itemRows.js';

const worded = (button, viewer) => button && { id: button.id, label: wordingFor(viewer, button), color: button.color };

function sentenceFor({ kind, fromButton, toButton, overruledId }, viewer) {
    const [from, to] = [fromButton, toButton].map((button) => button && `“${wordingFor(viewer, button)}”`);
    if (!to) return 'No longer has a status';
    if (!from) return `Moved to ${to}`;
    if (overruledId === viewer.id) return `Your ${from} was replaced by a later ${to}`;
    return kind === 'undo' ? `Moved back to ${to}` : `Moved from ${from} to ${to}`;
}

/** An entry of an item's history. It holds copies of its buttons, so later edits of the set leave it as it was. */
export const changeType = {
    name: 'statusChange',
    load: async (db, ids, readerIds, records) =>
        withItems(db, await rowsById(db, 'statusChanges', ids), readerIds, records),
    // Guests get a task's status, but not the notes behind it.
    canView: (viewer, { itemType, item }, records) =>
        (!viewer.isGuest || itemType === 'topic') && records.isVisible(viewer, itemType, item),
    present: (row, viewer) => ({
        ...pick(row, ['id', 'itemType', 'itemId', 'seq', 'kind', 'at', 'note', 'attachments']),
        // The admin who edited a set need not be in the guest's space.
        byId: viewer.isGuest && row.kind === 'reassign' ? null : row.byId,
        from: worded(row.fromButton, viewer),
        to: worded(row.toButton, viewer),
        version: 1,
    }),
    describe(row, viewer, records) {
        const { title, link, spaceId } = records.describe(viewer, row.itemType, row.item);
        return { title, link, spaceId, text: [sentenceFor(row, viewer), row.note].filter(Boolean).join(': ') };
    },
    searchGroup: 'comments',
    searchText: (row) => row.note,
};

export async function listHistory(scope, type, { params, query }) {
    await scope.row(type, params.id);
    const entries = scope.db.selectFrom('statusChanges').where('itemId', '=', params.id);
    return scope.page('statusChange', entries, query, { by: 'seq', direction: 'desc', kind: 'number' });
}
