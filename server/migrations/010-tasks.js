import { STATUS_INDEXES, statusColumns } from './007-status.js';
import { belongsTo, createTable, key, optional, required, version } from './tables.js';

export async function createTasks(db) {
    await createTable(
        db,
        'tasks',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            audience: required('text'),
            containerType: required('text'),
            containerId: required('text'),
            title: required('text'),
            notes: required('text'),
            startDate: optional('text'),
            endDate: optional('text'),
            dueDate: optional('text'),
            ...statusColumns,
            percent: optional('integer'),
            attachments: required('json'),
            edits: required('json'),
            createdBy: belongsTo('members'),
            createdAt: required('text'),
            updatedAt: required('text'),
            version,
        },
        {
            indexes: [
                ['containerId', 'createdAt', 'id'],
                ['workspaceId', 'createdAt', 'id'],
                ['workspaceId', 'dueDate', 'id'],
                ['createdBy', 'statusId'],
                ...STATUS_INDEXES,
            ],
        },
    );
    await createTable(
        db,
        'taskAssignees',
        { taskId: belongsTo('tasks'), memberId: belongsTo('members'), doneAt: optional('text') },
        { primaryKey: ['taskId', 'memberId'], indexes: [['memberId', 'doneAt', 'taskId']] },
    );
    await createTable(
        db,
        'lostEdits',
        {
            id: key,
            audience: required('text'),
            itemType: required('text'),
            itemId: required('text'),
            winnerId: belongsTo('members'),
            values: required('json'),
            createdAt: required('text'),
            version,
        },
        { indexes: [['audience', 'createdAt', 'id'], ['itemId']] },
    );
}
