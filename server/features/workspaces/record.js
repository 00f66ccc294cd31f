import { audiences } from '@tcb/domain/audiences';
import { pick, rowsById } from '../../platform/database/rows.js';

export const workspaceType = {
    name: 'workspace',
    async load(db, ids) {
        const rows = await rowsById(db, 'workspaces', ids);
        return rows.map((row) => ({ ...row, audience: audiences.everyone(row.id) }));
    },
    present: (row, viewer, records) => ({
        ...pick(row, ['id', 'name', 'timeZone', 'ownerId', 'permissions', 'createdAt', 'version']),
        maxFileBytes: records.config.maxFileBytes,
        websiteLink: { siteId: row.siteId ?? null, connected: Boolean(row.siteId) },
    }),
};
