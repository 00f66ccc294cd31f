import { audiences } from '@tcb/domain/audiences';
import { mayUpload } from '@tcb/domain/files';
import { forbidden } from '../../platform/errors.js';
import { findOpenContainer } from '../projects/containers.js';
import { findPlace, placeIfStillThere } from './finding.js';
import { findRequestToAnswer, fulfilRequest } from './requests.js';
import { expiryFrom, insertFile, spaceIdOf } from './rows.js';
import { announceArrival, logInSpace } from './telling.js';
import { addVersion, recordUpload } from './versions.js';

async function addToContainer(tx, { id, containerType, containerId, folderId, note }, content) {
    const container = await findOpenContainer(tx, containerType, containerId);
    if (!mayUpload(tx.viewer)) throw forbidden('Your level may not upload files');
    const placeId = await findPlace(tx, container, folderId);
    const { audience } = container;
    const file = await insertFile(tx, content, { id, state: 'listed', audience, containerType, containerId, placeId });
    await recordUpload(tx, file, note);
    await logInSpace(tx, file, 'fileAdded');
    if (spaceIdOf(file)) await announceArrival(tx, file, container);
    return file;
}

async function answerRequest(tx, { requestId, ...fields }, content) {
    const request = await findRequestToAnswer(tx, requestId);
    const { spaceId } = request;
    const placeId = await placeIfStillThere(tx, spaceId, request.folderId);
    const place = { containerType: 'extranet', containerId: spaceId, folderId: placeId === spaceId ? null : placeId };
    await fulfilRequest(tx, request, await addToContainer(tx, { ...fields, ...place }, content));
}

const holdForAttaching = (tx, id, content) =>
    insertFile(tx, content, {
        id,
        state: 'upload',
        audience: audiences.member(tx.viewer.id),
        expiresAt: expiryFrom(tx.now),
    });

/** Makes the record for bytes that have arrived, and resolves with the file's id. */
export async function storeUpload(tx, fields, content) {
    const { id } = fields;
    if (fields.versionOf) return addVersion(tx, fields, content);
    if (fields.requestId) await answerRequest(tx, fields, content);
    else if (fields.containerId) await addToContainer(tx, fields, content);
    else await holdForAttaching(tx, id, content);
    return id;
}
