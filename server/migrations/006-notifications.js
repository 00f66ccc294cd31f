import { belongsTo, createTable, key, optional, required, version } from './tables.js';

export async function createNotifications(db) {
    await createTable(
        db,
        'notifications',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            memberId: belongsTo('members'),
            kind: required('text'),
            aboutType: required('text'),
            aboutId: required('text'),
            // The audience through which the member saw the record, so that a list can skip what they have lost.
            seenThrough: required('text'),
            group: optional('text'),
            unread: required('boolean'),
            mailDueAt: optional('text'),
            createdAt: required('text'),
            version,
        },
        {
            indexes: [
                ['memberId', 'createdAt', 'id'],
                ['memberId', 'unread', 'createdAt', 'id'],
                ['group', 'unread', 'memberId'],
                ['aboutId'],
                ['mailDueAt'],
                ['createdAt'],
            ],
        },
    );
    // `id` is the member's. Someone who never changed a setting has no row.
    await createTable(
        db,
        'notificationSettings',
        { id: belongsTo('members'), mutedKinds: required('json'), mail: required('boolean'), version },
        { primaryKey: ['id'] },
    );
}
