import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import tar from 'tar-stream';
import { inChunks } from '../../platform/database/rows.js';
import { loadChanged } from '../../platform/feed.js';
import { FORMAT } from './archive.js';

const damaged = (file) => new Error(`${file} is not a whole backup. Nothing was restored.`);

/** Stands between the two steps of a restore, so that running it again finishes one that was interrupted. */
const unindexed = (file) => ({ name: 'restoredWithoutSearch', value: basename(file) });

const inLongTransaction = ({ writer, dialect }, work) =>
    writer.transaction().execute(async (db) => {
        if (dialect === 'postgres') await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
        await work(db);
    });

async function* entriesOf(file) {
    const handle = await open(file);
    const archive = tar.extract();
    pipeline(handle.createReadStream(), createGunzip(), archive, () => {});
    try {
        for await (const entry of archive) yield { path: entry.header.name.split('/'), bytes: Readable.from(entry) };
    } catch {
        throw damaged(file);
    }
}

/** The names of the migrations that the backup's database had been through. */
export async function migrationsOf(file, known) {
    for await (const { path, bytes } of entriesOf(file)) {
        if (path[0] !== 'manifest.json') break;
        const { format, migrations } = await json(bytes);
        if (format > FORMAT || migrations.some((name) => !known.includes(name))) {
            throw new Error(`${file} was made by a newer version. Upgrade to restore it.`);
        }
        return migrations;
    }
    throw damaged(file);
}

async function reindex({ records, searchIndex }, db, docs) {
    const wanted = docs.map(({ key, audience }) => ({
        type: key.split(':')[0],
        id: key.slice(key.indexOf(':') + 1),
        audience,
    }));
    const rowOf = await loadChanged(db, records, wanted, []);
    await searchIndex.store(
        db,
        wanted.filter(rowOf).map((doc) => ({ ...doc, text: records.searchText(doc.type, rowOf(doc)) })),
    );
}

/** Every client's cursor is from a future that has now not happened. */
async function resetCursors(db) {
    const now = Date.now() * 1000;
    await db.updateTable('feeds').set({ position: now, accessChangedAt: now }).execute();
    await db.updateTable('members').set({ accessChangedAt: now, accessLostAt: now }).execute();
}

/** Loads the rows and files in one transaction, so a failure leaves the installation empty. */
export async function restoreData({ database, fileStore }, { file, report }) {
    const storedKeys = [];
    const load = async (db) => {
        if (
            await db
                .selectFrom('secrets')
                .select('name')
                .where((eb) => eb.and(unindexed(file)))
                .executeTakeFirst()
        )
            return;
        if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
            throw new Error('This installation already has accounts. Restore into an empty one.');
        }
        await db.deleteFrom('feeds').execute();
        let isWhole = false;
        for await (const {
            path: [kind, name],
            bytes,
        } of entriesOf(file)) {
            if (kind === 'tables') {
                const rows = await json(bytes);
                for (const chunk of inChunks(rows)) await db.insertInto(name).values(chunk).execute();
                report('rows', rows.length);
            } else if (kind === 'files' && /^\w[\w.-]+$/.test(name)) {
                storedKeys.push(name);
                await fileStore.remove(name);
                await fileStore.put(name, bytes);
                report('files', 1);
            } else {
                await json(bytes);
            }
            isWhole = kind === 'end';
        }
        if (!isWhole) throw damaged(file);
        await resetCursors(db);
        await db.insertInto('secrets').values(unindexed(file)).execute();
    };
    try {
        await inLongTransaction(database, load);
    } catch (error) {
        for (const key of storedKeys) await fileStore.remove(key);
        throw error.code?.startsWith('Z_') ? damaged(file) : error;
    }
}

/** After the data has been migrated, since today's code reads the records' text. */
export function restoreSearch(services, { file, report }) {
    return inLongTransaction(services.database, async (db) => {
        await db.deleteFrom('secrets').where('name', '=', unindexed(file).name).execute();
        for await (const { path, bytes } of entriesOf(file)) {
            if (path[0] === 'files' || path[0] === 'end') break;
            const docs = await json(bytes);
            if (path[0] !== 'search') continue;
            await reindex(services, db, docs);
            report('search entries', docs.length);
        }
    });
}
