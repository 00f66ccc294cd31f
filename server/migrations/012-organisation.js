import { belongsTo, createTable, key, optional, required, version } from './tables.js';

export async function createOrganisation(db) {
    const unit = {
        id: key,
        workspaceId: belongsTo('workspaces'),
        name: required('text'),
        order: required('integer'),
        version,
    };
    const indexes = [['workspaceId', 'order', 'id']];
    await createTable(db, 'departments', { ...unit, parentId: optional('text') }, { indexes });
    await createTable(db, 'ranks', unit, { indexes });
    for (const column of ['departmentId', 'rankId']) {
        await db.schema.alterTable('members').addColumn(column, 'text').execute();
        await db.schema.createIndex(`members_${column}`).on('members').columns([column, 'workspaceId']).execute();
    }
}
