import { audiences } from '@tcb/domain/audiences';
import { membersOfAudience } from '../../platform/audiences.js';
import { conflict, forbidden } from '../../platform/errors.js';
import { setAttachments } from '../files/attachments.js';
import { markGroupRead, notify, refreshNotices } from '../notifications/notify.js';
import { findOpenContainer } from '../projects/containers.js';
import { logActivity } from '../spaces/activity.js';
import { findOpenShare } from './sharedTaskRecord.js';

// A report's `waitsOn` is 'staff' until it is reviewed, then its author's id if it was sent back.

const groupOf = (report) => `reports:${report.sharedTaskId}`;

const tell = (tx, report, to) =>
    notify(tx, { kind: 'report', to, about: { type: 'taskReport', id: report.id }, group: groupOf(report) });

export async function sendReport(tx, { params, body: { attachmentIds, ...fields } }) {
    const { id: sharedTaskId, taskId, spaceId, audience, title, assigneeIds } = await findOpenShare(tx, params.id);
    const authorId = tx.viewer.id;
    if (!tx.viewer.isGuest || !assigneeIds.includes(authorId)) {
        throw forbidden('Only a guest who is assigned to this task can report on it');
    }
    // This one answers any that was sent back.
    await tx.db
        .updateTable('taskReports')
        .set({ waitsOn: null })
        .where((eb) => eb.and({ sharedTaskId, state: 'returned' }))
        .execute();
    const report = { ...fields, sharedTaskId, taskId, spaceId, audience, authorId, createdAt: tx.now };
    const attachments = await setAttachments(tx, { type: 'taskReport', id: report.id, audience }, attachmentIds);
    await tx.db
        .insertInto('taskReports')
        .values({ ...report, attachments, state: 'submitted', waitsOn: 'staff' })
        .execute();
    tx.changed('taskReport', report.id, audience);
    await tell(tx, report, await membersOfAudience(tx.db, audiences.spaceStaff(spaceId)));
    await logActivity(tx, spaceId, { verb: 'reportSent', subject: title });
    return report.id;
}

async function review(tx, report, verb, outcome) {
    await findOpenContainer(tx, 'extranet', report.spaceId);
    tx.demand('edit', 'task');
    if (report.state !== 'submitted') {
        throw conflict('This report has been reviewed already', tx.present('taskReport', report));
    }
    await tx.update('taskReports', 'taskReport', report, { ...outcome, reviewedBy: tx.viewer.id, reviewedAt: tx.now });
    await markGroupRead(tx, tx.viewer.id, groupOf(report));
    await refreshNotices(tx, { type: 'taskReport', id: report.id });
    await tell(tx, report, [report.authorId]);
    await logActivity(tx, report.spaceId, { verb, subject: report.title });
}

/** The task takes the percentage of its newest accepted report, in whatever order they are reviewed. */
export async function accept(tx, report) {
    await review(tx, report, 'reportAccepted', { state: 'accepted', waitsOn: null });
    const { percent, audience } = await tx.db
        .selectFrom('taskReports')
        .innerJoin('tasks', 'tasks.id', 'taskReports.taskId')
        .select(['taskReports.percent', 'tasks.audience'])
        .where((eb) => eb.and({ taskId: report.taskId, state: 'accepted' }))
        .orderBy('taskReports.createdAt', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow();
    await tx.update('tasks', 'task', { id: report.taskId, audience }, { percent });
}

export async function acceptReport(tx, { params }) {
    await accept(tx, await tx.row('taskReport', params.id));
    return params.id;
}

export async function sendReportBack(tx, { params, body: { reply } }) {
    const report = await tx.row('taskReport', params.id);
    await review(tx, report, 'reportReturned', { state: 'returned', reply, waitsOn: report.authorId });
    return report.id;
}
