const column = (type, build) => ({ type, build });

export const key = column('text', (it) => it.primaryKey().notNull());
export const required = (type) => column(type, (it) => it.notNull());
export const optional = (type) => column(type, (it) => it);
export const withDefault = (type, value) => column(type, (it) => it.notNull().defaultTo(value));
export const belongsTo = (table) => column('text', (it) => it.notNull().references(`${table}.id`).onDelete('cascade'));
export const version = withDefault('integer', 1);

export async function createTable(db, name, columns, { primaryKey, unique = [], indexes = [] } = {}) {
    let table = db.schema.createTable(name);
    for (const [columnName, { type, build }] of Object.entries(columns))
        table = table.addColumn(columnName, type, build);
    if (primaryKey) table = table.addPrimaryKeyConstraint(`${name}_key`, primaryKey);
    await table.execute();

    const indexOn = (names) =>
        db.schema
            .createIndex([name, ...names].join('_'))
            .on(name)
            .columns(names);
    for (const names of unique) await indexOn(names).unique().execute();
    for (const names of indexes) await indexOn(names).execute();
}
