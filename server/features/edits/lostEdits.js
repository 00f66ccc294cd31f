import { randomUUID } from 'node:crypto';
import { audiences } from '@tcb/domain/audiences';
import { groupRows, pick } from '../../platform/database/rows.js';
import { notify, refreshNotices, retract } from '../notifications/notify.js';
import { withItems } from '../status/itemRows.js';

const noticesOf = (rows) => ({ type: 'lostEdit', ids: rows.map(({ id }) => id) });

/** The `values` of an edit that gave way to a later one. It is its author's alone, until they dismiss it. */
export const lostEditType = {
    name: 'lostEdit',
    async load(db, ids, readerIds, records) {
        const rows = await db
            .selectFrom('lostEdits')
            .innerJoin('members', 'members.id', 'lostEdits.winnerId')
            .selectAll('lostEdits')
            .select('members.displayName as winnerName')
            .where('lostEdits.id', 'in', ids)
            .execute();
        return withItems(db, rows, readerIds, records);
    },
    canView: (viewer, { itemType, item }, records) => records.isVisible(viewer, itemType, item),
    present: (row) => pick(row, ['id', 'itemType', 'itemId', 'winnerId', 'values', 'createdAt', 'version']),
    describe({ itemType, item, winnerName }, viewer, records) {
        const { title, link } = records.describe(viewer, itemType, item);
        return { title, link, text: `A later edit by ${winnerName} replaced yours. Open it to see what you had.` };
    },
};

export async function recordLosses(tx, itemType, item, losses) {
    const paired = losses.map((loss) => ({ ...loss, pair: loss.loserId + loss.winnerId }));
    const lossesOf = groupRows(paired, 'pair');
    for (const pair of new Set(paired.map((loss) => loss.pair))) {
        const [{ loserId, winnerId }] = lossesOf(pair);
        const values = Object.fromEntries(lossesOf(pair).map(({ field, value }) => [field, value]));
        const [id, audience] = [randomUUID(), audiences.member(loserId)];
        await tx.db
            .insertInto('lostEdits')
            .values({ id, audience, itemType, itemId: item.id, winnerId, values, createdAt: tx.now })
            .execute();
        tx.changed('lostEdit', id, audience);
        await notify(tx, { kind: 'conflict', to: [loserId], about: { type: 'lostEdit', id }, includeActor: true });
    }
}

/** Their notifications carry the item's title. */
export async function refreshLostEditNotices(tx, itemId) {
    const rows = await tx.db.selectFrom('lostEdits').select('id').where('itemId', '=', itemId).execute();
    await refreshNotices(tx, noticesOf(rows));
}

async function erase(tx, column, values) {
    const rows = await tx.db
        .deleteFrom('lostEdits')
        .where(column, 'in', values)
        .returning(['id', 'audience'])
        .execute();
    for (const { id, audience } of rows) tx.changed('lostEdit', id, audience);
    await retract(tx, noticesOf(rows));
}

export const eraseLostEdits = (tx, itemIds) => erase(tx, 'itemId', itemIds);

export const dismissLostEdit = async (tx, { params }) => erase(tx, 'id', [(await tx.row('lostEdit', params.id)).id]);

export function listLostEdits(scope, { query }) {
    const mine = scope.db.selectFrom('lostEdits').where('audience', '=', audiences.member(scope.viewer.id));
    return scope.page('lostEdit', mine, query, { by: 'createdAt' });
}
