import { audiences } from '@tcb/domain/audiences';
import { LIMITS } from '@tcb/domain/limits';
import { canSteerProgress } from '@tcb/domain/progress';
import { STATUS_COLORS } from '@tcb/domain/status';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows, pick } from '../../platform/database/rows.js';
import { idsOf } from '../tasks/rows.js';
import { seesTasks } from './sharedTaskRecord.js';

const FIELDS = [
    'id',
    'spaceId',
    'sharedTaskId',
    'taskId',
    'title',
    'percent',
    'note',
    'blocker',
    'attachments',
    'state',
    'reply',
    'reviewedBy',
    'reviewedAt',
    'authorId',
    'createdAt',
    'version',
];

const PILLS = {
    submitted: { label: 'Awaiting review', color: STATUS_COLORS.amber },
    returned: { label: 'Sent back', color: STATUS_COLORS.red },
    accepted: { label: 'Accepted', color: STATUS_COLORS.green },
};

const reportsWithSpace = (db) => db.selectFrom('taskReports').innerJoin('spaces', 'spaces.id', 'taskReports.spaceId');

/** A report that was sent back stops waiting once its task is done, or its author is off the task or out of the space. */
const isStillWaiting = (eb) =>
    eb.or([
        eb('taskReports.waitsOn', '=', 'staff'),
        eb.exists(
            eb
                .selectFrom('taskAssignees')
                .innerJoin('tasks', 'tasks.id', 'taskAssignees.taskId')
                .innerJoin('statusButtons', 'statusButtons.id', 'tasks.statusId')
                .innerJoin('audienceMembers', 'audienceMembers.memberId', 'taskAssignees.memberId')
                .select('tasks.id')
                .whereRef('taskAssignees.taskId', '=', 'taskReports.taskId')
                .whereRef('taskAssignees.memberId', '=', 'taskReports.waitsOn')
                .whereRef('audienceMembers.audience', '=', 'taskReports.audience')
                .where('statusButtons.isDone', '=', false),
        ),
    ]);

const selectReports = prepared((db, p) =>
    reportsWithSpace(db)
        .innerJoin('tasks', 'tasks.id', 'taskReports.taskId')
        .innerJoin('members', 'members.id', 'taskReports.authorId')
        .selectAll('taskReports')
        .select(['tasks.title', 'spaces.name as spaceName', 'members.displayName as authorName'])
        .where('taskReports.id', 'in', p.ids),
);

async function loadReports(db, ids) {
    const rows = await selectReports(db, { ids });
    async function spaceIdsBy(table, column, values) {
        const found = db.selectFrom(table).select([column, 'spaceId']).where(column, 'in', values).orderBy('spaceId');
        const rowsOf = groupRows(await found.execute(), column);
        return (value) => rowsOf(value).map((row) => row.spaceId);
    }
    const sharedIn = await spaceIdsBy(
        'sharedTasks',
        'taskId',
        rows.map((row) => row.taskId),
    );
    const publishedIn = await spaceIdsBy('progressUpdates', 'reportId', ids);
    return rows.map((row) => ({
        ...row,
        otherSpaceIds: sharedIn(row.taskId).filter((spaceId) => spaceId !== row.spaceId),
        publishedSpaceIds: publishedIn(row.id),
    }));
}

/** What a partner says about a task assigned to them. It stays in their own space. */
export const taskReportType = {
    name: 'taskReport',
    load: loadReports,
    canView: seesTasks,
    present: (row) => ({
        ...pick(row, [...FIELDS, 'otherSpaceIds', 'publishedSpaceIds']),
        attachmentIds: idsOf(row.attachments),
    }),
    describe: (row) => ({
        title: `Report on ${row.title}`,
        text: {
            submitted: `${row.authorName}: ${row.percent}%${row.blocker ? `, blocked: ${row.blocker}` : ''}`,
            returned: `Sent back: ${row.reply}`,
            accepted: `Accepted at ${row.percent}%`,
        }[row.state],
        link: `/shared-tasks/${row.sharedTaskId}`,
        pill: PILLS[row.state],
        spaceId: row.spaceId,
    }),

    async countInSpaces({ db, viewer }, spaceIds) {
        const counts = await db
            .selectFrom('taskReports')
            .select((eb) => ['spaceId', 'state', eb.fn.countAll().as('count')])
            .where('audience', 'in', seesTasks(viewer) ? spaceIds.map(audiences.space) : [])
            .where('waitsOn', 'is not', null)
            .where(isStillWaiting)
            .groupBy(['spaceId', 'state'])
            .execute();
        return counts.map(({ spaceId, state, count }) => ({
            spaceId,
            [state === 'submitted' ? 'waitingOnStaff' : 'waitingOnGuests']: count,
        }));
    },

    async waitingIds(scope) {
        const { db, viewer } = scope;
        if (!viewer.isGuest && !canSteerProgress(viewer)) return [];
        const since = viewer.isGuest ? 'taskReports.reviewedAt' : 'taskReports.createdAt';
        return reportsWithSpace(db)
            .select(['taskReports.id', `${since} as since`])
            .where('taskReports.audience', 'in', scope.audiences)
            .where('waitsOn', '=', viewer.isGuest ? viewer.id : 'staff')
            .where(isStillWaiting)
            .where('spaces.archived', '=', false)
            .orderBy(since)
            .limit(LIMITS.waitingPerType)
            .execute();
    },
};
