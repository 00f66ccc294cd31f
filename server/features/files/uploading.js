import { audiences } from '@tcb/domain/audiences';
import { mayUpload } from '@tcb/domain/files';
import { forbidden } from '../../platform/errors.js';
import { findOpenContainer } from '../projects/containers.js';
import { insertFile } from './rows.js';

/** Makes the record for bytes that have arrived, and resolves with the file's id. */
export async function storeUpload(tx, { id, containerType, containerId }, content) {
    if (!containerId) {
        await insertFile(tx, content, { id, state: 'upload', audience: audiences.member(tx.viewer.id) });
        return id;
    }
    const { audience } = await findOpenContainer(tx, containerType, containerId);
    if (!mayUpload(tx.viewer)) throw forbidden('Your level may not upload files');
    await insertFile(tx, content, { id, state: 'listed', audience, containerType, containerId, placeId: containerId });
    return id;
}
