import { STATUS_INDEXES, statusColumns } from './007-status.js';
import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

const post = {
    id: key,
    audience: required('text'),
    authorId: belongsTo('members'),
    body: required('text'),
    attachments: required('json'),
    createdAt: required('text'),
    editedAt: optional('text'),
    remindedAt: optional('text'),
    version,
};

export async function createTopics(db) {
    await createTable(
        db,
        'topics',
        {
            ...post,
            ...statusColumns,
            workspaceId: belongsTo('workspaces'),
            containerType: required('text'),
            containerId: required('text'),
            number: required('integer'),
            title: required('text'),
            // Its author, or the guest for whom staff wrote it down.
            requesterId: required('text'),
            ownerId: optional('text'),
            dueDate: optional('text'),
            // The due date for as long as the status is not done, so that an index finds what is overdue.
            openDueDate: optional('text'),
            isPinned: withDefault('boolean', false),
            activeAt: required('text'),
            // Pinned topics first, then by `activeAt`.
            listOrder: required('text'),
            commentCount: withDefault('integer', 0),
            noteCount: withDefault('integer', 0),
            edits: required('json'),
            deletedAt: optional('text'),
        },
        {
            indexes: [
                ...STATUS_INDEXES,
                ['containerId', 'listOrder', 'id'],
                ['containerId', 'statusId', 'listOrder', 'id'],
                ['containerId', 'ownerId', 'listOrder', 'id'],
                ['containerId', 'openDueDate', 'id'],
                ['workspaceId', 'activeAt', 'id', 'audience'],
                ['workspaceId', 'openDueDate', 'id', 'audience'],
                ['ownerId', 'statusId', 'statusAt'],
                ['requesterId', 'statusId', 'statusAt'],
            ],
        },
    );
    await createTable(db, 'topicNumbers', { containerId: key, lastNumber: required('integer') });
    await createTable(
        db,
        'topicOwnerTallies',
        { containerId: required('text'), ownerId: required('text'), count: required('integer') },
        { primaryKey: ['containerId', 'ownerId'] },
    );
    await createTable(
        db,
        'comments',
        { ...post, topicId: belongsTo('topics'), internal: required('boolean') },
        { indexes: [['topicId', 'createdAt', 'id']] },
    );
    await createTable(
        db,
        'topicFollowers',
        { topicId: belongsTo('topics'), memberId: belongsTo('members'), isFollowing: required('boolean') },
        { primaryKey: ['topicId', 'memberId'] },
    );
    await createTable(
        db,
        'readReceipts',
        {
            itemId: required('text'),
            memberId: belongsTo('members'),
            topicId: belongsTo('topics'),
            readAt: required('text'),
        },
        { primaryKey: ['itemId', 'memberId'], indexes: [['topicId']] },
    );
    await createTable(
        db,
        'unreadTopics',
        {
            topicId: belongsTo('topics'),
            memberId: belongsTo('members'),
            containerId: required('text'),
            audience: required('text'),
            // The newest post that this member can see in the topic, and when it was made.
            itemId: required('text'),
            postedAt: required('text'),
        },
        {
            primaryKey: ['topicId', 'memberId'],
            indexes: [
                ['memberId', 'postedAt', 'topicId'],
                ['memberId', 'containerId', 'audience', 'postedAt', 'topicId'],
            ],
        },
    );
}
