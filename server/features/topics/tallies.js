// What is kept up to date on each write so that lists and their counts never scan a project.

export const NO_OWNER = 'none';

export const listOrderOf = ({ isPinned, activeAt }) => `${Number(isPinned)} ${activeAt}`;

export async function nextNumber(tx, containerId) {
    const { lastNumber } = await tx.db
        .insertInto('topicNumbers')
        .values({ containerId, lastNumber: 1 })
        .onConflict((conflict) =>
            conflict.column('containerId').doUpdateSet({ lastNumber: (eb) => eb('topicNumbers.lastNumber', '+', 1) }),
        )
        .returning('lastNumber')
        .executeTakeFirstOrThrow();
    return lastNumber;
}

export const tallyOwner = (tx, { containerId, ownerId }, step) =>
    tx.db
        .insertInto('topicOwnerTallies')
        .values({ containerId, ownerId: ownerId ?? NO_OWNER, count: step })
        .onConflict((conflict) =>
            conflict
                .columns(['containerId', 'ownerId'])
                .doUpdateSet({ count: (eb) => eb('topicOwnerTallies.count', '+', step) }),
        )
        .execute();

/** For topics whose due date or status has changed. */
export function refreshOpenDueDates(tx, topics) {
    const isDone = (eb) =>
        eb.exists(
            eb
                .selectFrom('statusButtons')
                .select('statusButtons.id')
                .whereRef('statusButtons.id', '=', 'topics.statusId')
                .where('isDone', '=', true),
        );
    const ids = topics.map(({ id }) => id);
    return tx.db
        .updateTable('topics')
        .set((eb) => ({
            openDueDate: eb
                .case()
                .when(eb.not(isDone(eb)))
                .then(eb.ref('dueDate'))
                .end(),
        }))
        .where('id', 'in', ids)
        .execute();
}
