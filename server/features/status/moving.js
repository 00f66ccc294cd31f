import { randomUUID } from 'node:crypto';
import { insertRows, prepared } from '../../platform/database/prepared.js';
import { groupRows, inChunks, pick } from '../../platform/database/rows.js';
import { MOST_TOLD_ONE_BY_ONE, startAfresh } from '../projects/containers.js';

export const itemTypes = (scope) => scope.services.records.types.filter((type) => type.status?.table);

/** What a record type declared under `status`. */
export const statusOfType = (scope, name) => itemTypes(scope).find((type) => type.name === name).status;

const TALLY_COLUMNS = { itemType: 'text', audience: 'text', statusId: 'text', count: 'integer' };

const upsertTallies = prepared((db, p) =>
    insertRows(db, 'statusTallies', p.rows, TALLY_COLUMNS).onConflict((conflict) =>
        conflict
            .columns(['audience', 'itemType', 'statusId'])
            .doUpdateSet((eb) => ({ count: eb('statusTallies.count', '+', eb.ref('excluded.count')) })),
    ),
);

export async function addToTally(tx, itemType, { audience, statusId }, count) {
    if (!statusId) return;
    await upsertTallies(tx.db, { rows: [{ itemType, audience, statusId, count }] });
}

const copyOf = (button) => (button ? pick(button, ['id', 'label', 'guestLabel', 'color']) : null);

async function announce(tx, type, entries) {
    if (entries.length > MOST_TOLD_ONE_BY_ONE)
        return startAfresh(tx, [...new Set(entries.map((entry) => entry.audience))]);
    for (const { id, itemId, audience } of entries) {
        tx.changed(type, itemId, audience);
        tx.changed('statusChange', id, audience);
    }
}

/**
 * The only place where a status changes. Moves `items`, which all stand at the button `from`, to the
 * button `to`; either may be missing, for no status. `entry` has the history's `kind` and its details.
 */
export async function moveItems(tx, type, items, { from, to, entry, statusAt = tx.now, pressedAt = tx.now }) {
    if (items.length === 0) return;
    const { table, afterMove } = statusOfType(tx, type);
    const entries = items.map((item) => ({
        id: randomUUID(),
        audience: item.audience,
        itemType: type,
        itemId: item.id,
        seq: item.statusVersion + 1,
        byId: tx.viewer.id,
        at: tx.now,
        fromButton: copyOf(from),
        toButton: copyOf(to),
        note: '',
        attachments: [],
        leftId: type === 'topic' && entry.kind === 'press' ? from.id : null,
        enteredAt: item.statusAt,
        ...entry,
    }));
    for (const chunk of inChunks(entries)) await tx.db.insertInto('statusChanges').values(chunk).execute();
    await tx.db
        .updateTable(table)
        .set((eb) => ({
            statusSetId: to?.setId ?? null,
            statusId: to?.id ?? null,
            statusChangeId: entry.id ?? null,
            statusAt,
            statusPressedAt: pressedAt,
            statusVersion: eb('statusVersion', '+', 1),
            version: eb('version', '+', 1),
        }))
        .where(
            'id',
            'in',
            items.map((item) => item.id),
        )
        .execute();

    const itemsIn = groupRows(items, 'audience');
    const audiences = [...new Set(items.map((item) => item.audience))];
    for (const [button, sign] of [
        [from, -1],
        [to, 1],
    ].filter(([each]) => each)) {
        const tallyOf = (audience) => ({
            itemType: type,
            audience,
            statusId: button.id,
            count: sign * itemsIn(audience).length,
        });
        await upsertTallies(tx.db, { rows: audiences.map(tallyOf) });
    }
    await announce(tx, type, entries);
    await afterMove?.(tx, items, { fromId: from?.id ?? null, toId: to?.id ?? null });
}
