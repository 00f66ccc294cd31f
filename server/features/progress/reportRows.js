import { audiences } from '@tcb/domain/audiences';
import { setAttachments } from '../files/attachments.js';
import { refreshNotices, retract } from '../notifications/notify.js';
import { idsOf } from '../tasks/rows.js';

/** Sends reports out afresh. Where else a report's task is shared or published changes `forStaffOnly`. */
export async function reportsChanged(tx, column, values, { forStaffOnly } = {}) {
    const rows = await tx.db
        .selectFrom('taskReports')
        .select(['id', 'spaceId', 'audience'])
        .where(column, 'in', values)
        .execute();
    for (const { id, spaceId, audience } of rows) {
        tx.changed('taskReport', id, forStaffOnly ? audiences.spaceStaff(spaceId) : audience);
    }
    if (!forStaffOnly) await refreshNotices(tx, { type: 'taskReport', ids: idsOf(rows) });
}

export async function eraseReports(tx, sharedTaskIds) {
    const rows = await tx.db.selectFrom('taskReports').selectAll().where('sharedTaskId', 'in', sharedTaskIds).execute();
    for (const { id, audience, attachments } of rows) {
        if (attachments.length > 0) await setAttachments(tx, { type: 'taskReport', id, audience }, []);
        tx.changed('taskReport', id, audience);
    }
    await retract(tx, { type: 'taskReport', ids: idsOf(rows) });
    await tx.db.deleteFrom('taskReports').where('id', 'in', idsOf(rows)).execute();
}
