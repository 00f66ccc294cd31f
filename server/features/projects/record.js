import { percentDone } from '@tcb/domain/tasks';
import { membersOfAudiences } from '../../platform/audiences.js';
import { prepared } from '../../platform/database/prepared.js';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'workspaceId',
    'name',
    'description',
    'memberIds',
    'threadId',
    'statusSetId',
    'archived',
    'progress',
    'taskCount',
    'doneCount',
    'createdBy',
    'createdAt',
    'version',
];

const NEWEST_FIRST = { by: 'createdAt', direction: 'desc' };

const selectTaskTallies = prepared((db, p) =>
    db
        .selectFrom('statusTallies')
        .innerJoin('statusButtons', 'statusButtons.id', 'statusTallies.statusId')
        .select(['statusTallies.audience', 'count', 'isDone'])
        .where('itemType', '=', 'task')
        .where('statusTallies.audience', 'in', p.audiences),
);

async function progressOfAudiences(db, audiences) {
    const talliesOf = groupRows(await selectTaskTallies(db, { audiences }), 'audience');
    const sum = (rows) => rows.reduce((total, row) => total + row.count, 0);
    return (audience) => {
        const taskCount = sum(talliesOf(audience));
        const doneCount = sum(talliesOf(audience).filter((row) => row.isDone));
        return { taskCount, doneCount, progress: percentDone(doneCount, taskCount) };
    };
}

export const projectType = {
    name: 'project',
    async load(db, ids) {
        const rows = await rowsById(db, 'projects', ids);
        const audiences = rows.map((row) => row.audience);
        const membersOf = await membersOfAudiences(db, audiences);
        const progressOf = await progressOfAudiences(db, audiences);
        return rows.map((row) => ({ ...row, ...progressOf(row.audience), memberIds: membersOf(row.audience) }));
    },
    present: (row) => pick(row, FIELDS),
};

const allProjects = ({ db, viewer }) => db.selectFrom('projects').where('workspaceId', '=', viewer.workspaceId);

export function listProjects(scope, { query }) {
    const mine = allProjects(scope)
        .where('audience', 'in', scope.audiences)
        .$if(Boolean(query.archived), (projects) => projects.where('archived', '=', query.archived === 'true'));
    return scope.page('project', mine, query, NEWEST_FIRST);
}
