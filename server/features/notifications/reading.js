import { DAY_MS } from '@tcb/domain/dates';
import { READ, tellOwners } from './notify.js';

const KEPT_MS = 90 * DAY_MS;
const MOST_FORGOTTEN_AT_ONCE = 1000;

/** One that has gone is no error, because this call may have waited in a phone's outbox. */
export async function markRead(tx, { body: { id, group, upTo } }) {
    const rows = await tx.db
        .updateTable('notifications')
        .set(READ)
        .where((eb) => eb.and({ memberId: tx.viewer.id, unread: true, ...(id && { id }), ...(group && { group }) }))
        .$if(Boolean(upTo), (query) => query.where('createdAt', '<=', upTo))
        .returning(['id', 'memberId'])
        .execute();
    tellOwners(tx, rows);
    return id;
}

export async function forgetOld({ db, write }, now = Date.now()) {
    const isOld = ['createdAt', '<', new Date(now - KEPT_MS).toISOString()];

    async function forgetSome(tx) {
        const some = tx.db
            .selectFrom('notifications')
            .select('id')
            .where('workspaceId', '=', tx.workspaceId)
            .where(...isOld)
            .limit(MOST_FORGOTTEN_AT_ONCE);
        const rows = await tx.db
            .deleteFrom('notifications')
            .where('id', 'in', some)
            .returning(['id', 'memberId'])
            .execute();
        tellOwners(tx, rows);
        return rows.length === MOST_FORGOTTEN_AT_ONCE;
    }

    const workspaces = await db
        .selectFrom('notifications')
        .select('workspaceId')
        .distinct()
        .where(...isOld)
        .execute();
    for (const { workspaceId } of workspaces) {
        let hasMore = true;
        while (hasMore) ({ result: hasMore } = await write(workspaceId, forgetSome));
    }
}
