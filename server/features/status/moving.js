import { randomUUID } from 'node:crypto';
import { membersOfAudiences } from '../../platform/audiences.js';
import { groupRows, inChunks, pick } from '../../platform/database/rows.js';

// Past this, devices are told to catch up page by page instead of being sent every item in one frame.
const MOST_PUSHED_LIVE = 200;

export const itemTypes = (scope) => scope.services.records.types.filter((type) => type.status?.table);

/** What a record type declared under `status`. */
export const statusOfType = (scope, name) => itemTypes(scope).find((type) => type.name === name).status;

export async function addToTally(tx, itemType, { audience, statusId }, count) {
    if (!statusId) return;
    await tx.db
        .insertInto('statusTallies')
        .values({ itemType, audience, statusId, count })
        .onConflict((conflict) =>
            conflict
                .columns(['audience', 'itemType', 'statusId'])
                .doUpdateSet((eb) => ({ count: eb('statusTallies.count', '+', count) })),
        )
        .execute();
}

const copyOf = (button) => (button ? pick(button, ['id', 'label', 'guestLabel', 'color']) : null);

async function announce(tx, type, entries) {
    const quiet = entries.length > MOST_PUSHED_LIVE;
    for (const { id, itemId, audience } of entries) {
        tx.changed(type, itemId, audience, { quiet });
        tx.changed('statusChange', id, audience, { quiet });
    }
    if (!quiet) return;
    const audiences = [...new Set(entries.map((entry) => entry.audience))];
    tx.accessGained(audiences.flatMap(await membersOfAudiences(tx.db, audiences)));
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
    for (const audience of new Set(items.map((item) => item.audience))) {
        await addToTally(tx, type, { audience, statusId: from?.id }, -itemsIn(audience).length);
        await addToTally(tx, type, { audience, statusId: to?.id }, itemsIn(audience).length);
    }
    await announce(tx, type, entries);
    await afterMove?.(tx, items, { fromId: from?.id ?? null, toId: to?.id ?? null });
}
