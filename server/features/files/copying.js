import { findListed } from './finding.js';
import { storeUpload } from './uploading.js';

// A copy is a project's file over the bytes of another file. It counts as the viewer's upload and takes no
// note, comment or name of a person along, so sharing it tells nobody where it came from.

export const copyToProject = async (tx, { params, body: { id, projectId, versionOf, note } }) =>
    storeUpload(
        tx,
        { id, containerType: 'project', containerId: projectId, versionOf, note },
        await findListed(tx, params.id),
    );
