import { can } from '@tcb/domain/access';
import { audienceKind } from '@tcb/domain/audiences';
import { STATUS_FIELDS } from '@tcb/domain/status';
import { pick } from '../../platform/database/rows.js';
import { refreshNotices } from '../notifications/notify.js';
import { shareTask, unshareTask } from '../progress/sharing.js';
import { sharesChanged, tellAssignedGuests } from '../progress/shares.js';
import { statusPill } from '../status/items.js';
import { eraseTasks, findOpenTask, progressMoved } from './commands.js';
import { copyDoneAt } from './doneAt.js';
import { waitingTasks } from './lists.js';
import { idsOf, loadTasks, tasksIn } from './rows.js';

const FIELDS = [
    'id',
    'containerType',
    'containerId',
    'containerName',
    'archived',
    'title',
    'notes',
    'startDate',
    'endDate',
    'dueDate',
    'assigneeIds',
    ...STATUS_FIELDS,
    'percent',
    'attachments',
    'createdBy',
    'createdAt',
    'updatedAt',
    'version',
];

const spaceIdOf = (task) => (audienceKind(task.audience) === 'space' ? task.containerId : null);

/** Staff only. Guests get a task as a `sharedTask`. */
export const taskType = {
    name: 'task',
    load: loadTasks,
    canView: (viewer) => can(viewer, 'view', 'task'),
    present: (row) => ({
        ...pick(row, FIELDS),
        projectId: spaceIdOf(row) ? null : row.containerId,
        spaceId: spaceIdOf(row),
        sharedSpaceIds: row.shares.map((share) => share.spaceId),
        attachmentIds: idsOf(row.attachments),
    }),
    searchGroup: 'tasks',
    searchText: (row) => `${row.title}\n${row.notes}`,
    describe: (row, viewer) => ({
        title: row.title,
        text: row.containerName,
        link: `/tasks/${row.id}`,
        pill: statusPill(row, viewer),
        spaceId: spaceIdOf(row),
    }),
    waitingIds: waitingTasks,

    status: {
        table: 'tasks',
        findOpen: findOpenTask,
        followerIds: (tx, row) => [row.createdBy, ...row.assigneeIds],
        async afterMove(tx, tasks, { fromId, toId }) {
            // A device leaves old finished tasks out of its to-dos, so it must hear when one counts again.
            if (fromId === toId) for (const { id, audience } of tasks) tx.changed('task', id, audience);
            progressMoved(tx, tasks);
            for (const table of ['taskAssignees', 'sharedTasks']) await copyDoneAt(tx, table, idsOf(tasks));
            await sharesChanged(tx, idsOf(tasks));
            if (fromId !== toId) await tellAssignedGuests(tx, idsOf(tasks));
        },
    },

    share: shareTask,
    unshare: unshareTask,
    shareType: 'sharedTask',

    async containerChanged(tx, container) {
        const ids = idsOf(await tasksIn(tx.db, container.id));
        for (const id of ids) tx.changed('task', id, container.audience);
        await refreshNotices(tx, { type: 'task', ids });
    },
    archivingChanged: async (tx, container) => sharesChanged(tx, idsOf(await tasksIn(tx.db, container.id))),
    containerDeleted: async (tx, container) =>
        eraseTasks(tx, await loadTasks(tx.db, idsOf(await tasksIn(tx.db, container.id)))),
};
