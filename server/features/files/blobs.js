import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { DAY_MS } from '@tcb/domain/dates';
import { inChunks } from '../../platform/database/rows.js';
import { inspect } from './inspecting.js';

// A blob is the bytes of one upload. Forwards, shares and versions may all point at the same one.

/** The columns that describe a blob, in both `files` and `fileVersions`. */
export const CONTENT_FIELDS = ['blobId', 'mime', 'sizeBytes', 'width', 'height', 'hasThumbnail'];

// Longer than an upload takes, or a backup that began while the blob was still in use.
const GRACE_MS = DAY_MS;
const SERVER_QUEUE = 'blobs';

export const thumbnailKey = (blobId) => `${blobId}.thumbnail`;

const looseRow = (id) => ({ id, dueAt: new Date(Date.now() + GRACE_MS).toISOString() });

/** Notes a blob before its first byte is stored, so that even a crash leaves nothing unaccounted for. */
export async function reserveBlob(services) {
    const row = looseRow(randomUUID());
    await services.write(SERVER_QUEUE, (tx) => tx.db.insertInto('looseBlobs').values(row).execute());
    return row.id;
}

/** Stores the bytes and their thumbnail, and resolves with the `CONTENT_FIELDS`. */
export async function fillBlob({ fileStore }, blobId, source, declaredMime) {
    const sizeBytes = await fileStore.put(blobId, source);
    const { thumbnail, ...found } = await fileStore.withLocalCopy(blobId, (path) => inspect(path, declaredMime));
    if (thumbnail) await fileStore.put(thumbnailKey(blobId), Readable.from([thumbnail]));
    return { blobId, sizeBytes, ...found, hasThumbnail: Boolean(thumbnail) };
}

export const keepBlob = (tx, blobId) => tx.db.deleteFrom('looseBlobs').where('id', '=', blobId).execute();

async function blobsInUse(db, blobIds) {
    const usedBy = (table) => db.selectFrom(table).select('blobId').where('blobId', 'in', blobIds);
    const rows = await usedBy('files').union(usedBy('fileVersions')).execute();
    return new Set(rows.map((row) => row.blobId));
}

/** Erases those of the loose blobs that no file holds. */
export async function eraseUnusedBlobs(services, blobIds) {
    const inUse = await blobsInUse(services.db, blobIds);
    for (const blobId of blobIds.filter((each) => !inUse.has(each))) {
        await services.fileStore.remove(thumbnailKey(blobId));
        await services.fileStore.remove(blobId);
    }
    await services.write(SERVER_QUEUE, (tx) => tx.db.deleteFrom('looseBlobs').where('id', 'in', blobIds).execute());
}

/** Call once the rows that held these blobs are deleted. A day later the sweep erases those that nothing else holds. */
export async function releaseBlobs(tx, blobIds) {
    const inUse = await blobsInUse(tx.db, blobIds);
    const loose = [...new Set(blobIds)].filter((id) => !inUse.has(id)).map(looseRow);
    for (const chunk of inChunks(loose)) {
        await tx.db
            .insertInto('looseBlobs')
            .values(chunk)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}
