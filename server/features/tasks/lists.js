import { can } from '@tcb/domain/access';
import { audiences as audienceOf } from '@tcb/domain/audiences';
import { DAY_MS } from '@tcb/domain/dates';
import { LIMITS } from '@tcb/domain/limits';
import { DAYS_KEPT_IN_TODOS } from '@tcb/domain/tasks';
import { findContainer } from '../projects/containers.js';
import { assignedTo } from './assignees.js';
import { idsOf, isInOpenContainer, tasksWithContainers } from './rows.js';

const openButtons = (db) => db.selectFrom('statusButtons').select('statusButtons.id').where('isDone', '=', false);

/** Narrows a query on `tasks` by all of a list's filters but the container. */
export function filterTasks(db, tasks, { assigneeId, dueFrom, dueTo, current }) {
    const lately = new Date(Date.now() - DAYS_KEPT_IN_TODOS * DAY_MS).toISOString();
    const assigned = assignedTo(db, assigneeId).$if(Boolean(current), (all) =>
        all.where((eb) => eb('doneAt', 'is', null).or('doneAt', '>', lately)),
    );
    const isCurrent = (eb) =>
        eb.or([
            eb('tasks.statusAt', '>', lately),
            eb.exists(openButtons(db).whereRef('statusButtons.id', '=', 'tasks.statusId')),
        ]);
    return tasks
        .$if(Boolean(assigneeId), (query) => query.where('tasks.id', 'in', assigned))
        .$if(Boolean(dueFrom), (query) => query.where('tasks.dueDate', '>=', dueFrom))
        .$if(Boolean(dueTo), (query) => query.where('tasks.dueDate', '<=', dueTo))
        .$if(Boolean(current && !assigneeId), (query) => query.where(isCurrent));
}

export async function listTasks(scope, { query }) {
    const { db, viewer } = scope;
    const { projectId, spaceId, assigneeId, dueFrom, dueTo } = query;
    const container =
        (projectId && (await findContainer(scope, 'project', projectId))) ||
        (spaceId && (await findContainer(scope, 'extranet', spaceId)));
    if (!can(viewer, 'view', 'task')) return { items: [], next: null };

    const isByDeadline = Boolean(dueFrom || dueTo);
    let tasks = filterTasks(db, db.selectFrom('tasks'), query);
    if (container) {
        tasks = tasks.where('containerId', '=', container.id);
    } else {
        // As an expression, the audience cannot tempt the planner away from the assignee's or the date's index.
        tasks = tasks.where((eb) => eb(eb.fn.coalesce('audience', eb.val('')), 'in', scope.audiences));
        if (!assigneeId) tasks = tasks.where('workspaceId', '=', viewer.workspaceId);
    }
    return scope.page('task', tasks, query, { by: isByDeadline ? 'dueDate' : 'createdAt' });
}

/** Open tasks whose status gives the turn to one of `turns`, the longest waiting first. */
export const tasksOnTurn = (db, turns) =>
    tasksWithContainers(db)
        .innerJoin('statusButtons', 'statusButtons.id', 'tasks.statusId')
        .select('tasks.statusAt as since')
        .where((eb) => eb(eb.fn.coalesce('statusButtons.turn', eb.val('nobody')), 'in', turns))
        .where('statusButtons.isDone', '=', false)
        .where(isInOpenContainer)
        .orderBy('tasks.statusAt')
        .limit(LIMITS.waitingPerType);

/** What is assigned to me is in my to-dos. This is what I asked for and must now answer. */
export async function waitingTasks({ db, viewer, audiences }) {
    if (!can(viewer, 'view', 'task')) return [];
    // Naming the buttons first spares a walk through every task that I ever made.
    const buttons = await openButtons(db)
        .innerJoin('statusSets', 'statusSets.id', 'statusButtons.setId')
        .where('statusSets.audience', '=', audienceOf.staff(viewer.workspaceId))
        .where('turn', '=', 'requester')
        .execute();
    return tasksOnTurn(db, ['requester'])
        .where('tasks.statusId', 'in', idsOf(buttons))
        .select('tasks.id')
        .where('tasks.createdBy', '=', viewer.id)
        .where((eb) => eb(eb.cast('tasks.audience', 'text'), 'in', audiences))
        .execute();
}
