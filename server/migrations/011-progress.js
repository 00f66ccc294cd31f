import { belongsTo, createTable, key, optional, required, version } from './tables.js';

const inSpace = {
    id: key,
    spaceId: belongsTo('spaces'),
    audience: required('text'),
    createdAt: required('text'),
    version,
};

export async function createProgress(db) {
    await createTable(
        db,
        'sharedTasks',
        { ...inSpace, taskId: belongsTo('tasks'), doneAt: optional('text') },
        {
            unique: [['taskId', 'spaceId']],
            indexes: [
                ['spaceId', 'doneAt'],
                ['audience', 'createdAt', 'id'],
            ],
        },
    );
    await createTable(
        db,
        'taskReports',
        {
            ...inSpace,
            sharedTaskId: belongsTo('sharedTasks'),
            taskId: required('text'),
            authorId: belongsTo('members'),
            percent: required('integer'),
            note: required('text'),
            blocker: required('text'),
            attachments: required('json'),
            state: required('text'),
            waitsOn: optional('text'),
            reply: optional('text'),
            reviewedBy: optional('text'),
            reviewedAt: optional('text'),
        },
        {
            indexes: [
                ['taskId', 'createdAt', 'id', 'audience'],
                ['sharedTaskId'],
                ['spaceId', 'createdAt', 'id'],
                ['audience', 'waitsOn'],
            ],
        },
    );
    await createTable(
        db,
        'progressUpdates',
        {
            ...inSpace,
            authorId: belongsTo('members'),
            health: required('text'),
            percent: required('integer'),
            note: required('text'),
            attachments: required('json'),
            reportId: optional('text'),
            sharedTaskId: optional('text'),
            taskPercent: optional('integer'),
        },
        { indexes: [['spaceId', 'createdAt', 'id'], ['reportId'], ['sharedTaskId']] },
    );
}
