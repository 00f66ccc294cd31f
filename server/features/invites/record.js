import { isAdmin } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { formatCode, inviteUrl } from '@tcb/domain/codes';
import { pick, rowsById } from '../../platform/database/rows.js';

const FIELDS = [
    'id',
    'email',
    'level',
    'spaceId',
    'accessEndsOn',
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

export const openInvites = (scope) =>
    scope.db
        .selectFrom('invites')
        .where('workspaceId', '=', scope.viewer.workspaceId)
        .where('revokedAt', 'is', null)
        .whereRef('uses', '<', 'maxUses');
export const listInvites = (scope, { query }) =>
    scope.page('invite', openInvites(scope).where('spaceId', 'is', null), query, {
        by: 'createdAt',
        direction: 'desc',
    });
