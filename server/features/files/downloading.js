import { notFound } from '../../platform/errors.js';
import { sendContent, sendThumbnail } from './serving.js';

export async function downloadContent(scope, call) {
    return sendContent(scope.services, call, await scope.row('file', call.params.id));
}

export async function downloadThumbnail(scope, call) {
    const file = await scope.row('file', call.params.id);
    if (!file.hasThumbnail) throw notFound('This file has no thumbnail');
    return sendThumbnail(scope.services, call, file);
}
