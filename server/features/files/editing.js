import { mayEditFile } from '@tcb/domain/files';
import { forbidden } from '../../platform/errors.js';
import { findChangeable, findPlace } from './finding.js';
import { named } from './rows.js';
import { updateShares } from './sharing.js';
import { refreshDependents } from './telling.js';

export async function editFile(tx, { params, body: { name, folderId } }) {
    const earlier = await findChangeable(tx, params.id, mayEditFile);
    const isRenamed = name !== undefined && name !== earlier.name;
    if (isRenamed && earlier.sourceId) throw forbidden('This file is shared from a project. Rename it there.');
    const file = await tx.update('files', 'file', earlier, {
        ...(isRenamed && named(name)),
        ...(folderId !== undefined && { placeId: await findPlace(tx, earlier.container, folderId) }),
    });
    if (isRenamed) {
        tx.index('file', file);
        await refreshDependents(tx, file);
        // A new name must not carry along a version that a space has not been given.
        await updateShares(tx, file, { onlyCurrent: true });
    }
    return file.id;
}
