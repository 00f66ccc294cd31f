import { sql } from 'kysely';
import { Placeholder, ValueList } from './values.js';

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/** By SQL text. PostgreSQL parses and plans a named statement once per connection. */
export const statementNames = new Map();

function binderOf(parameter) {
    if (parameter instanceof Placeholder) return (values) => values[parameter.name];
    const list = parameter instanceof ValueList && parameter.values;
    return list instanceof Placeholder ? (values) => new ValueList(values[list.name]) : () => parameter;
}

/**
 * Builds and compiles a hot query once. `build(db, p)` uses `p.name` wherever a value or an `in` list goes;
 * the result is called as `query(db, { name: value })` and returns the rows.
 */
export function prepared(build) {
    const byDialect = new Map();

    function compile(db) {
        const compiled = build(db, placeholders).compile();
        if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `prepared${statementNames.size}`);
        return { compiled, binders: compiled.parameters.map(binderOf) };
    }

    return async (db, values) => {
        const executor = db.getExecutor();
        const dialect = executor.adapter.constructor;
        if (!byDialect.has(dialect)) byDialect.set(dialect, compile(db));
        const { compiled, binders } = byDialect.get(dialect);
        return (await executor.executeQuery({ ...compiled, parameters: binders.map((bind) => bind(values)) })).rows;
    };
}

/** A prepared insert of one row that has exactly these columns. */
export const preparedInsert = (table, columns) =>
    prepared((db, p) => db.insertInto(table).values(Object.fromEntries(columns.map((column) => [column, p[column]]))));

/**
 * A list of objects as a table named `given`, bound as one value, so that one statement serves any number of rows.
 * `columns` maps each name to its type. What an object lacks is null.
 */
export const givenRows = (db, list, columns) => db.getExecutor().adapter.tableFromJson(list, columns).as('given');

/** Inserts `givenRows`. SQLite needs the `where` to tell an upsert's `on` from a join's. */
export const insertRows = (db, table, list, columns) =>
    db
        .insertInto(table)
        .columns(Object.keys(columns))
        .expression(
            db
                .selectFrom(givenRows(db, list, columns))
                .selectAll()
                .where(sql`true`),
        );
