import { can } from '@tcb/domain/access';
import { STATUS_FIELDS } from '@tcb/domain/status';
import { prepared } from '../../platform/database/prepared.js';
import { pick } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { refreshNotices } from '../notifications/notify.js';
import { statusPill, withButtons } from '../status/items.js';
import { assignedTo, assigneesOfTasks } from '../tasks/assignees.js';
import { tasksOnTurn } from '../tasks/lists.js';
import { idsOf, tasksWithContainers } from '../tasks/rows.js';
import { countTasks } from './figures.js';
import { removeShares } from './shares.js';

/** All that a share takes from its task. The rest is never loaded, so it cannot slip into an answer. */
const FROM_TASK = ['title', 'startDate', 'endDate', ...STATUS_FIELDS];

export const seesTasks = (viewer) => viewer.isGuest || can(viewer, 'view', 'task');

const selectSharedTasks = prepared((db, p) =>
    tasksWithContainers(db)
        .innerJoin('sharedTasks', 'sharedTasks.taskId', 'tasks.id')
        .innerJoin('spaces', 'spaces.id', 'sharedTasks.spaceId')
        .selectAll('sharedTasks')
        .select(FROM_TASK.map((column) => `tasks.${column}`))
        .select(['tasks.audience as taskAudience', 'projects.archived as isProjectArchived'])
        .select(['spaces.name as spaceName', 'spaces.archived as isSpaceArchived'])
        .where('sharedTasks.id', 'in', p.ids),
);

async function loadSharedTasks(db, ids) {
    const rows = await selectSharedTasks(db, { ids });
    const assigneesOf = await assigneesOfTasks(
        db,
        rows.map((row) => row.taskId),
    );
    return withButtons(
        db,
        rows.map((row) => ({
            ...row,
            archived: Boolean(row.isSpaceArchived || row.isProjectArchived),
            assigneeIds: assigneesOf(row.taskId),
        })),
    );
}

export async function findOpenShare(tx, id) {
    const share = await tx.row('sharedTask', id);
    if (share.archived) throw forbidden('This task is archived, so it cannot be changed');
    return share;
}

const sharesIn = (db, spaceId) => db.selectFrom('sharedTasks').selectAll().where('spaceId', '=', spaceId).execute();

/** A task as the people of one space see it. */
export const sharedTaskType = {
    name: 'sharedTask',
    load: loadSharedTasks,
    canView: seesTasks,
    present(row, viewer) {
        const canOpenTask = !viewer.isGuest && viewer.audiences.has(row.taskAudience);
        return {
            ...pick(row, ['id', 'taskId', 'spaceId', ...FROM_TASK, 'archived', 'createdAt', 'version']),
            assigneeIds: row.assigneeIds.filter((id) => canOpenTask || id === viewer.id),
            canOpenTask,
        };
    },
    searchGroup: 'tasks',
    searchText: (row) => row.title,
    isSearchHit: (viewer, row) => viewer.isGuest || !viewer.audiences.has(row.taskAudience),
    describe: (row, viewer) => ({
        title: row.title,
        text: row.spaceName,
        link: `/shared-tasks/${row.id}`,
        pill: statusPill(row, viewer),
        spaceId: row.spaceId,
    }),

    countInSpaces: ({ db, viewer }, spaceIds) => (seesTasks(viewer) ? countTasks(db, spaceIds) : []),

    // Guests have no to-do list, so what is assigned to them waits here.
    async waitingIds({ db, viewer, audiences }) {
        if (!viewer.isGuest) return [];
        return tasksOnTurn(db, ['owner', 'nobody'])
            .innerJoin('sharedTasks', 'sharedTasks.taskId', 'tasks.id')
            .innerJoin('spaces', 'spaces.id', 'sharedTasks.spaceId')
            .select('sharedTasks.id')
            .where('tasks.id', 'in', assignedTo(db, viewer.id).where('doneAt', 'is', null))
            .where('sharedTasks.audience', 'in', audiences)
            .where('spaces.archived', '=', false)
            .execute();
    },

    async archivingChanged(tx, container) {
        for (const { id, audience } of await sharesIn(tx.db, container.id)) tx.changed('sharedTask', id, audience);
    },
    containerChanged: async (tx, container) =>
        refreshNotices(tx, { type: 'sharedTask', ids: idsOf(await sharesIn(tx.db, container.id)) }),
    containerDeleted: async (tx, container) => removeShares(tx, await sharesIn(tx.db, container.id)),
};
