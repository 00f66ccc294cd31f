import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const READERS = { boolean: Boolean, json: JSON.parse };

function convertingStatement(statement, bind) {
    const converted = (statement.reader ? statement.columns() : [])
        .map(({ name, type }) => ({ name, read: READERS[type?.toLowerCase()] }))
        .filter(({ read }) => read);
    return {
        reader: statement.reader,
        run: (parameters) => statement.run(bind(parameters)),
        all(parameters) {
            const rows = statement.all(bind(parameters));
            for (const { name, read } of converted) {
                for (const row of rows) if (row[name] !== null) row[name] = read(row[name]);
            }
            return rows;
        },
    };
}

/** A connection that keeps its statements prepared, and reads boolean and JSON columns as such. */
export function openConnection(file, { readonly = false, pragmas = [], bind = (parameters) => parameters }) {
    const connection = new Sqlite(file, { readonly });
    for (const pragma of pragmas) connection.pragma(pragma);
    const statements = new LRUCache({
        max: 400,
        memoMethod: (sql) => convertingStatement(connection.prepare(sql), bind),
    });
    return {
        prepare: (sql) => statements.memo(sql),
        close: () => connection.close(),
        get inTransaction() {
            return connection.inTransaction;
        },
    };
}
