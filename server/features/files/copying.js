import { invalid } from '../../platform/errors.js';
import { findListed } from './finding.js';
import { storeUpload } from './uploading.js';

// A copy is a project's file over the bytes of another file. It counts as the viewer's upload and takes no
// note, comment or name of a person along, so sharing it tells nobody where it came from.

export async function copyToProject(tx, { params, body: { id, projectId, versionOf, note } }) {
    if (versionOf && (await findListed(tx, versionOf)).containerType !== 'project')
        throw invalid('versionOf', 'Choose a file of a project');
    const fields = { id, containerType: 'project', containerId: projectId, versionOf, note };
    return storeUpload(tx, fields, await findListed(tx, params.id));
}
