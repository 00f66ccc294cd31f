import { belongsTo, createTable, key, optional, required, version } from './tables.js';

export async function createForms(db) {
    const form = {
        id: key,
        workspaceId: belongsTo('workspaces'),
        audience: required('text'),
        name: required('text'),
        category: required('text'),
        fields: required('json'),
        approverLevel: required('integer'),
        createdAt: required('text'),
        version,
    };
    await createTable(
        db,
        'formTemplates',
        { ...form, nameKey: required('text'), createdBy: belongsTo('members') },
        { indexes: [['workspaceId', 'nameKey', 'id']] },
    );
    await createTable(
        db,
        'formPublications',
        { templateId: belongsTo('formTemplates'), spaceId: belongsTo('spaces'), audience: required('text') },
        { primaryKey: ['templateId', 'spaceId'], indexes: [['audience'], ['spaceId']] },
    );
    // A submission keeps its own copy of the form, and outlives it.
    await createTable(
        db,
        'formSubmissions',
        {
            ...form,
            templateId: required('text'),
            spaceId: optional('text'),
            submitterId: belongsTo('members'),
            values: required('json'),
            attachments: required('json'),
            status: required('text'),
            decidedBy: optional('text'),
            decidedAt: optional('text'),
            reason: required('text'),
        },
        {
            indexes: [
                ['workspaceId', 'createdAt', 'id'],
                ['workspaceId', 'status', 'createdAt', 'id'],
                ['workspaceId', 'approverLevel'],
                ['submitterId', 'createdAt', 'id'],
                ['submitterId', 'templateId', 'createdAt', 'id'],
                ['templateId', 'createdAt', 'id'],
                ['spaceId', 'createdAt', 'id'],
                ['spaceId', 'status', 'approverLevel'],
            ],
        },
    );
}
