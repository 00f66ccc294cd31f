import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { withSnapshot } from '../../platform/database/snapshot.js';
import { thumbnailKey } from '../files/blobs.js';
import { FORMAT, isCarried } from './archive.js';

function addJson(archive, name, value) {
    const bytes = Buffer.from(JSON.stringify(value));
    return pipeline(Readable.from([bytes]), archive.entry({ name, size: bytes.length }));
}

/** Returns the keys of the stored files that the rows point at. */
async function addTables(archive, { tables, pagesOf }, report) {
    const fileKeys = new Set();
    let page = 0;
    for (const table of tables.filter(isCarried)) {
        for await (const rows of pagesOf(table)) {
            await addJson(archive, `tables/${table}/${page++}.json`, rows);
            for (const { blobId, hasThumbnail } of rows.filter((row) => row.blobId)) {
                fileKeys.add(blobId);
                if (hasThumbnail) fileKeys.add(thumbnailKey(blobId));
            }
            report('rows', rows.length);
        }
    }
    for await (const docs of pagesOf('searchDocs')) {
        await addJson(
            archive,
            `search/${page++}.json`,
            docs.map(({ key, audience }) => ({ key, audience })),
        );
    }
    return fileKeys;
}

async function fill(archive, { db, database, fileStore }, report) {
    const executed = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
    const migrationNames = executed.map(({ name }) => name);
    await addJson(archive, 'manifest.json', { format: FORMAT, migrations: migrationNames, createdAt: new Date() });
    for (const key of await withSnapshot(database, (snapshot) => addTables(archive, snapshot, report))) {
        await fileStore.withLocalCopy(key, async (file) => {
            await pipeline(
                createReadStream(file),
                archive.entry({ name: `files/${key}`, size: (await stat(file)).size }),
            );
        });
        report('files', 1);
    }
    await addJson(archive, 'end', true);
    archive.finalize();
}

/** The archive gets its name only once it is whole, and never replaces another. */
export async function backUp(services, { file, report }) {
    if (await stat(file).catch(() => null)) throw new Error(`${file} already exists`);
    const unfinished = `${file}.${process.pid}.part`;
    const archive = tar.pack();
    try {
        await Promise.all([
            pipeline(archive, createGzip({ level: 3 }), createWriteStream(unfinished, { mode: 0o600, flush: true })),
            fill(archive, services, report),
        ]);
        await rename(unfinished, file);
    } finally {
        archive.destroy();
        await rm(unfinished, { force: true });
    }
}
