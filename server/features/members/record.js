import { audiences } from '@tcb/domain/audiences';
import { pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'workspaceId',
    'userId',
    'displayName',
    'email',
    'level',
    'isGuest',
    'active',
    'createdAt',
    'version',
];

export const memberType = {
    name: 'member',
    async load(db, ids) {
        const rows = await rowsById(db, 'members', ids);
        return rows.map((row) => ({ ...row, audience: audiences.staff(row.workspaceId) }));
    },
    reaches: (viewer, row) => row.id === viewer.id,
    present: (row) => pick(row, FIELDS),
    searchGroup: 'members',
    searchText: (row) => `${row.displayName} ${row.email}`,
};

export function listMembers(scope, { query }) {
    const { workspaceId, isGuest, id } = scope.viewer;
    const visible = scope.db
        .selectFrom('members')
        .where('workspaceId', '=', workspaceId)
        .$if(isGuest, (all) => all.where('id', '=', id));
    return scope.page('member', visible, query, { by: 'createdAt' });
}
