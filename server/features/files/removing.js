import { mayDeleteFile } from '@tcb/domain/files';
import { inChunks, rowsById } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { findOpenContainer } from '../projects/containers.js';
import { findChangeable, placeIfStillThere } from './finding.js';
import { containerAudienceOf, eraseFiles, expiryFrom, staffAudienceOf } from './rows.js';
import { unshareFile, withdrawShare } from './sharing.js';
import { forgetDependents, logInSpace, refreshDependents } from './telling.js';

async function moveToBin(tx, id) {
    const file = await findChangeable(tx, id, mayDeleteFile);
    await tx.update('files', 'file', file, {
        state: 'binned',
        audience: staffAudienceOf(file),
        deletedAt: tx.now,
        deletedBy: tx.viewer.id,
        expiresAt: expiryFrom(tx.now),
    });
    tx.unindex('file', file.id);
    await refreshDependents(tx, file);
    await logInSpace(tx, file, 'fileBinned');
    for (const share of file.shares) await withdrawShare(tx, share);
}

/** A container's file goes to its bin, a share is withdrawn, and an upload that was never attached is erased. */
export async function removeFile(tx, { params }) {
    const file = await tx.row('file', params.id);
    if (file.state === 'upload') await eraseFiles(tx, [file]);
    else if (file.sourceId) await unshareFile(tx, { id: file.containerId }, file.id);
    else if (file.state !== 'binned') await moveToBin(tx, file.id);
    return file.id;
}

/** Its shares stay withdrawn, so that guests never get a file back unasked. */
export async function restoreFile(tx, { params }) {
    const binned = await tx.row('file', params.id);
    if (binned.state !== 'binned') return binned.id;
    const { audience } = await findOpenContainer(tx, binned.containerType, binned.containerId);
    if (!mayDeleteFile(tx.viewer, binned)) throw forbidden();
    const placeId = await placeIfStillThere(tx, binned.containerId, binned.placeId);
    const values = { state: 'listed', audience, placeId, deletedAt: null, deletedBy: null, expiresAt: null };
    const file = await tx.update('files', 'file', { id: binned.id, audience: containerAudienceOf(binned) }, values);
    tx.index('file', file);
    await refreshDependents(tx, file);
    await logInSpace(tx, file, 'fileRestored');
    return file.id;
}

export async function eraseWithShares(tx, files) {
    const ids = files.map((file) => file.id);
    const shares = await tx.db.selectFrom('files').selectAll().where('sourceId', 'in', ids).execute();
    for (const share of shares.filter(({ state }) => state === 'listed')) await withdrawShare(tx, share);
    await forgetDependents(tx, [...ids, ...shares.map((share) => share.id)]);
    await eraseFiles(tx, [...files, ...shares]);
}

/** Erases a deleted container's folders and files, and all that was attached in it. */
export async function eraseContainerFiles(tx, { id, audience }) {
    const files = await tx.db
        .selectFrom('files')
        .selectAll()
        .where((eb) => eb.or({ containerId: id, audience }))
        .execute();
    for (const chunk of inChunks(files)) await eraseWithShares(tx, chunk);
    // A project's file says how many shares it has.
    const sourceIds = files.map((file) => file.sourceId).filter(Boolean);
    for (const source of await rowsById(tx.db, 'files', sourceIds)) await tx.update('files', 'file', source, {});
    await tx.db.deleteFrom('folders').where('containerId', '=', id).execute();
}
