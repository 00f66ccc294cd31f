import { sql } from 'kysely';
import { belongsTo, createTable, key, optional, required, withDefault } from './tables.js';

const SEARCH_TABLES = {
    sqlite: [
        sql`create table "searchDocs" (id integer primary key, key text not null unique, audience text not null)`,
        sql`create virtual table "searchTokens"
            using fts5(tokens, content='', contentless_delete=1, detail=none, tokenize='ascii')`,
    ],
    postgres: [
        sql`create table "searchDocs"
            (id bigserial primary key, key text not null unique, audience text not null, tokens integer[] not null)`,
        // Every search reads the pending list, and some commit has to empty it, so it is kept short.
        sql`create index "searchDocs_tokens" on "searchDocs" using gin (tokens) with (gin_pending_list_limit = 256)`,
    ],
};

export async function createPlatform(db, dialect) {
    await createTable(db, 'feeds', {
        workspaceId: key,
        position: withDefault('bigint', 0),
        accessChangedAt: withDefault('bigint', 0),
        rulesChangedAt: withDefault('bigint', 0),
    });
    await createTable(
        db,
        'changes',
        {
            workspaceId: required('text'),
            type: required('text'),
            recordId: required('text'),
            audience: required('text'),
            position: required('bigint'),
        },
        { primaryKey: ['recordId', 'type', 'audience'], indexes: [['workspaceId', 'position']] },
    );
    await createTable(
        db,
        'audienceMembers',
        { audience: required('text'), memberId: belongsTo('members') },
        { primaryKey: ['audience', 'memberId'], indexes: [['memberId', 'audience']] },
    );
    await createTable(db, 'writeKeys', {
        key,
        actorId: required('text'),
        action: required('text'),
        recordId: optional('text'),
    });
    await createTable(db, 'secrets', { name: key, value: required('text') });
    for (const statement of SEARCH_TABLES[dialect]) await statement.execute(db);
}
