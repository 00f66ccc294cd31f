import contentDisposition from 'content-disposition';
import { isShowableImage } from '@tcb/domain/files';
import { Refusal } from '../../platform/errors.js';
import { thumbnailKey } from './blobs.js';

const PDF = 'application/pdf';
const RUNS_IN_A_BROWSER = /html|[/+]xml|script/;

/** The disposition header for any name: an ASCII stand-in for old clients, then the name itself. */
export const dispositionOf = (name, type = 'attachment') =>
    contentDisposition(name, { type, fallback: name.replace(/[^\x20-\x7e]/g, '_') });

/** The one range that was asked for, or nothing for the whole file. Several ranges get the whole file too. */
function rangeOf({ headers }, reply, etag, size) {
    const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(headers.range ?? '') ?? [];
    const isStale = headers['if-range'] && headers['if-range'] !== etag;
    if ((!first && !last) || isStale || (first && last && Number(last) < Number(first))) return undefined;
    const start = first ? Number(first) : Math.max(size - Number(last), 0);
    if (start >= size) {
        reply.header('content-range', `bytes */${size}`);
        throw new Refusal(416, 'invalid', 'That range lies outside the file');
    }
    return { start, end: first && last ? Math.min(Number(last), size - 1) : size - 1 };
}

const isCached = ({ headers }, etag) => Boolean(headers['if-none-match']?.includes(etag));

/** Sends a file or one of its versions. Only pictures and PDFs are ever shown; the rest is saved. */
export async function sendContent({ fileStore }, { request, reply, query }, { blobId, name, mime, sizeBytes }) {
    const etag = `"${blobId}"`;
    reply.headers({ etag, 'accept-ranges': 'bytes' });
    if (isCached(request, etag)) return reply.code(304).send();

    const range = rangeOf(request, reply, etag, sizeBytes);
    const bytes = await fileStore.read(blobId, range);
    const isShown = !query.download && (isShowableImage(mime) || mime === PDF);
    reply.headers({
        'content-type': RUNS_IN_A_BROWSER.test(mime) ? 'application/octet-stream' : mime,
        'content-length': range ? range.end - range.start + 1 : sizeBytes,
        'content-disposition': dispositionOf(name, isShown ? 'inline' : 'attachment'),
        // A browser's PDF viewer does not start in a sandbox.
        'content-security-policy': mime === PDF ? "frame-ancestors 'none'" : 'sandbox',
    });
    if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
    return reply.send(bytes);
}

export async function sendThumbnail({ fileStore }, { request, reply }, { blobId }) {
    const etag = `"${thumbnailKey(blobId)}"`;
    reply.header('etag', etag);
    if (isCached(request, etag)) return reply.code(304).send();
    const bytes = await fileStore.read(thumbnailKey(blobId));
    return reply.type('image/jpeg').send(bytes);
}
