import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

export async function createChat(db) {
    await createTable(
        db,
        'threads',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            audience: required('text'),
            type: required('text'),
            name: optional('text'),
            refId: optional('text'),
            // The two member ids of a direct thread, sorted: the unique index allows one thread per pair.
            pair: optional('text'),
            lastSeq: withDefault('integer', 0),
            lastSentAt: required('text'),
            createdAt: required('text'),
            version,
        },
        { unique: [['pair']], indexes: [['audience']] },
    );
    await createTable(
        db,
        'messages',
        {
            id: key,
            threadId: belongsTo('threads'),
            seq: required('integer'),
            senderId: required('text'),
            text: required('text'),
            sentAt: required('text'),
            version,
        },
        { unique: [['threadId', 'seq']], indexes: [['threadId', 'sentAt', 'seq']] },
    );
    await createTable(
        db,
        'threadStates',
        { threadId: belongsTo('threads'), memberId: belongsTo('members'), readSeq: withDefault('integer', 0) },
        { primaryKey: ['threadId', 'memberId'] },
    );
}
