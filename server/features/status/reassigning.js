import { findButton } from '@tcb/domain/status';
import { invalid, Refusal } from '../../platform/errors.js';
import { itemTypes, moveItems } from './moving.js';

/** How many topics and tasks stand at each of these buttons, archived ones too. Unused buttons are left out. */
export async function countInUse(db, buttons, audience) {
    const rows = await db
        .selectFrom('statusTallies')
        .select(['statusId', 'count'])
        .where(
            'statusId',
            'in',
            buttons.map((button) => button.id),
        )
        .where('count', '>', 0)
        .$if(Boolean(audience), (query) => query.where('audience', '=', audience))
        .execute();
    const inUse = {};
    for (const { statusId, count } of rows) inUse[statusId] = (inUse[statusId] ?? 0) + count;
    return inUse;
}

export const stillInUse = (message, inUse) => new Refusal(409, 'in_use', message, { current: { inUse } });

/** The items at a button, everywhere or in one `audience`. */
export const itemsAt = (tx, table, button, audience) =>
    tx.db
        .selectFrom(table)
        .select(['id', 'audience', 'statusVersion', 'statusAt'])
        .where('statusId', '=', button.id)
        .$if(Boolean(audience), (query) => query.where('audience', '=', audience))
        .execute();

/**
 * Empties the `leaving` buttons into the set `into`, as `reassign` says, and returns the ids of the
 * items that moved. Refuses with the counts if it leaves out a button that is in use.
 */
export async function reassignItems(tx, { leaving, into, reassign = {}, audience }) {
    const inUse = await countInUse(tx.db, leaving, audience);
    const used = leaving.filter((button) => inUse[button.id]);
    const unplaced = used.find((button) => !reassign[button.id]);
    if (unplaced) throw stillInUse(`“${unplaced.label}” is in use. Choose where its items go.`, inUse);

    const moved = [];
    for (const from of used) {
        const to = findButton(into, reassign[from.id]);
        if (!to) throw invalid('reassign', `Choose a button that stays for the items at “${from.label}”`);
        for (const { name, status } of itemTypes(tx)) {
            const items = await itemsAt(tx, status.table, from, audience);
            await moveItems(tx, name, items, { from, to, entry: { kind: 'reassign' } });
            moved.push(items);
        }
    }
    return moved.flat().map((item) => item.id);
}
