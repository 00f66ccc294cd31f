import { audiences } from '@tcb/domain/audiences';
import { membersOfAudiences } from '../../platform/audiences.js';
import { pick, rowsById } from '../../platform/database/rows.js';

/** All staff see who is in a group. What belongs to the group has its `memberAudience`. */
export const groupType = {
    name: 'group',
    async load(db, ids) {
        const rows = await rowsById(db, 'groups', ids);
        const membersOf = await membersOfAudiences(db, ids.map(audiences.group));
        return rows.map((row) => ({
            ...row,
            audience: audiences.staff(row.workspaceId),
            memberAudience: audiences.group(row.id),
            memberIds: membersOf(audiences.group(row.id)),
        }));
    },
    present: (row) => pick(row, ['id', 'workspaceId', 'name', 'order', 'memberIds', 'threadId', 'version']),
};

export const groupsOf = ({ db, viewer }) => db.selectFrom('groups').where('workspaceId', '=', viewer.workspaceId);

export const listGroups = (scope, { query }) =>
    scope.page('group', groupsOf(scope), query, { by: 'order', kind: 'number' });
