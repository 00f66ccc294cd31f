import { membersOfAudiences } from '../../platform/audiences.js';
import { pageOfIds } from '../../platform/database/paging.js';
import { pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'workspaceId',
    'name',
    'description',
    'memberIds',
    'threadId',
    'archived',
    'createdBy',
    'createdAt',
    'version',
];

const NEWEST_FIRST = { by: 'createdAt', direction: 'desc' };

export const projectType = {
    name: 'project',
    async load(db, ids) {
        const rows = await rowsById(db, 'projects', ids);
        const membersOf = await membersOfAudiences(
            db,
            rows.map((row) => row.audience),
        );
        return rows.map((row) => ({ ...row, memberIds: membersOf(row.audience) }));
    },
    present: (row) => pick(row, FIELDS),
};

const allProjects = ({ db, viewer }) => db.selectFrom('projects').where('workspaceId', '=', viewer.workspaceId);

export const listProjects = (scope, { query }) =>
    scope.page('project', allProjects(scope).where('audience', 'in', scope.audiences), query, NEWEST_FIRST);

export async function listJoinableProjects(scope, { query }) {
    const others = allProjects(scope).where('audience', 'not in', scope.audiences);
    const { ids, next } = await pageOfIds(others, query, NEWEST_FIRST);
    const rows = await scope.services.records.load(scope.db, 'project', ids, []);
    return { items: ids.filter((id) => rows.has(id)).map((id) => pick(rows.get(id), ['id', 'name'])), next };
}
