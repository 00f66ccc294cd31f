import { logActivity } from '../spaces/activity.js';
import { sharesChanged } from './shares.js';

/** An unfinished task stops being a guest's once no space shows it to them. A finished one still says who did it. */
export async function unassignGuestsWhoLeft(tx, memberIds, container) {
    const stillSeesIt = (eb) =>
        eb
            .selectFrom('sharedTasks')
            .innerJoin('audienceMembers', 'audienceMembers.audience', 'sharedTasks.audience')
            .select('sharedTasks.id')
            .whereRef('sharedTasks.taskId', '=', 'tasks.id')
            .whereRef('audienceMembers.memberId', '=', 'members.id')
            .where('members.active', '=', true);
    const tasks = await tx.db
        .selectFrom('taskAssignees')
        .innerJoin('members', 'members.id', 'taskAssignees.memberId')
        .innerJoin('tasks', 'tasks.id', 'taskAssignees.taskId')
        .innerJoin('statusButtons', 'statusButtons.id', 'tasks.statusId')
        .select(['tasks.id', 'tasks.audience', 'tasks.title', 'taskAssignees.memberId'])
        .where('taskAssignees.memberId', 'in', memberIds)
        .where('members.isGuest', '=', true)
        .where('statusButtons.isDone', '=', false)
        .where((eb) => eb.not(eb.exists(stillSeesIt(eb))))
        .execute();

    for (const { memberId, ...task } of tasks) {
        await tx.db
            .deleteFrom('taskAssignees')
            .where((eb) => eb.and({ taskId: task.id, memberId }))
            .execute();
        await tx.update('tasks', 'task', task, {});
        await sharesChanged(tx, [task.id]);
        if (!container) continue;
        await logActivity(tx, container.id, { verb: 'taskUnassigned', subject: task.title, actorId: null });
    }
}
