import path from 'node:path';
import { DummyDriver, Kysely, sql, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { openConnection } from './sqliteConnection.js';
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

function bindable(value) {
    if (typeof value === 'boolean') return Number(value);
    if (value instanceof ValueList) return JSON.stringify(value.values);
    return isJsonValue(value) ? JSON.stringify(value) : value;
}

const bind = (parameters) => parameters.map(bindable);

/** Runs queries on worker threads, which start when they are first needed and end when they have been idle. */
class ThreadDriver extends DummyDriver {
    #file;
    #pool;

    constructor(file) {
        super();
        this.#file = file;
    }

    async init() {
        const { Piscina } = await import('piscina');
        const filename = new URL('sqliteThread.js', import.meta.url).href;
        this.#pool = new Piscina({
            filename,
            workerData: this.#file,
            minThreads: 0,
            maxThreads: 2,
            idleTimeout: 300_000,
        });
    }

    acquireConnection = async () => ({
        executeQuery: async (query) => ({
            rows: await this.#pool.run({ sql: query.sql, parameters: bind(query.parameters) }),
        }),
    });

    destroy = () => this.#pool.destroy();
}

const WRITER_PRAGMAS = [
    'journal_mode = WAL',
    'synchronous = FULL',
    'wal_autocheckpoint = 10000',
    'foreign_keys = ON',
    'temp_store = MEMORY',
];

export function connect({ dataDir }) {
    const file = path.join(dataDir, 'tcb.sqlite');
    const writing = openConnection(file, { pragmas: WRITER_PRAGMAS, bind });
    const reading = openConnection(file, { readonly: true, bind });
    const slowReader = new Kysely({
        dialect: Object.assign(new Dialect({}), { createDriver: () => new ThreadDriver(file) }),
    });
    return {
        dialect: 'sqlite',
        writer: new Kysely({ dialect: new Dialect({ database: writing }) }),
        reader: new Kysely({ dialect: new Dialect({ database: reading }) }),
        slowReader,
        async close() {
            await slowReader.destroy();
            reading.close();
            writing.close();
        },
    };
}
