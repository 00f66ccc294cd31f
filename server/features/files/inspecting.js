import { fileTypeFromFile } from 'file-type';
import { FILE_LIMITS } from '@tcb/domain/files';

const UNKNOWN = 'application/octet-stream';
const MIME = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/;
const THUMBNAIL_SIDE = 720;

// Told from the bytes, so that the decoder never sees SVG. It reads no HEIC, which gets a download card.
const DECODABLE = /^image\/(jpeg|png|apng|gif|webp|avif|tiff)$/;

async function makeThumbnail(path) {
    // Loaded with the first picture, since it is the heaviest library that the server has.
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    const image = sharp(path, { limitInputPixels: FILE_LIMITS.thumbnailPixels, autoOrient: true, failOn: 'error' });
    const { autoOrient: upright } = await image.metadata();
    // sharp writes no metadata unless it is asked to.
    const thumbnail = await image
        .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 78 })
        .toBuffer();
    return { width: upright.width, height: upright.height, thumbnail };
}

let decoding = Promise.resolve();

/** One picture at a time, which bounds memory. One that is broken or too large is just a file. */
const thumbnailInTurn = (path) => (decoding = decoding.then(() => makeThumbnail(path)).catch(() => null));

function mimeOf(sniffed, declared) {
    const isStated = MIME.test(declared) && declared !== UNKNOWN;
    // The bytes decide what may be shown. Otherwise the sender knows better: a .docx looks like a ZIP.
    if (sniffed && (!isStated || /^image\/|pdf$/.test(sniffed))) return sniffed;
    return isStated ? declared : UNKNOWN;
}

/** What a stored file is: its `mime` and, for a picture, its upright `width` and `height` and a `thumbnail`. */
export async function inspect(path, declaredMime) {
    const sniffed = (await fileTypeFromFile(path).catch(() => null))?.mime;
    const picture = DECODABLE.test(sniffed) ? await thumbnailInTurn(path) : null;
    return { mime: mimeOf(sniffed, declaredMime), width: null, height: null, ...picture };
}
