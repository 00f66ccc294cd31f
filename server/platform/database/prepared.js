class Placeholder {
    constructor(name) {
        this.name = name;
    }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/**
 * Builds and compiles a hot query once. `build(db, p)` uses `p.name` wherever a value goes;
 * the result is called as `query(db, { name: value })` and returns the rows.
 */
export function prepared(build) {
    const byDialect = new Map();
    return async (db, values) => {
        const dialect = db.getExecutor().adapter.constructor;
        if (!byDialect.has(dialect)) byDialect.set(dialect, build(db, placeholders).compile());
        const compiled = byDialect.get(dialect);
        const parameters = compiled.parameters.map((each) => (each instanceof Placeholder ? values[each.name] : each));
        return (await db.getExecutor().executeQuery({ ...compiled, parameters })).rows;
    };
}

/** A prepared insert of one row that has exactly these columns. */
export const preparedInsert = (table, columns) =>
    prepared((db, p) => db.insertInto(table).values(Object.fromEntries(columns.map((column) => [column, p[column]]))));
