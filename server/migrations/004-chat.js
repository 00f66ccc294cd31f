import { sql } from 'kysely';
import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

/** Few messages have these marks, so each index holds only those that do, and a plain send updates none. */
const MARKS = {
    replyToId: ['replyToId'],
    // SQLite prefers these two to the index of all messages only while they hold every column that a list reads.
    pinnedAt: ['threadId', 'seq', 'id', 'pinnedAt'],
    hasLink: ['threadId', 'seq', 'id', 'hasLink'],
    isAwaited: ['threadId'],
};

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
            meetingUrl: optional('text'),
            archived: withDefault('boolean', false),
            lastSeq: withDefault('integer', 0),
            lastSentAt: required('text'),
            createdBy: required('text'),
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
            writtenAt: optional('text'),
            editedAt: optional('text'),
            deletedAt: optional('text'),
            pinnedAt: optional('text'),
            replyToId: optional('text'),
            quote: optional('json'),
            forwardedFromId: optional('text'),
            attachments: optional('json'),
            reactions: optional('json'),
            notice: optional('json'),
            meetingUrl: optional('text'),
            topicId: optional('text'),
            // These two are true or null.
            hasLink: optional('boolean'),
            isAwaited: optional('boolean'),
            version,
        },
        { unique: [['threadId', 'seq']] },
    );
    for (const [mark, columns] of Object.entries(MARKS)) {
        await db.schema
            .createIndex(`messages_${mark}`)
            .on('messages')
            .columns(columns)
            .where(sql.ref(mark), 'is not', null)
            .execute();
    }
    await createTable(
        db,
        'threadStates',
        {
            threadId: belongsTo('threads'),
            memberId: belongsTo('members'),
            readSeq: withDefault('integer', 0),
            // Where the read position was put on joining: those messages are not unread, but were not read either.
            joinedSeq: withDefault('integer', 0),
            // The member's own messages beyond the read position.
            ownAhead: withDefault('integer', 0),
            isPinned: withDefault('boolean', false),
            mute: withDefault('text', 'off'),
        },
        { primaryKey: ['threadId', 'memberId'] },
    );
    await createTable(
        db,
        'mentions',
        { threadId: belongsTo('threads'), seq: required('integer'), memberId: required('text') },
        { primaryKey: ['threadId', 'memberId', 'seq'], indexes: [['threadId', 'seq']] },
    );
    await createTable(
        db,
        'groups',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            name: required('text'),
            order: required('integer'),
            threadId: required('text'),
            version,
        },
        { indexes: [['workspaceId', 'order', 'id']] },
    );
    await createTable(
        db,
        'meetingServices',
        { id: belongsTo('workspaces'), name: required('text'), roomAddress: required('text') },
        { primaryKey: ['id'] },
    );
}
