import { prepared } from '../../platform/database/prepared.js';
import { groupRows } from '../../platform/database/rows.js';
import { withButtons } from '../status/items.js';
import { assigneesOfTasks } from './assignees.js';

/** Tasks beside their project or space, as `projects` and `home`. One of the two is null. */
export const tasksWithContainers = (db) =>
    db
        .selectFrom('tasks')
        .leftJoin('projects', 'projects.id', 'tasks.containerId')
        .leftJoin('spaces as home', 'home.id', 'tasks.containerId');

export const isInOpenContainer = (eb) => eb.or([eb('projects.archived', '=', false), eb('home.archived', '=', false)]);

const selectTasks = prepared((db, p) =>
    tasksWithContainers(db)
        .selectAll('tasks')
        .select(['projects.name as projectName', 'projects.archived as isProjectArchived'])
        .select(['home.name as spaceName', 'home.archived as isSpaceArchived'])
        .where('tasks.id', 'in', p.ids),
);

const selectShares = prepared((db, p) =>
    db.selectFrom('sharedTasks').selectAll().where('taskId', 'in', p.ids).orderBy('spaceId'),
);

export async function loadTasks(db, ids) {
    const rows = await selectTasks(db, { ids });
    const assigneesOf = await assigneesOfTasks(db, ids);
    const sharesOf = groupRows(await selectShares(db, { ids }), 'taskId');
    return withButtons(
        db,
        rows.map((row) => ({
            ...row,
            containerName: row.projectName ?? row.spaceName,
            archived: row.isProjectArchived ?? row.isSpaceArchived,
            assigneeIds: assigneesOf(row.id),
            shares: sharesOf(row.id),
        })),
    );
}

export const loadTask = async (db, id) => (await loadTasks(db, [id]))[0];

export const tasksIn = (db, containerId) =>
    db.selectFrom('tasks').select(['id', 'audience']).where('containerId', '=', containerId).execute();

export const idsOf = (rows) => rows.map((row) => row.id);
