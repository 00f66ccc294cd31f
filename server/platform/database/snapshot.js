import { sql } from 'kysely';

const ROWS_PER_PAGE = 1000;

const sqlite = {
    begin: (reader) => reader.transaction(),
    tableNames: sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%' order by rowid`,
    async *pagesOf(db, table) {
        for (let after = 0; ;) {
            const rows = await db
                .selectFrom(table)
                .selectAll()
                .select('rowid as _rowid')
                .where('rowid', '>', after)
                .orderBy('rowid')
                .limit(ROWS_PER_PAGE)
                .execute();
            if (rows.length === 0) return;
            after = rows.at(-1)._rowid;
            yield rows.map(({ _rowid, ...row }) => row);
        }
    },
};

const postgres = {
    begin: (reader) => reader.transaction().setIsolationLevel('repeatable read'),
    tableNames: sql`select relname as name from pg_class where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`,
    async *pagesOf(db, table) {
        const order = table === 'searchDocs' ? sql`order by id` : sql``;
        await sql`declare pages no scroll cursor for select * from ${sql.table(table)} ${order}`.execute(db);
        for (;;) {
            const { rows } = await sql`fetch ${sql.lit(ROWS_PER_PAGE)} from pages`.execute(db);
            if (rows.length === 0) break;
            yield rows;
        }
        await sql`close pages`.execute(db);
    },
};

/** Calls `use({ tables, pagesOf })` on the database as it stands at one instant, while others go on writing. */
export function withSnapshot({ dialect, reader }, use) {
    const { begin, tableNames, pagesOf } = dialect === 'sqlite' ? sqlite : postgres;
    return begin(reader).execute(async (db) => {
        const tables = (await tableNames.execute(db)).rows.map(({ name }) => name);
        return use({ tables, pagesOf: (table) => pagesOf(db, table) });
    });
}
