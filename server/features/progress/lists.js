import { dateIn } from '@tcb/domain/dates';
import { summarise } from '@tcb/domain/progress';
import { percentDone } from '@tcb/domain/tasks';
import { pageOfIds } from '../../platform/database/paging.js';
import { notFound } from '../../platform/errors.js';
import { findContainer } from '../projects/containers.js';
import { statusPill } from '../status/items.js';
import { filterTasks } from '../tasks/lists.js';
import { idsOf } from '../tasks/rows.js';
import { countTasks } from './figures.js';
import { seesTasks } from './sharedTaskRecord.js';

const NEWEST_FIRST = { by: 'createdAt', direction: 'desc' };

const findSpace = (scope, id) => findContainer(scope, 'extranet', id);

export async function listSharedTasks(scope, { query }) {
    const { projectId, spaceId, assigneeId, dueFrom, dueTo, current } = query;
    // A guest must not learn which project a task is from, or who else works on it.
    if (projectId || (assigneeId && assigneeId !== scope.viewer.id)) throw notFound();
    const inSight = spaceId ? ['=', (await findSpace(scope, spaceId)).audience] : ['in', scope.audiences];
    const isFiltered = Boolean(assigneeId || dueFrom || dueTo || current);
    const shares = scope.db
        .selectFrom('sharedTasks')
        .$if(isFiltered, (all) => all.innerJoin('tasks', 'tasks.id', 'sharedTasks.taskId'))
        .where('sharedTasks.audience', ...inSight);
    const order = { by: 'sharedTasks.createdAt', idColumn: 'sharedTasks.id' };
    return scope.page('sharedTask', filterTasks(scope.db, shares, query), query, order);
}

const openTasksIn = (db, spaceIds) =>
    db
        .selectFrom('sharedTasks')
        .innerJoin('tasks', 'tasks.id', 'sharedTasks.taskId')
        .select(['sharedTasks.id', 'sharedTasks.createdAt', 'title', 'startDate', 'endDate'])
        .where('spaceId', 'in', spaceIds)
        .where('doneAt', 'is', null)
        .execute();

/** The figures count all of the space's tasks, and `tasks` is one page of them, oldest first. */
export async function readProgress(scope, { params, query }) {
    const { db, viewer } = scope;
    const space = await findSpace(scope, params.id);
    const spaceIds = seesTasks(viewer) ? [space.id] : [];
    const [{ tasks: total = 0, tasksDone: done = 0 } = {}] = await countTasks(db, spaceIds);
    const { late, next } = summarise(await openTasksIn(db, spaceIds), () => false, dateIn(viewer.timeZone));
    const shares = db.selectFrom('sharedTasks').where('audience', '=', space.audience);
    const page = total > 0 ? await pageOfIds(shares, query, { by: 'createdAt' }) : { ids: [], next: null };
    const rows = await scope.rows('sharedTask', page.ids);
    return {
        total,
        done,
        percent: percentDone(done, total),
        lateIds: idsOf(late),
        nextId: next?.id ?? null,
        next: page.next,
        tasks: rows.map((row) => ({
            ...scope.present('sharedTask', row),
            status: { ...statusPill(row, viewer), isDone: row.button.isDone },
        })),
    };
}

export async function listUpdates(scope, { params, query }) {
    const space = await findSpace(scope, params.id);
    const updates = scope.db.selectFrom('progressUpdates').where('spaceId', '=', space.id);
    return scope.page('progressUpdate', updates, query, NEWEST_FIRST);
}

/** For staff, a space's reports include those that their other spaces made on the same tasks. */
export async function listReports(scope, { query }) {
    const { db, viewer } = scope;
    const { spaceId, taskId, sharedTaskId } = query;
    let reports = db.selectFrom('taskReports').where('audience', 'in', scope.audiences);
    if (taskId) {
        reports = reports.where('taskId', '=', (await scope.row('task', taskId)).id);
    } else if (sharedTaskId) {
        reports = reports.where('sharedTaskId', '=', (await scope.row('sharedTask', sharedTaskId)).id);
    } else {
        await findSpace(scope, spaceId);
        const tasksHere = db.selectFrom('sharedTasks').select('taskId').where('spaceId', '=', spaceId);
        reports = viewer.isGuest ? reports.where('spaceId', '=', spaceId) : reports.where('taskId', 'in', tasksHere);
    }
    return scope.page('taskReport', reports, query, NEWEST_FIRST);
}
