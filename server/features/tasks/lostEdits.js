import { randomUUID } from 'node:crypto';
import { can } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { groupRows, pick } from '../../platform/database/rows.js';
import { notify, refreshNotices, retract } from '../notifications/notify.js';
import { idsOf } from './rows.js';

const withTask = (db) => db.selectFrom('lostEdits').innerJoin('tasks', 'tasks.id', 'lostEdits.taskId');

/** The `values` of an edit that gave way to a later one. It is its author's alone, until they dismiss it. */
export const lostEditType = {
    name: 'lostEdit',
    load: (db, ids) =>
        withTask(db)
            .innerJoin('members', 'members.id', 'lostEdits.winnerId')
            .selectAll('lostEdits')
            .select(['tasks.audience as taskAudience', 'tasks.title', 'members.displayName as winnerName'])
            .where('lostEdits.id', 'in', ids)
            .execute(),
    canView: (viewer, row) => viewer.audiences.has(row.taskAudience) && can(viewer, 'view', 'task'),
    present: (row) => pick(row, ['id', 'taskId', 'winnerId', 'values', 'createdAt', 'version']),
    describe: (row) => ({
        title: row.title,
        text: `A later edit by ${row.winnerName} replaced yours. Open the task to see what you had.`,
        link: `/tasks/${row.taskId}`,
    }),
};

export async function recordLosses(tx, task, losses) {
    const paired = losses.map((loss) => ({ ...loss, pair: loss.loserId + loss.winnerId }));
    const lossesOf = groupRows(paired, 'pair');
    for (const pair of new Set(paired.map((loss) => loss.pair))) {
        const [{ loserId, winnerId }] = lossesOf(pair);
        const values = Object.fromEntries(lossesOf(pair).map(({ field, value }) => [field, value]));
        const row = { id: randomUUID(), audience: audiences.member(loserId), taskId: task.id, winnerId, values };
        await tx.db
            .insertInto('lostEdits')
            .values({ ...row, createdAt: tx.now })
            .execute();
        tx.changed('lostEdit', row.id, row.audience);
        await notify(tx, {
            kind: 'conflict',
            to: [loserId],
            about: { type: 'lostEdit', id: row.id },
            includeActor: true,
        });
    }
}

/** Their notifications carry the task's title. */
export async function refreshLostEditNotices(tx, taskId) {
    const rows = await tx.db.selectFrom('lostEdits').select('id').where('taskId', '=', taskId).execute();
    await refreshNotices(tx, { type: 'lostEdit', ids: idsOf(rows) });
}

async function erase(tx, column, values) {
    const rows = await tx.db
        .deleteFrom('lostEdits')
        .where(column, 'in', values)
        .returning(['id', 'audience'])
        .execute();
    for (const { id, audience } of rows) tx.changed('lostEdit', id, audience);
    await retract(tx, { type: 'lostEdit', ids: idsOf(rows) });
}

export const eraseLostEdits = (tx, taskIds) => erase(tx, 'taskId', taskIds);

export const dismissLostEdit = async (tx, { params }) => erase(tx, 'id', [(await tx.row('lostEdit', params.id)).id]);

export function listLostEdits(scope, { query }) {
    const mine = withTask(scope.db)
        .where('lostEdits.audience', '=', audiences.member(scope.viewer.id))
        .where('tasks.audience', 'in', scope.audiences);
    return scope.page('lostEdit', mine, query, { by: 'lostEdits.createdAt', idColumn: 'lostEdits.id' });
}
