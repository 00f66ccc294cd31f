import { randomUUID } from 'node:crypto';
import { pick } from '../../platform/database/rows.js';
import { invalid, notFound } from '../../platform/errors.js';
import { eraseFiles, insertFile } from './rows.js';

// A `parent` is the record that files are attached to: `{ type, id, audience }`. To see an attachment
// one must be in that audience and, if `type` is a record type, be able to see the parent as well.

const summaryOf = (file) => pick(file, ['id', 'name', 'mime', 'sizeBytes', 'width', 'height', 'hasThumbnail']);

const attachedTo = (parent) => ({
    state: 'attachment',
    parentType: parent.type,
    parentId: parent.id,
    audience: parent.audience,
    expiresAt: null,
});

async function visibleFiles(tx, ids) {
    const files = await tx.rows('file', ids);
    if (files.length < ids.length) throw notFound('An attachment is no longer on the server. Attach it again.');
    return files;
}

/**
 * Makes exactly these files the parent's, and resolves with their summaries in the same order.
 * Each must be the parent's already, or an upload of the viewer's. Those left out are deleted.
 */
export async function setAttachments(tx, parent, attachmentIds) {
    const before = await tx.db
        .selectFrom('files')
        .selectAll()
        .where('parentId', '=', parent.id)
        .where('parentType', '=', parent.type)
        .execute();
    const kept = before.filter((file) => attachmentIds.includes(file.id));
    const added = await visibleFiles(
        tx,
        attachmentIds.filter((id) => !kept.some((file) => file.id === id)),
    );
    const taken = added.find((file) => file.state !== 'upload');
    if (taken) throw invalid('attachmentIds', `${taken.name} already belongs to something else. Upload it again.`);

    await eraseFiles(
        tx,
        before.filter((file) => !kept.includes(file)),
    );
    const files = [...kept, ...added];
    for (const file of files.filter((each) => each.state === 'upload' || each.audience !== parent.audience)) {
        const attached = await tx.update('files', 'file', file, attachedTo(parent));
        tx.changed('file', file.id, parent.audience);
        tx.index('file', attached);
    }
    return attachmentIds.map((id) => summaryOf(files.find((file) => file.id === id)));
}

/** Gives the parent new records over the bytes of files that the viewer can see, and resolves with their summaries. */
export async function copyAttachments(tx, parent, fileIds, nameOf = (file) => file.name) {
    const copies = [];
    for (const file of await visibleFiles(tx, fileIds)) {
        const content = { ...file, name: nameOf(file, copies.length + 1) };
        copies.push(await insertFile(tx, content, { id: randomUUID(), ...attachedTo(parent) }));
    }
    return copies.map(summaryOf);
}
