import { audienceKind } from '@tcb/domain/audiences';
import { groupRows } from '../../platform/database/rows.js';

// Guests get a set only while something in their space holds it: the space itself, a topic, or a shared task.

/** A function from a set's id to the audiences of the spaces that use it. */
export async function spacesUsing(db, setIds) {
    const rows = await db
        .selectFrom('statusSetUses')
        .select(['statusSetId', 'audience'])
        .distinct()
        .where('statusSetId', 'in', setIds)
        .execute();
    const usesOf = groupRows(rows, 'statusSetId');
    return (setId) => usesOf(setId).map((use) => use.audience);
}

export async function addUse(tx, { holderId, audience, statusSetId }) {
    if (audienceKind(audience) !== 'space' || !statusSetId) return;
    await tx.db
        .insertInto('statusSetUses')
        .values({ holderId, audience, statusSetId })
        .onConflict((conflict) => conflict.columns(['holderId', 'audience']).doUpdateSet({ statusSetId }))
        .execute();
    tx.changed('statusSet', statusSetId, audience);
}

/** `where` is a Kysely condition on the uses. Returns those that it ended. */
export async function endUses(tx, where) {
    const ended = await tx.db.deleteFrom('statusSetUses').where(where).returningAll().execute();
    for (const use of ended) tx.changed('statusSet', use.statusSetId, use.audience);
    return ended;
}

export async function moveUses(tx, where, statusSetId) {
    for (const use of await endUses(tx, where)) await addUse(tx, { ...use, statusSetId });
}
