import { splitFileName } from '@tcb/domain/files';
import { canRemoveUpdate } from '@tcb/domain/progress';
import { membersOfAudience } from '../../platform/audiences.js';
import { pick } from '../../platform/database/rows.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { copyAttachments, setAttachments } from '../files/attachments.js';
import { notify, refreshNotices, retract } from '../notifications/notify.js';
import { findOpenContainer } from '../projects/containers.js';
import { logActivity } from '../spaces/activity.js';
import { idsOf } from '../tasks/rows.js';
import { percentOfSpace } from './figures.js';
import { reportsChanged } from './reportRows.js';
import { accept } from './reports.js';

const HEALTH_WORDS = { onTrack: 'On track', atRisk: 'At risk', late: 'Late' };

const FIELDS = [
    'id',
    'spaceId',
    'health',
    'percent',
    'note',
    'taskTitle',
    'attachments',
    'authorId',
    'createdAt',
    'version',
];

const asParent = ({ id, audience }) => ({ type: 'progressUpdate', id, audience });

/** What the staff tell a space. It keeps the space's `percent` at the time, for the chart. */
export const progressUpdateType = {
    name: 'progressUpdate',
    load: (db, ids) =>
        db
            .selectFrom('progressUpdates')
            .innerJoin('spaces', 'spaces.id', 'progressUpdates.spaceId')
            .leftJoin('sharedTasks', 'sharedTasks.id', 'progressUpdates.sharedTaskId')
            .leftJoin('tasks', 'tasks.id', 'sharedTasks.taskId')
            .selectAll('progressUpdates')
            .select(['spaces.name as spaceName', 'tasks.title as taskTitle'])
            .where('progressUpdates.id', 'in', ids)
            .execute(),
    present: (row) => ({
        ...pick(row, FIELDS),
        taskPercent: row.taskTitle === null ? null : row.taskPercent,
        attachmentIds: idsOf(row.attachments),
    }),
    describe: (row) => ({
        title: `${row.spaceName}: ${HEALTH_WORDS[row.health]}`,
        text: row.note,
        link: `/spaces/${row.spaceId}`,
        spaceId: row.spaceId,
    }),
    containerChanged: (tx, { id }) =>
        refreshNotices(tx, {
            type: 'progressUpdate',
            ids: tx.db.selectFrom('progressUpdates').select('id').where('spaceId', '=', id),
        }),
};

/** Publishing a report accepts it. Returns the report, and its task's share in the space that it goes to. */
async function publish(tx, reportId, space) {
    const report = await tx.row('taskReport', reportId);
    if (report.state === 'returned') throw invalid('reportId', 'This report was sent back, so it cannot be published');
    if (!report.otherSpaceIds.includes(space.id)) {
        throw invalid('reportId', 'Publish a report to another space that shares its task');
    }
    if (report.state === 'submitted') await accept(tx, report);
    await reportsChanged(tx, 'id', [reportId], { forStaffOnly: true });
    const share = await tx.db
        .selectFrom('sharedTasks')
        .select('id')
        .where((eb) => eb.and({ taskId: report.taskId, spaceId: space.id }))
        .executeTakeFirstOrThrow();
    return { report, share };
}

/** Staff choose a picture by its looks, and would not notice that its name tells whose it is. */
const publishedName = ({ name, hasThumbnail }, number) =>
    hasThumbnail ? `Photo ${number}${splitFileName(name)[1]}` : name;

export async function postUpdate(tx, { params, body: { id, health, note, attachmentIds, reportId, taskPercent } }) {
    const space = await findOpenContainer(tx, 'extranet', params.id);
    tx.demand('edit', 'task');
    const { report, share } = reportId ? await publish(tx, reportId, space) : {};
    const update = { id, spaceId: space.id, audience: space.audience, authorId: tx.viewer.id, health, note };

    // The report's photos become new files of this space, so that nothing leads back to the other.
    const isFromReport = (fileId) => idsOf(report?.attachments ?? []).includes(fileId);
    const uploaded = await setAttachments(
        tx,
        asParent(update),
        attachmentIds.filter((fileId) => !isFromReport(fileId)),
    );
    const copied = await copyAttachments(tx, asParent(update), attachmentIds.filter(isFromReport), publishedName);
    await tx.db
        .insertInto('progressUpdates')
        .values({
            ...update,
            ...(report && { reportId, sharedTaskId: share.id, taskPercent }),
            percent: await percentOfSpace(tx.db, space.id),
            attachments: [...copied, ...uploaded],
            createdAt: tx.now,
        })
        .execute();
    tx.changed('progressUpdate', id, space.audience);
    const to = await membersOfAudience(tx.db, space.audience);
    await notify(tx, { kind: 'update', to, about: { type: 'progressUpdate', id }, group: `updates:${space.id}` });
    await logActivity(tx, space.id, { verb: 'updatePosted', subject: HEALTH_WORDS[health] });
    return id;
}

export async function removeUpdate(tx, { params }) {
    const update = await tx.row('progressUpdate', params.id);
    await findOpenContainer(tx, 'extranet', update.spaceId);
    if (!canRemoveUpdate(tx.viewer, update)) throw forbidden();
    await setAttachments(tx, asParent(update), []);
    await retract(tx, { type: 'progressUpdate', id: update.id });
    await tx.db.deleteFrom('progressUpdates').where('id', '=', update.id).execute();
    tx.changed('progressUpdate', update.id, update.audience);
    if (update.reportId) await reportsChanged(tx, 'id', [update.reportId], { forStaffOnly: true });
    await logActivity(tx, update.spaceId, { verb: 'updateRemoved', subject: HEALTH_WORDS[update.health] });
}
