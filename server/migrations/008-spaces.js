import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

export async function createSpaces(db) {
    await createTable(
        db,
        'spaces',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            audience: required('text'),
            name: required('text'),
            kind: required('text'),
            statusSetId: required('text'),
            archived: withDefault('boolean', false),
            createdBy: belongsTo('members'),
            createdAt: required('text'),
            version,
        },
        { indexes: [['workspaceId', 'createdAt', 'id', 'archived', 'audience'], ['audience']] },
    );
    await createTable(
        db,
        'spaceGuests',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            spaceId: belongsTo('spaces'),
            memberId: belongsTo('members'),
            accessEndsOn: optional('text'),
            lastVisitAt: required('text'),
            createdAt: required('text'),
            version,
        },
        { unique: [['spaceId', 'memberId']], indexes: [['memberId'], ['accessEndsOn']] },
    );
    await createTable(
        db,
        'spaceActivities',
        {
            id: key,
            spaceId: belongsTo('spaces'),
            seq: required('integer'),
            actorId: optional('text'),
            verb: required('text'),
            subject: required('text'),
            createdAt: required('text'),
        },
        { indexes: [['spaceId', 'seq', 'id']] },
    );
    await db.schema.alterTable('invites').addColumn('spaceId', 'text').execute();
    await db.schema.alterTable('invites').addColumn('accessEndsOn', 'text').execute();
    await db.schema.createIndex('invites_spaceId_email').on('invites').columns(['spaceId', 'email']).execute();
    // The earliest of a guest's end dates, which every request reads along with the member.
    await db.schema.alterTable('members').addColumn('accessEndsOn', 'text').execute();
}
