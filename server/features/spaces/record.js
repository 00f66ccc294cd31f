import { audiences } from '@tcb/domain/audiences';
import { membersOfAudiences } from '../../platform/audiences.js';
import { pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'workspaceId',
    'name',
    'kind',
    'statusSetId',
    'archived',
    'memberIds',
    'staffIds',
    'guestIds',
    'createdBy',
    'createdAt',
    'version',
];

const NEWEST_FIRST = { by: 'createdAt', direction: 'desc' };

export const spaceType = {
    name: 'space',
    async load(db, ids) {
        const rows = await rowsById(db, 'spaces', ids);
        const membersOf = await membersOfAudiences(
            db,
            rows.flatMap(({ id, audience }) => [audience, audiences.spaceStaff(id)]),
        );
        return rows.map((row) => {
            const staffAudience = audiences.spaceStaff(row.id);
            const [memberIds, staffIds] = [membersOf(row.audience), membersOf(staffAudience)];
            const staff = new Set(staffIds);
            return { ...row, staffAudience, memberIds, staffIds, guestIds: memberIds.filter((id) => !staff.has(id)) };
        });
    },
    present: (row) => pick(row, FIELDS),
    describe: (row) => ({ title: row.name, text: '', link: `/spaces/${row.id}` }),
};

/** A space whether or not the viewer is in it. */
export const loadSpace = async (scope, id) => (await scope.services.records.load(scope.db, 'space', [id], [])).get(id);

export const mySpaces = (scope) => scope.db.selectFrom('spaces').where('audience', 'in', scope.audiences);

export const listSpaces = (scope, { query }) => scope.page('space', mySpaces(scope), query, NEWEST_FIRST);
