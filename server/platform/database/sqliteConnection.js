import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const READERS = { boolean: Boolean, json: JSON.parse };

/** Rows are built here from the driver's arrays, which is quicker than its own objects, and so is using them. */
function rowMakerOf(statement) {
    const columns = statement.columns().map(({ name, type }) => ({ name, read: READERS[type?.toLowerCase()] }));
    const blank = { ...Object.fromEntries(columns.map(({ name }) => [name, null])) };
    return (values) => {
        const row = { ...blank };
        columns.forEach(({ name, read }, index) => {
            row[name] = read && values[index] !== null ? read(values[index]) : values[index];
        });
        return row;
    };
}

function convertingStatement(statement, bind) {
    if (!statement.reader) return { reader: false, run: (parameters) => statement.run(bind(parameters)) };
    const makeRow = rowMakerOf(statement.raw());
    return { reader: true, all: (parameters) => statement.all(bind(parameters)).map(makeRow) };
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
