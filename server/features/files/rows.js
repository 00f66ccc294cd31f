import { audiences } from '@tcb/domain/audiences';
import { DAY_MS } from '@tcb/domain/dates';
import { FILE_LIMITS, nameKeyOf } from '@tcb/domain/files';
import { pick } from '../../platform/database/rows.js';
import { CONTENT_FIELDS, releaseBlobs } from './blobs.js';

/** When a binned file is erased. An upload waits as long to be attached, since a phone may be offline for weeks. */
export const expiryFrom = (now) => new Date(Date.parse(now) + FILE_LIMITS.binDays * DAY_MS).toISOString();

export const spaceIdOf = (file) => (file.containerType === 'extranet' ? file.containerId : null);

/** Everyone in the file's container, wherever the file itself is now. */
export const containerAudienceOf = (file) => (spaceIdOf(file) ? audiences.space : audiences.project)(file.containerId);

export const staffAudienceOf = (file) => (spaceIdOf(file) ? audiences.spaceStaff : audiences.project)(file.containerId);

/** The live shares of these project files. */
export const sharesOf = (db, fileIds) =>
    db.selectFrom('files').selectAll().where('sourceId', 'in', fileIds).where('state', '!=', 'withdrawn').execute();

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
    for (const file of files) {
        tx.changed('file', file.id, file.containerId ? containerAudienceOf(file) : file.audience);
        tx.unindex('file', file.id);
    }
}
