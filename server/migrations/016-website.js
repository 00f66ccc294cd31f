import { belongsTo, createTable, key, optional, required, version } from './tables.js';

export async function createWebsite(db) {
    const owned = { id: key, workspaceId: belongsTo('workspaces'), audience: required('text'), version };
    await createTable(
        db,
        'sites',
        {
            ...owned,
            name: required('text'),
            siteType: required('text'),
            secret: required('text'),
            createdAt: required('text'),
            lastDeliveryAt: optional('text'),
        },
        { indexes: [['workspaceId', 'createdAt', 'id']] },
    );
    // The first of the workspace's linked sites.
    await db.schema.alterTable('workspaces').addColumn('siteId', 'text').execute();
    // Apart from the requests, so that a repeated delivery does not bring back one that was deleted.
    await createTable(
        db,
        'siteDeliveries',
        { siteId: belongsTo('sites'), kind: required('text'), externalId: required('text'), id: required('text') },
        { primaryKey: ['siteId', 'kind', 'externalId'] },
    );
    await createTable(
        db,
        'siteRequests',
        {
            ...owned,
            siteName: required('text'),
            siteType: required('text'),
            externalId: required('text'),
            kind: required('text'),
            customerName: required('text'),
            email: optional('text'),
            phone: optional('text'),
            summary: required('text'),
            amount: optional('double precision'),
            currency: optional('text'),
            state: required('text'),
            note: required('text'),
            receivedAt: required('text'),
        },
        {
            indexes: [
                ['workspaceId', 'receivedAt', 'id'],
                ['workspaceId', 'state', 'receivedAt', 'id'],
                ['workspaceId', 'kind', 'receivedAt', 'id'],
                ['workspaceId', 'siteType', 'receivedAt', 'id'],
            ],
        },
    );
}
