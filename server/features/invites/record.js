import { isAdmin } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { formatCode, inviteUrl } from '@tcb/domain/codes';
import { pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'email',
    'level',
    'maxUses',
    'uses',
    'createdBy',
    'createdAt',
    'expiresAt',
    'revokedAt',
    'version',
];

export const inviteType = {
    name: 'invite',
    async load(db, ids) {
        const rows = await rowsById(db, 'invites', ids);
        return rows.map((row) => ({ ...row, audience: audiences.staff(row.workspaceId) }));
    },
    canView: isAdmin,
    present: (row, viewer, { config }) => ({
        ...pick(row, FIELDS),
        code: formatCode(row.code),
        url: inviteUrl(config.publicUrl, formatCode(row.code)),
    }),
};

export function listInvites(scope, { query }) {
    const open = scope.db
        .selectFrom('invites')
        .where('workspaceId', '=', scope.viewer.workspaceId)
        .where('revokedAt', 'is', null)
        .whereRef('uses', '<', 'maxUses');
    return scope.page('invite', open, query, { by: 'createdAt', direction: 'desc' });
}
