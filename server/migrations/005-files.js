import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

const CONTENT = {
    blobId: required('text'),
    mime: required('text'),
    sizeBytes: required('integer'),
    width: optional('integer'),
    height: optional('integer'),
    hasThumbnail: required('boolean'),
};

export async function createFiles(db) {
    // Bytes that may belong to no file: an upload under way, or what a removed file held.
    await createTable(db, 'looseBlobs', { id: key, dueAt: required('text') });
    await createTable(
        db,
        'files',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            audience: required('text'),
            ownerId: required('text'),
            // 'upload' until it is attached, then 'attachment'. In a container: 'listed', 'binned' or 'withdrawn'.
            state: required('text'),
            parentType: optional('text'),
            parentId: optional('text'),
            containerType: optional('text'),
            containerId: optional('text'),
            // A folder's id, or the container's for the top level, so that one index serves both.
            placeId: optional('text'),
            // Set on a share: the project's file that it follows.
            sourceId: optional('text'),
            name: required('text'),
            nameKey: required('text'),
            ...CONTENT,
            versionNumber: withDefault('integer', 1),
            createdAt: required('text'),
            updatedAt: required('text'),
            deletedAt: optional('text'),
            deletedBy: optional('text'),
            expiresAt: optional('text'),
            version,
        },
        {
            unique: [['sourceId', 'containerId']],
            indexes: [
                ['placeId', 'state', 'nameKey', 'id'],
                ['placeId', 'state', 'updatedAt', 'id'],
                ['placeId', 'state', 'sizeBytes', 'id'],
                ['containerId', 'state', 'updatedAt', 'id'],
                ['audience', 'hasThumbnail', 'createdAt', 'id'],
                ['workspaceId', 'hasThumbnail', 'createdAt', 'id', 'audience'],
                ['workspaceId', 'createdAt', 'id', 'audience'],
                ['containerId', 'state', 'deletedAt', 'id'],
                ['expiresAt'],
                ['parentId'],
                ['blobId'],
            ],
        },
    );
    await createTable(
        db,
        'fileVersions',
        {
            fileId: belongsTo('files'),
            number: required('integer'),
            extension: required('text'),
            ...CONTENT,
            note: required('text'),
            uploaderId: optional('text'),
            createdAt: required('text'),
        },
        { primaryKey: ['fileId', 'number'], indexes: [['blobId']] },
    );
    await createTable(
        db,
        'folders',
        {
            id: key,
            audience: required('text'),
            containerType: required('text'),
            containerId: required('text'),
            placeId: required('text'),
            name: required('text'),
            nameKey: required('text'),
            createdBy: required('text'),
            createdAt: required('text'),
            version,
        },
        { indexes: [['containerId', 'nameKey', 'id']] },
    );
    await createTable(
        db,
        'fileReceipts',
        {
            fileId: belongsTo('files'),
            memberId: belongsTo('members'),
            number: required('integer'),
            action: required('text'),
            at: required('text'),
        },
        { primaryKey: ['fileId', 'memberId', 'number', 'action'] },
    );
    await createTable(
        db,
        'fileComments',
        {
            id: key,
            fileId: belongsTo('files'),
            versionNumber: required('integer'),
            authorId: required('text'),
            body: required('text'),
            createdAt: required('text'),
            editedAt: optional('text'),
            version,
        },
        { indexes: [['fileId', 'createdAt', 'id']] },
    );
    await createTable(
        db,
        'fileApprovals',
        {
            id: key,
            fileId: belongsTo('files'),
            versionNumber: required('integer'),
            approverId: required('text'),
            askedBy: required('text'),
            message: required('text'),
            state: required('text'),
            comment: withDefault('text', ''),
            askedAt: required('text'),
            decidedAt: optional('text'),
            version,
        },
        {
            indexes: [
                ['fileId', 'versionNumber'],
                ['state', 'fileId'],
                ['approverId', 'state', 'askedAt'],
            ],
        },
    );
    await createTable(
        db,
        'fileRequests',
        {
            id: key,
            audience: required('text'),
            spaceId: required('text'),
            folderId: optional('text'),
            title: required('text'),
            dueDate: required('text'),
            guestId: required('text'),
            askedBy: required('text'),
            fileId: optional('text'),
            createdAt: required('text'),
            fulfilledAt: optional('text'),
            version,
        },
        {
            indexes: [
                ['spaceId', 'fulfilledAt', 'dueDate', 'id'],
                ['guestId', 'fulfilledAt', 'createdAt'],
            ],
        },
    );
}
