import { sql } from 'kysely';
import { prepared } from './database/prepared.js';
import { inChunks } from './database/rows.js';

// One row for each audience, since a row costs far more to hand over than an id.
const selectMembers = prepared((db, p) =>
    db
        .selectFrom('audienceMembers')
        .select(['audience', sql`string_agg("memberId", ' ')`.as('memberIds')])
        .where('audience', 'in', p.audiences)
        .groupBy('audience'),
);

/** The members of several audiences, as a function from audience to member ids. */
export async function membersOfAudiences(db, audiences) {
    const idsOf = new Map((await selectMembers(db, { audiences })).map((row) => [row.audience, row.memberIds]));
    return (audience) => idsOf.get(audience)?.split(' ').sort() ?? [];
}

export const membersOfAudience = async (db, audience) => (await membersOfAudiences(db, [audience]))(audience);

/** Returns the ids of those who were not in it yet. */
export async function addToAudience(tx, audience, memberIds) {
    const added = [];
    for (const chunk of inChunks(memberIds)) {
        const rows = await tx.db
            .insertInto('audienceMembers')
            .values(chunk.map((memberId) => ({ audience, memberId })))
            .onConflict((conflict) => conflict.doNothing())
            .returning('memberId')
            .execute();
        added.push(...rows.map((row) => row.memberId));
    }
    tx.accessGained(added);
    return added;
}

/** Returns the ids of those who were in it. */
export async function removeFromAudience(tx, audience, memberIds) {
    const rows = await tx.db
        .deleteFrom('audienceMembers')
        .where('audience', '=', audience)
        .where('memberId', 'in', memberIds)
        .returning('memberId')
        .execute();
    const removed = rows.map((row) => row.memberId);
    tx.accessLost(removed);
    return removed;
}
