import { randomUUID } from 'node:crypto';
import { pickedFileName, tooLargeMessage } from '@tcb/domain/files';
import { MEGABYTE } from '@tcb/domain/limits';
import { uploadSchema } from '@tcb/domain/schemas/files';
import { invalid, schemaRefusal, tooLarge } from '../../platform/errors.js';
import { answerWith } from '../../platform/http/routes.js';
import { once } from '../../platform/writing/once.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { eraseUnusedBlobs, fillBlob, keepBlob, reserveBlob } from './blobs.js';
import { storeUpload } from './uploading.js';

const SILENCE_MS = 60_000;
const FIELD_LIMITS = { files: 1, fields: 20, fieldSize: 64 * 1024 };

const noFile = () => invalid('file', 'Send one file, in a multipart part named `file`');

/** The parser's own errors, and a sender who hangs up, are no fault of ours. A full disk is. */
const asUploadRefusal = (error) =>
    error.status || (error.syscall && error.code !== 'ECONNRESET')
        ? error
        : invalid('file', 'The upload was cut short, or is not one file in a multipart form');

/** Streams the request's file into the blob. Resolves with the form's `fields` and the file's `content`. */
async function readForm(services, request, blobId) {
    const { maxFileBytes } = services.config;
    const fields = {};
    let content;
    for await (const part of request.parts({ limits: { ...FIELD_LIMITS, fileSize: maxFileBytes } })) {
        if (part.type === 'field') {
            fields[part.fieldname] = part.value;
            continue;
        }
        if (part.fieldname !== 'file') throw noFile();
        const name = pickedFileName(part.filename);
        const stopIfOver = () =>
            part.file.truncated && part.file.destroy(tooLarge(tooLargeMessage(name, maxFileBytes)));
        part.file.on('limit', stopIfOver);
        stopIfOver();
        content = { name, ...(await fillBlob(services, blobId, part.file, part.mimetype)) };
    }
    if (!content) throw noFile();
    const parsed = uploadSchema.safeParse(fields);
    if (!parsed.success) throw schemaRefusal(parsed.error);
    const { id = randomUUID(), name = content.name, ...rest } = parsed.data;
    return { fields: { id, ...rest }, content: { ...content, name: pickedFileName(name) } };
}

async function receive(services, call, blobId) {
    const { raw } = call.request;
    if (raw.destroyed) throw noFile();
    raw.setTimeout(SILENCE_MS);
    const { fields, content } = await readForm(services, call.request, blobId).catch((error) => {
        // A browser reads no answer until it has sent all of its body.
        raw.unpipe();
        raw.resume();
        throw asUploadRefusal(error);
    });
    return writeAs(services, call, async (tx) => {
        let isRepeat = true;
        const fileId = await once(tx, { key: fields.id, actorId: tx.viewer.id, action: 'POST /files' }, async () => {
            isRepeat = false;
            await keepBlob(tx, blobId);
            return storeUpload(tx, fields, content);
        });
        return { fileId, isRepeat };
    });
}

/** The bytes are durable before the record is, and are erased at once if no record comes of them. */
export async function receiveUpload(services, call) {
    const { request } = call;
    const { maxFileBytes } = services.config;
    if (!request.isMultipart()) throw noFile();
    if (request.headers['content-length'] > maxFileBytes + MEGABYTE) {
        throw tooLarge(tooLargeMessage('This file', maxFileBytes));
    }
    const blobId = await reserveBlob(services);
    const { result, feed } = await receive(services, call, blobId).catch(async (error) => {
        await eraseUnusedBlobs(services, [blobId]);
        throw error;
    });
    if (result.isRepeat) await eraseUnusedBlobs(services, [blobId]);
    return answerWith(services, call, feed, 'file', result.fileId);
}
