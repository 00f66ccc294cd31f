import { notFound } from '../../platform/errors.js';
import { findReadable } from './finding.js';
import { noteReceipt } from './receipts.js';
import { sendContent, sendThumbnail } from './serving.js';
import { findVersion } from './versions.js';

const findAskedFor = async (scope, { params, query }) =>
    findVersion(scope, await findReadable(scope, params.id), query.version);

export async function downloadContent(scope, call) {
    const file = await findAskedFor(scope, call);
    if (call.request.method === 'GET') await noteReceipt(scope, file, call.query.download ? 'downloaded' : 'opened');
    return sendContent(scope.services, call, file);
}

export async function downloadThumbnail(scope, call) {
    const file = await findAskedFor(scope, call);
    if (!file.hasThumbnail) throw notFound('This file has no thumbnail');
    return sendThumbnail(scope.services, call, file);
}
