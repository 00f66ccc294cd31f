import { sql } from 'kysely';
import { audienceKind } from '@tcb/domain/audiences';
import { prepared } from '../../platform/database/prepared.js';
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

// A subquery and not a join, so that both databases stop at a space's first use of a set.
const selectGuestUses = prepared((db, p) =>
    db
        .selectFrom('spaceGuests')
        .innerJoin('spaces', 'spaces.id', 'spaceGuests.spaceId')
        .crossJoin('statusSets')
        .select(['statusSets.id', 'spaces.audience'])
        .where('memberId', 'in', p.readerIds)
        .where('statusSets.id', 'in', p.setIds)
        .where(
            (eb) =>
                eb
                    .selectFrom('statusSetUses as use')
                    .select('use.audience')
                    .whereRef('use.statusSetId', '=', 'statusSets.id')
                    .whereRef('use.audience', '=', 'spaces.audience')
                    .limit(sql.lit(1)),
            'is not',
            null,
        ),
);

/** The same, for only the spaces in which one of these readers is a guest. */
export async function spacesOfGuestsUsing(db, setIds, readerIds) {
    const usesOf = groupRows(await selectGuestUses(db, { setIds, readerIds }), 'id');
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
    const uses = await tx.db
        .selectFrom('statusSetUses')
        .select(['statusSetId', 'audience'])
        .distinct()
        .where(where)
        .execute();
    await tx.db.updateTable('statusSetUses').set({ statusSetId }).where(where).execute();
    for (const use of uses) for (const id of [use.statusSetId, statusSetId]) tx.changed('statusSet', id, use.audience);
}
