import { randomBytes } from 'node:crypto';
import { isAdmin } from '@tcb/domain/access';
import { audiences } from '@tcb/domain/audiences';
import { pick, rowsById } from '../../platform/database/rows.js';

const SECRET_BYTES = 24;

export const newSecret = () => `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`;

/** The secret is no part of the record, so it is in no feed and in no device's cache. */
export const siteType = {
    name: 'site',
    load: (db, ids) => rowsById(db, 'sites', ids),
    canView: isAdmin,
    present: (row, viewer, { config }) => ({
        ...pick(row, ['id', 'name', 'siteType', 'createdAt', 'lastDeliveryAt', 'version']),
        webhookUrl: `${config.publicUrl}/api/sites/${row.id}/webhook`,
    }),
};

const allSites = ({ db, viewer }) => db.selectFrom('sites').where('workspaceId', '=', viewer.workspaceId);

export const listSites = (scope, { query }) => scope.page('site', allSites(scope), query, { by: 'createdAt' });

export const readSecret = async (scope, { params }) => pick(await scope.row('site', params.id), ['secret']);

async function updateWebsiteLink(tx) {
    const workspace = await tx.row('workspace', tx.workspaceId);
    const first = await allSites(tx).select('id').orderBy('createdAt').orderBy('id').limit(1).executeTakeFirst();
    const siteId = first?.id ?? null;
    if (siteId !== workspace.siteId) await tx.update('workspaces', 'workspace', workspace, { siteId });
}

export async function linkSite(tx, { body }) {
    const audience = audiences.staff(tx.workspaceId);
    await tx.db
        .insertInto('sites')
        .values({ ...body, workspaceId: tx.workspaceId, audience, secret: newSecret(), createdAt: tx.now })
        .execute();
    tx.changed('site', body.id, audience);
    await updateWebsiteLink(tx);
    return body.id;
}

export async function unlinkSite(tx, { params }) {
    const site = await tx.row('site', params.id);
    await tx.db.deleteFrom('sites').where('id', '=', site.id).execute();
    tx.changed('site', site.id, site.audience);
    await updateWebsiteLink(tx);
}
