import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

/** For the table of anything that has a status. */
export const statusColumns = {
    statusSetId: optional('text'),
    statusId: optional('text'),
    statusVersion: withDefault('integer', 0),
    statusChangeId: optional('text'),
    // When it entered the status, and when the press was made, which for a queued one is earlier.
    statusAt: optional('text'),
    statusPressedAt: optional('text'),
};

export const STATUS_INDEXES = [
    ['statusId', 'statusAt', 'id', 'audience'],
    ['audience', 'statusId', 'statusAt', 'id'],
];

export async function createStatus(db) {
    await createTable(
        db,
        'statusSets',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            audience: required('text'),
            name: required('text'),
            startId: required('text'),
            // Set when the buttons were made for one topic, with whoever last wrote them.
            topicId: optional('text'),
            writerId: optional('text'),
            createdAt: required('text'),
            version,
        },
        { indexes: [['audience', 'createdAt', 'id']] },
    );
    await createTable(
        db,
        'statusDefaults',
        { workspaceId: belongsTo('workspaces'), containerType: required('text'), statusSetId: required('text') },
        { primaryKey: ['workspaceId', 'containerType'] },
    );
    await createTable(
        db,
        'statusButtons',
        {
            id: key,
            setId: belongsTo('statusSets'),
            order: required('integer'),
            label: required('text'),
            guestLabel: optional('text'),
            color: required('text'),
            isDone: required('boolean'),
            who: required('text'),
            minLevel: optional('integer'),
            nextIds: optional('json'),
            needsNote: required('boolean'),
            needsPhoto: required('boolean'),
            turn: optional('text'),
            stuckAfterHours: optional('integer'),
        },
        { indexes: [['setId', 'order']] },
    );
    await createTable(
        db,
        'statusSetUses',
        { holderId: required('text'), audience: required('text'), statusSetId: required('text') },
        {
            primaryKey: ['holderId', 'audience'],
            indexes: [
                ['statusSetId', 'audience'],
                ['audience', 'statusSetId'],
            ],
        },
    );
    await createTable(
        db,
        'statusTallies',
        {
            itemType: required('text'),
            audience: required('text'),
            statusId: required('text'),
            count: required('integer'),
        },
        { primaryKey: ['audience', 'itemType', 'statusId'], indexes: [['statusId']] },
    );
    await createTable(
        db,
        'statusChanges',
        {
            id: key,
            audience: required('text'),
            itemType: required('text'),
            itemId: required('text'),
            seq: required('integer'),
            kind: required('text'),
            byId: belongsTo('members'),
            at: required('text'),
            fromButton: optional('json'),
            toButton: optional('json'),
            note: required('text'),
            attachments: required('json'),
            overruledId: optional('text'),
            // The button that a topic left by a press that was not undone, and when the item had come to it.
            leftId: optional('text'),
            enteredAt: optional('text'),
        },
        {
            unique: [['itemId', 'seq']],
            indexes: [
                ['leftId', 'at', 'audience', 'enteredAt'],
                ['audience', 'leftId', 'at', 'enteredAt'],
            ],
        },
    );
}
