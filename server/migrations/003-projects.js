import { belongsTo, createTable, key, required, version, withDefault } from './tables.js';

export async function createProjects(db) {
    await createTable(
        db,
        'projects',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            audience: required('text'),
            name: required('text'),
            description: required('text'),
            threadId: required('text'),
            statusSetId: required('text'),
            archived: withDefault('boolean', false),
            createdBy: belongsTo('members'),
            createdAt: required('text'),
            version,
        },
        { indexes: [['workspaceId', 'createdAt', 'id', 'archived', 'audience']] },
    );
}
