import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** The body and headers of an upload, as a browser sends it. */
export function uploadForm({ name = 'notes.txt', bytes = 'Some notes', mime = 'application/octet-stream', ...fields }) {
    const boundary = randomUUID();
    const head = (disposition) => `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n`;
    const parts = [
        ...Object.entries(fields).map(([field, value]) => `${head(`name="${field}"`)}\r\n${value}\r\n`),
        `${head(`name="file"; filename="${name.replaceAll('"', '%22')}"`)}Content-Type: ${mime}\r\n\r\n`,
        bytes,
        `\r\n--${boundary}--\r\n`,
    ];
    return [
        Buffer.concat(parts.map((part) => Buffer.from(part))),
        { 'content-type': `multipart/form-data; boundary=${boundary}` },
    ];
}

/** Uploads `{ name, bytes, mime, ...fields }` and resolves with the File. With no fields it is an attachment. */
export const upload = (person, file = {}) => person.call('POST', '/files', ...uploadForm(file));

/** The same, resolving with any answer. */
export const tryUpload = (person, file = {}) => person.request('POST', '/files', ...uploadForm(file));

/** The bytes of a plain JPEG. */
export const picture = ({ width = 640, height = 480, color = 'steelblue' } = {}) =>
    sharp({ create: { width, height, channels: 3, background: color } })
        .jpeg()
        .toBuffer();
