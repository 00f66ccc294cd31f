import { randomUUID } from 'node:crypto';
import { mayManageFile, mayWithdrawFile } from '@tcb/domain/files';
import { membersOfAudience } from '../../platform/audiences.js';
import { pick } from '../../platform/database/rows.js';
import { forbidden, invalid, notFound } from '../../platform/errors.js';
import { supersedeApprovals } from './approvals.js';
import { CONTENT_FIELDS } from './blobs.js';
import { findListed, isNotArchived, placeIfStillThere } from './finding.js';
import { insertFile } from './rows.js';
import { announceArrival, announceVersion, logInSpace, refreshDependents } from './telling.js';

// A share is a file of the space over the bytes of a project's file, with comments, approvals and
// receipts of its own. It holds only the versions that were current while it was shared.

const FOLLOWED_FIELDS = ['name', 'nameKey', 'versionNumber', 'updatedAt', ...CONTENT_FIELDS];

const findShare = ({ db }, sourceId, space) =>
    db
        .selectFrom('files')
        .selectAll()
        .where('sourceId', '=', sourceId)
        .where('containerId', '=', space.id)
        .executeTakeFirst();

async function copyCurrentVersion(tx, source, share) {
    const version = await tx.db
        .selectFrom('fileVersions')
        .selectAll()
        .where('fileId', '=', source.id)
        .where('number', '=', source.versionNumber)
        .executeTakeFirstOrThrow();
    // Guests learn of nobody outside their space.
    const isKnown = (await membersOfAudience(tx.db, share.audience)).includes(version.uploaderId);
    await tx.db
        .insertInto('fileVersions')
        .values({ ...version, fileId: share.id, uploaderId: isKnown ? version.uploaderId : null })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

async function follow(tx, source, earlier, values) {
    const share = await tx.update('files', 'file', earlier, { ...pick(source, FOLLOWED_FIELDS), ...values });
    tx.index('file', share);
    await copyCurrentVersion(tx, source, share);
    await supersedeApprovals(tx, share);
    await refreshDependents(tx, share);
    if (earlier.state === 'listed' && share.versionNumber > earlier.versionNumber) await announceVersion(tx, share);
    return share;
}

/** Passes a new name or version on. An archived space keeps what it had. */
export async function updateShares(tx, source, { onlyCurrent = false } = {}) {
    const shares = await tx.db
        .selectFrom('files')
        .selectAll()
        .where('sourceId', '=', source.id)
        .where('state', '=', 'listed')
        .where(isNotArchived('files.containerId'))
        .$if(onlyCurrent, (all) => all.where('versionNumber', '=', source.versionNumber))
        .execute();
    for (const share of shares) await follow(tx, source, share);
}

async function insertShare(tx, source, { id: spaceId, audience }) {
    const share = await insertFile(tx, source, {
        ...pick(source, FOLLOWED_FIELDS),
        id: randomUUID(),
        state: 'listed',
        sourceId: source.id,
        audience,
        containerType: 'extranet',
        containerId: spaceId,
        placeId: spaceId,
    });
    await copyCurrentVersion(tx, source, share);
    return share;
}

/** Sharing again after a withdrawal brings back the space's own comments and approvals. */
export async function shareFile(tx, space, fileId) {
    const source = await findListed(tx, fileId);
    if (source.containerType !== 'project') throw invalid('itemId', "Only a project's file can be shared");
    if (!mayManageFile(tx.viewer, source)) throw forbidden('Your level may share only your own files');
    const earlier = await findShare(tx, source.id, space);
    if (earlier?.state === 'listed') return (await follow(tx, source, earlier)).id;

    const share = earlier
        ? await follow(tx, source, earlier, {
              state: 'listed',
              ownerId: tx.viewer.id,
              placeId: await placeIfStillThere(tx, space.id, earlier.placeId),
          })
        : await insertShare(tx, source, space);
    await tx.update('files', 'file', source, {});
    await logInSpace(tx, share, 'fileShared');
    await announceArrival(tx, share, space);
    return share.id;
}

export async function withdrawShare(tx, share) {
    await tx.update('files', 'file', share, { state: 'withdrawn' });
    tx.unindex('file', share.id);
    await refreshDependents(tx, share);
    await logInSpace(tx, share, 'fileWithdrawn');
}

/** `fileId` is the project's file or the share itself. */
export async function unshareFile(tx, space, fileId) {
    const share = await tx.row('file', (await findShare(tx, fileId, space))?.id ?? fileId);
    if (!share.source || share.containerId !== space.id) throw notFound();
    if (![share, share.source].some((file) => mayWithdrawFile(tx.viewer, file))) throw forbidden();
    await withdrawShare(tx, share);
    await tx.update('files', 'file', share.source, {});
}
