import { belongsTo, createTable, key, optional, required, version, withDefault } from './tables.js';

export async function createAccounts(db) {
    await createTable(
        db,
        'users',
        {
            id: key,
            email: required('text'),
            displayName: required('text'),
            passwordHash: optional('text'),
            emailProvedAt: optional('text'),
            createdAt: required('text'),
        },
        { unique: [['email']] },
    );
    await createTable(
        db,
        'devices',
        {
            id: key,
            userId: belongsTo('users'),
            name: required('text'),
            generation: required('integer'),
            createdAt: required('text'),
            lastSeenAt: required('text'),
        },
        { indexes: [['userId']] },
    );
    await createTable(
        db,
        'codes',
        {
            userId: belongsTo('users'),
            source: required('text'),
            digest: required('text'),
            triesLeft: required('integer'),
            expiresAt: required('text'),
        },
        { primaryKey: ['userId', 'source'] },
    );
    await createTable(db, 'workspaces', {
        id: key,
        name: required('text'),
        timeZone: required('text'),
        ownerId: required('text'),
        permissions: required('json'),
        createdAt: required('text'),
        version,
    });
    await createTable(
        db,
        'members',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            userId: belongsTo('users'),
            displayName: required('text'),
            email: required('text'),
            level: required('integer'),
            isGuest: required('boolean'),
            active: required('boolean'),
            // Set for someone who left by themselves, whom a later invite lets back in.
            leftAt: optional('text'),
            accessChangedAt: withDefault('bigint', 0),
            accessLostAt: withDefault('bigint', 0),
            createdAt: required('text'),
            version,
        },
        {
            unique: [['userId', 'workspaceId']],
            indexes: [
                ['workspaceId', 'createdAt', 'id'],
                ['workspaceId', 'accessChangedAt'],
            ],
        },
    );
    await createTable(
        db,
        'invites',
        {
            id: key,
            workspaceId: belongsTo('workspaces'),
            code: required('text'),
            email: optional('text'),
            level: required('integer'),
            maxUses: required('integer'),
            uses: withDefault('integer', 0),
            createdBy: belongsTo('members'),
            createdAt: required('text'),
            expiresAt: required('text'),
            revokedAt: optional('text'),
            version,
        },
        { unique: [['code']], indexes: [['workspaceId', 'createdAt', 'id']] },
    );
}
