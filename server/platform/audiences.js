import { groupRows, inChunks } from './database/rows.js';

/** The members of several audiences, as a function from audience to member ids. */
export async function membersOfAudiences(db, audiences) {
    const rows = await db
        .selectFrom('audienceMembers')
        .select(['audience', 'memberId'])
        .where('audience', 'in', audiences)
        .execute();
    const rowsOf = groupRows(rows, 'audience');
    return (audience) =>
        rowsOf(audience)
            .map((row) => row.memberId)
            .sort();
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
