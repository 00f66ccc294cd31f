import { mayManageFile, pickedFileName, splitFileName, versionName } from '@tcb/domain/files';
import { pick } from '../../platform/database/rows.js';
import { forbidden, notFound } from '../../platform/errors.js';
import { supersedeApprovals } from './approvals.js';
import { CONTENT_FIELDS } from './blobs.js';
import { findChangeable, findListed } from './finding.js';
import { insertReceipts } from './receipts.js';
import { approvalOf } from './record.js';
import { named, spaceIdOf } from './rows.js';
import { updateShares } from './sharing.js';
import { announceVersion } from './telling.js';

const FIELDS = ['name', 'mime', 'sizeBytes', 'width', 'height', 'hasThumbnail', 'note', 'uploaderId', 'createdAt'];

/** Versions never change, so they come with their file's history and not by the feed. */
export const versionType = {
    name: 'fileVersion',
    load: async () => [],
    present: (row) => ({ ...pick(row, [...FIELDS, 'approval']), versionNumber: row.number }),
};

const versionsOf = (db, file) => db.selectFrom('fileVersions').selectAll().where('fileId', '=', file.id);

/** Keeps what the file now holds as its current version. */
export async function recordUpload(tx, file, note) {
    await tx.db
        .insertInto('fileVersions')
        .values({
            fileId: file.id,
            number: file.versionNumber,
            extension: splitFileName(file.name)[1],
            ...pick(file, CONTENT_FIELDS),
            note,
            uploaderId: tx.viewer.id,
            createdAt: tx.now,
        })
        .execute();
    await insertReceipts(tx, [file], 'uploaded');
}

export async function addVersion(tx, { versionOf, note }, content) {
    const earlier = await findChangeable(tx, versionOf, mayManageFile);
    if (earlier.sourceId) throw forbidden('This file is shared from a project. Add the version there.');
    const file = await tx.update('files', 'file', earlier, {
        ...pick(content, CONTENT_FIELDS),
        ...named(pickedFileName(splitFileName(earlier.name)[0] + splitFileName(content.name)[1])),
        versionNumber: earlier.versionNumber + 1,
        updatedAt: tx.now,
    });
    tx.index('file', file);
    await recordUpload(tx, file, note);
    await supersedeApprovals(tx, file);
    await announceVersion(tx, file);
    await updateShares(tx, file);
    return file.id;
}

/** The file itself, or one of its earlier versions in the same shape. */
export async function findVersion({ db }, file, number = file.versionNumber) {
    if (number === file.versionNumber) return file;
    const version = await versionsOf(db, file).where('number', '=', number).executeTakeFirst();
    if (!version) throw notFound();
    return { ...file, ...pick(version, CONTENT_FIELDS), name: versionName(file, version), versionNumber: number };
}

/** The project files in sight that were copied from a space's own file, each with the latest version that it took. */
async function copiesOf(scope, file) {
    if (scope.viewer.isGuest || !spaceIdOf(file) || file.sourceId) return [];
    const taken = await scope.db
        .selectFrom('fileVersions as original')
        .innerJoin('fileVersions as copy', 'copy.blobId', 'original.blobId')
        .select(({ fn }) => ['copy.fileId', fn.max('original.number').as('number')])
        .where('original.fileId', '=', file.id)
        .groupBy('copy.fileId')
        .orderBy('copy.fileId')
        .execute();
    const numbers = new Map(taken.map(({ fileId, number }) => [fileId, number]));
    return (await scope.records('file', [...numbers.keys()]))
        .filter(({ containerType, deletedAt }) => containerType === 'project' && !deletedAt)
        .map((copy) => ({ ...copy, copiedVersionNumber: numbers.get(copy.id) }));
}

/** A file's versions and approvals, newest first, and those of its shares and copies that the viewer can see. */
export async function readHistory(scope, { params }) {
    const file = await findListed(scope, params.id);
    const shares = await scope.records(
        'file',
        file.shares.map((share) => share.id),
    );
    const versions = await versionsOf(scope.db, file).orderBy('number', 'desc').execute();
    const approvals = await scope.db
        .selectFrom('fileApprovals')
        .select('id')
        .where('fileId', 'in', [file.id, ...shares.map((share) => share.id)])
        .orderBy('askedAt', 'desc')
        .orderBy('id')
        .execute();
    const shareIds = shares.map((share) => share.id);
    const commentCounts = await scope.db
        .selectFrom('fileComments')
        .select(({ fn }) => ['fileId', fn.countAll().as('count')])
        .where('fileId', 'in', shareIds)
        .groupBy('fileId')
        .execute();
    const commentCountOf = ({ id }) => Number(commentCounts.find(({ fileId }) => fileId === id)?.count ?? 0);
    return {
        versions: versions.map((version) =>
            scope.present('fileVersion', {
                ...version,
                name: version.number === file.versionNumber ? file.name : versionName(file, version),
                approval: approvalOf(file, scope.viewer, version.number),
            }),
        ),
        approvals: await scope.records(
            'fileApproval',
            approvals.map(({ id }) => id),
        ),
        shares: shares.map((share) => ({ ...share, commentCount: commentCountOf(share) })),
        copies: await copiesOf(scope, file),
    };
}
