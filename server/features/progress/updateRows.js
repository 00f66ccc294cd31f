/** Sends out afresh the updates that name one of these shares. */
export async function updatesChanged(tx, sharedTaskIds) {
    const rows = await tx.db
        .selectFrom('progressUpdates')
        .select(['id', 'audience'])
        .where('sharedTaskId', 'in', sharedTaskIds)
        .execute();
    for (const { id, audience } of rows) tx.changed('progressUpdate', id, audience);
}
