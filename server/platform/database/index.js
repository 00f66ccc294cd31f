import { Migrator, sql } from 'kysely';

/**
 * Opens the database, and migrates it if given `migrations`.
 * `reader` sees committed data only; `writer` is for the write path.
 * `slowReader` is a reader that never holds up the main thread, for queries whose time grows with the data.
 * All take and return booleans and JSON values. Instants and dates are ISO text.
 */
export async function openDatabase(config, migrations, log) {
    // Loaded on demand, so that a server carries only the driver that it uses.
    const { connect } = await (config.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
    const database = connect(config, log);
    try {
        await sql`select 1`.execute(database.writer).catch((error) => {
            throw new Error(`DATABASE_URL: the database did not let us in (${error.message || error.code})`);
        });
        if (migrations) await migrate(database, migrations);
    } catch (error) {
        await database.close();
        throw error;
    }
    return database;
}

/** Kysely holds a lock while it migrates, so servers that start together take turns. */
async function migrate({ writer, dialect }, migrations) {
    const forDialect = Object.entries(migrations).map(([name, up]) => [name, { up: (db) => up(db, dialect) }]);
    const provider = { getMigrations: async () => Object.fromEntries(forDialect) };
    const { error } = await new Migrator({ db: writer, provider }).migrateToLatest();
    if (/previously executed migration .* is missing/.test(error?.message)) {
        throw new Error('This database belongs to a newer version, and was left untouched. Upgrade to open it.');
    }
    if (error) throw error;
}
