import { insertRows, prepared } from './database/prepared.js';
import { groupRows } from './database/rows.js';

const PAGE_SIZE = 500;
const MICROSECONDS_PER_DAY = 86_400_000_000;
const OLDEST_CURSOR = 30 * MICROSECONDS_PER_DAY;

const upsertFeed = prepared((db, p) =>
    db
        .insertInto('feeds')
        .values({ workspaceId: p.workspaceId })
        .onConflict((conflict) =>
            conflict.column('workspaceId').doUpdateSet({ position: (eb) => eb.ref('feeds.position') }),
        )
        .returningAll(),
);

const updateFeed = prepared((db, p) =>
    db
        .updateTable('feeds')
        .set({ position: p.position, accessChangedAt: p.accessChangedAt, rulesChangedAt: p.rulesChangedAt })
        .where('workspaceId', '=', p.workspaceId),
);

const CHANGE_COLUMNS = { workspaceId: 'text', type: 'text', recordId: 'text', audience: 'text', position: 'bigint' };

const upsertChanges = prepared((db, p) =>
    insertRows(db, 'changes', p.rows, CHANGE_COLUMNS).onConflict((conflict) =>
        conflict
            .columns(['recordId', 'type', 'audience'])
            .doUpdateSet({ position: (eb) => eb.ref('excluded.position') }),
    ),
);

/** Takes the workspace's counter row for this transaction, so that positions follow commit order. */
export const lockFeed = async (db, workspaceId) => (await upsertFeed(db, { workspaceId }))[0];

/**
 * Records a batch's changes and returns the feed row after them. A record keeps only its latest entry
 * per audience. Positions follow the clock, so a cursor never tells how much happened out of sight.
 */
export async function appendToFeed(db, feed, { changes, accessChangedIds, accessLostIds, rulesChanged }) {
    const accessChanged = rulesChanged || accessChangedIds.length > 0;
    if (changes.length === 0 && !accessChanged) return feed;
    const { workspaceId } = feed;
    const position = Math.max(feed.position + changes.length + 1, Date.now() * 1000);
    const rows = changes.map(({ type, id, audience }, index) => ({
        workspaceId,
        type,
        recordId: id,
        audience,
        position: position - changes.length + index + 1,
    }));
    if (rows.length > 0) await upsertChanges(db, { rows });
    for (const [column, ids] of Object.entries({ accessChangedAt: accessChangedIds, accessLostAt: accessLostIds })) {
        if (ids.length > 0) await db.updateTable('members').set(column, position).where('id', 'in', ids).execute();
    }
    const next = {
        ...feed,
        position,
        ...(accessChanged && { accessChangedAt: position }),
        ...(rulesChanged && { rulesChangedAt: position }),
    };
    await updateFeed(db, next);
    return next;
}

/** Loads the changed rows once, however many readers they have. Returns a function from change to row. */
export async function loadChanged(db, records, changes, readerIds) {
    const changesOf = groupRows(changes, 'type');
    const rowsByType = new Map();
    for (const type of new Set(changes.map((change) => change.type))) {
        const ids = changesOf(type).map((change) => change.id);
        rowsByType.set(type, await records.load(db, type, ids, readerIds));
    }
    return ({ type, id }) => rowsByType.get(type).get(id);
}

/** One page of what the scope's viewer missed between `cursor` and the feed's position. */
export async function changesSince({ db, viewer, services, audiences }, { position, rulesChangedAt }, cursor) {
    const usable = cursor <= position && cursor >= viewer.accessLostAt && position - cursor < OLDEST_CURSOR;
    if (!usable) return { items: [], cursor: String(position), more: false, reset: true, refetch: false };

    const changes = await db
        .selectFrom('changes')
        .select(['type', 'recordId as id', 'position'])
        .where('workspaceId', '=', viewer.workspaceId)
        .where('position', '>', cursor)
        .where('position', '<=', position)
        .where('audience', 'in', audiences)
        .orderBy('position')
        .limit(PAGE_SIZE)
        .execute();
    const rowOf = await loadChanged(db, services.records, changes, [viewer.id]);
    const more = changes.length === PAGE_SIZE;
    return {
        items: changes.map((change) => services.records.presentChange(viewer, change, rowOf(change))).filter(Boolean),
        cursor: String(more ? changes.at(-1).position : position),
        more,
        reset: false,
        refetch: cursor < Math.max(viewer.accessChangedAt, rulesChangedAt),
    };
}
