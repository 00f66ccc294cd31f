import { paging } from '@tcb/domain/schemas/fields';
import {
    newReportSchema,
    newUpdateSchema,
    reportListSchema,
    sendBackSchema,
    sharedTaskListSchema,
} from '@tcb/domain/schemas/progress';
import { forbidden } from '../../platform/errors.js';
import { statusRoutes } from '../status/routes.js';
import { loadTask } from '../tasks/rows.js';
import { listReports, listSharedTasks, listUpdates, readProgress } from './lists.js';
import { taskReportType } from './reportRecord.js';
import { acceptReport, sendReport, sendReportBack } from './reports.js';
import { findOpenShare, sharedTaskType } from './sharedTaskRecord.js';
import { unassignGuestsWhoLeft } from './unassigning.js';
import { postUpdate, progressUpdateType, removeUpdate } from './updates.js';

/** A share gives a guest who is assigned the way to the task's status. Staff need to be in the task's project. */
async function findTaskToPress(tx, id) {
    const share = await findOpenShare(tx, id);
    const { viewer } = tx;
    const mayPress = viewer.isGuest ? share.assigneeIds.includes(viewer.id) : viewer.audiences.has(share.taskAudience);
    if (!mayPress) throw forbidden('Only those who work on this task can change its status');
    return loadTask(tx.db, share.taskId);
}

export const progress = {
    recordTypes: [{ ...sharedTaskType, peopleLeft: unassignGuestsWhoLeft }, taskReportType, progressUpdateType],
    routes: [
        {
            method: 'GET',
            path: '/spaces/:id/progress',
            summary: "A space's percentage, a page of its tasks, and which are next and late",
            access: 'member',
            query: paging,
            read: readProgress,
        },
        {
            method: 'GET',
            path: '/shared-tasks',
            summary: 'List the tasks in my spaces as guests see them, oldest first',
            access: 'member',
            query: sharedTaskListSchema,
            read: listSharedTasks,
        },
        {
            method: 'GET',
            path: '/shared-tasks/:id',
            summary: 'Read a task as the guests of one space see it',
            access: 'member',
            read: (scope, { params }) => scope.record('sharedTask', params.id),
        },
        ...statusRoutes('sharedTask', { itemType: 'task', find: findTaskToPress }),
        {
            method: 'POST',
            path: '/shared-tasks/:id/reports',
            summary: 'Report on a task that is assigned to me as a guest',
            access: 'member',
            body: newReportSchema,
            creates: 'taskReport',
            write: sendReport,
        },
        {
            method: 'GET',
            path: '/reports',
            summary: 'List the reports of a space, a task or a shared task, newest first',
            access: 'member',
            query: reportListSchema,
            read: listReports,
        },
        {
            method: 'POST',
            path: '/reports/:id/accept',
            summary: "Accept a report, which sets its task's percentage",
            access: 'staff',
            answers: 'taskReport',
            write: acceptReport,
        },
        {
            method: 'POST',
            path: '/reports/:id/send-back',
            summary: 'Send a report back to its author',
            access: 'staff',
            body: sendBackSchema,
            answers: 'taskReport',
            write: sendReportBack,
        },
        {
            method: 'POST',
            path: '/spaces/:id/updates',
            summary: 'Post a progress update, or publish a report from another space as one',
            access: 'staff',
            body: newUpdateSchema,
            creates: 'progressUpdate',
            write: postUpdate,
        },
        {
            method: 'GET',
            path: '/spaces/:id/updates',
            summary: "List a space's progress updates, newest first",
            access: 'member',
            query: paging,
            read: listUpdates,
        },
        {
            method: 'DELETE',
            path: '/updates/:id',
            summary: 'Remove a progress update',
            access: 'staff',
            write: removeUpdate,
        },
    ],
};
