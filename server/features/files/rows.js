import { nameKeyOf } from '@tcb/domain/files';
import { pick } from '../../platform/database/rows.js';
import { CONTENT_FIELDS, releaseBlobs } from './blobs.js';

export const named = (name) => ({ name, nameKey: nameKeyOf(name) });

/** Makes a file of the viewer's over `content`, which has a `name` and the `CONTENT_FIELDS`. */
export async function insertFile(tx, content, fields) {
    const file = await tx.db
        .insertInto('files')
        .values({
            workspaceId: tx.workspaceId,
            ownerId: tx.viewer.id,
            ...named(content.name),
            ...pick(content, CONTENT_FIELDS),
            createdAt: tx.now,
            updatedAt: tx.now,
            ...fields,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    if (file.state !== 'upload') {
        tx.changed('file', file.id, file.audience);
        tx.index('file', file);
    }
    return file;
}

/** Deletes files for good, with their versions, comments and approvals. */
export async function eraseFiles(tx, files) {
    if (files.length === 0) return;
    const ids = files.map((file) => file.id);
    const versions = await tx.db.selectFrom('fileVersions').select('blobId').where('fileId', 'in', ids).execute();
    await tx.db.deleteFrom('files').where('id', 'in', ids).execute();
    await releaseBlobs(
        tx,
        [...files, ...versions].map((row) => row.blobId),
    );
    for (const { id, audience } of files) {
        tx.changed('file', id, audience);
        tx.unindex('file', id);
    }
}
