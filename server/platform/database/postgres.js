import { Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { isJsonValue, ValueList, withValueLists } from './values.js';

const Compiler = withValueLists(PostgresQueryCompiler, {
    in: { before: ' = any(', after: ')' },
    'not in': { before: ' <> all(', after: ')' },
});

class Dialect extends PostgresDialect {
    createQueryCompiler = () => new Compiler();
}

function bindable(value) {
    if (value instanceof ValueList) return value.values;
    return isJsonValue(value) ? JSON.stringify(value) : value;
}

class Client extends pg.Client {
    constructor(options) {
        super(options);
        this.setTypeParser(pg.types.builtins.INT8, Number);
        // A lost connection also fails the query that was using it, and is reported there.
        this.on('error', () => {});
    }

    query(text, values) {
        return super.query(text, values?.map(bindable));
    }
}

export function connect({ databaseUrl }, log) {
    const open = (max) => {
        const pool = new pg.Pool({ connectionString: databaseUrl, Client, max, connectionTimeoutMillis: 10_000 });
        pool.on('error', (error) => log.warn(error));
        return new Kysely({ dialect: new Dialect({ pool }) });
    };
    // Separate pools, so that a burst of reads never holds up a commit.
    const [writer, reader] = [open(4), open(6)];
    return { dialect: 'postgres', writer, reader, close: () => Promise.all([writer.destroy(), reader.destroy()]) };
}
