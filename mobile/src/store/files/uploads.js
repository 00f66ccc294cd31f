import { t } from 'i18next';
import { ApiError } from '../../api/ApiError';
import { filesApi } from '../../api/files';
import { keptFiles } from '../../device/keptFiles';
import { uploadTransfer } from '../../device/transfers';
import { cancellation, runTransfer, untimed, useTransfers } from './transfers';

// A picked `item` is `{ file, source }`: the summary that its record will have, and where its bytes are.

/** Makes the call of `filesApi.upload`. */
export function sendUpload(workspace, { key, ...call }, source) {
    const { id, name, mime } = call.file;
    // The name goes as a field, since neither phone can be told the name of the file part.
    const fields = Object.fromEntries(Object.entries({ id, name, ...call.fields }).filter(([, value]) => value));
    return runTransfer(workspace, id, (signal, onProgress) => {
        const transfer = untimed(uploadTransfer(source, { mime, fields, onProgress }));
        return workspace.send({ ...call, transfer }, signal);
    });
}

export async function sendKeptUpload(workspace, write) {
    const source = await keptFiles.read(write.id);
    if (!source)
        throw new ApiError({ status: 400, code: 'copy_gone', message: t('files.errors.copy_gone', write.file) });
    return sendUpload(workspace, write, source);
}

/** Ids whose copy may be on the device ahead of its write. */
export const beingQueued = new Set();

/** Puts all of the items in the outbox, or none, and resolves when they are safe on the device. */
export async function queueUploads({ outbox, store }, items, fields) {
    const ids = items.map(({ file }) => file.id);
    ids.forEach((id) => beingQueued.add(id));
    try {
        for (const { file, source } of items) await keptFiles.keep(file.id, source);
        for (const { file } of items) await outbox.add(filesApi.upload(file, fields));
    } catch (error) {
        for (const { id, key } of store.getState().writes) if (ids.includes(id)) await outbox.discard(key);
        await Promise.allSettled(ids.map(keptFiles.remove));
        throw error instanceof ApiError ? error : new ApiError({ code: 'deviceFull' });
    } finally {
        ids.forEach((id) => beingQueued.delete(id));
    }
}

/** Stops a queued upload. It and whatever needs it show as failed, so no text is lost and a retry is at hand. */
export function cancelUpload({ outbox }, { id, key }) {
    const { code, message } = cancellation();
    useTransfers.getState()[id]?.cancel();
    return outbox.fail(key, { code, message });
}
