import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isJsonValue, ValueList, withValueLists } from './values.js';

const Compiler = withValueLists(SqliteQueryCompiler, {
    in: { before: ' in (select value from json_each(', after: '))' },
    'not in': { before: ' not in (select value from json_each(', after: '))' },
});

class Adapter extends SqliteAdapter {
    // SQLite can roll back a schema change, so a failed migration leaves nothing behind.
    get supportsTransactionalDdl() {
        return true;
    }

    tableFromJson(list, columns) {
        const fields = Object.keys(columns).map((name) => sql`value ->> ${sql.lit(`$.${name}`)} as ${sql.id(name)}`);
        return sql`(select ${sql.join(fields)} from jsonb_each(${list}))`;
    }
}

class Dialect extends SqliteDialect {
    createQueryCompiler = () => new Compiler();
    createAdapter = () => new Adapter();
}

const READERS = { boolean: Boolean, json: JSON.parse };

function bindable(value) {
    if (typeof value === 'boolean') return Number(value);
    if (value instanceof ValueList) return JSON.stringify(value.values);
    return isJsonValue(value) ? JSON.stringify(value) : value;
}

function convertingStatement(statement) {
    const converted = (statement.reader ? statement.columns() : [])
        .map(({ name, type }) => ({ name, read: READERS[type?.toLowerCase()] }))
        .filter(({ read }) => read);
    return {
        reader: statement.reader,
        run: (parameters) => statement.run(parameters.map(bindable)),
        all(parameters) {
            const rows = statement.all(parameters.map(bindable));
            for (const { name, read } of converted) {
                for (const row of rows) if (row[name] !== null) row[name] = read(row[name]);
            }
            return rows;
        },
    };
}

function open(file, options, pragmas) {
    const connection = new Sqlite(file, options);
    for (const pragma of pragmas) connection.pragma(pragma);
    const statements = new LRUCache({ max: 400, memoMethod: (text) => convertingStatement(connection.prepare(text)) });
    const database = {
        prepare: (text) => statements.memo(text),
        close: () => connection.close(),
        get inTransaction() {
            return connection.inTransaction;
        },
    };
    return { connection, db: new Kysely({ dialect: new Dialect({ database }) }) };
}

export function connect({ dataDir }) {
    const file = path.join(dataDir, 'tcb.sqlite');
    const writing = open(file, {}, [
        'journal_mode = WAL',
        'synchronous = FULL',
        'wal_autocheckpoint = 10000',
        'foreign_keys = ON',
        'temp_store = MEMORY',
    ]);
    const reading = open(file, { readonly: true }, []);
    return {
        dialect: 'sqlite',
        writer: writing.db,
        reader: reading.db,
        async close() {
            reading.connection.close();
            writing.connection.close();
        },
    };
}
