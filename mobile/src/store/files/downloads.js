import { filesApi } from '../../api/files';
import { http, send } from '../../api/http';
import { runTransfer, untimed } from './transfers';

/** What `device/downloads` takes. Progress shows under `transferId`. */
function describe(workspace, call, { transferId, ...file }) {
    const { serverUrl, workspaceId, viewAs } = workspace;
    // In the address, because a browser cannot add a header to an image or a link.
    const params = { ...call.params, workspaceId, viewAs };
    return {
        ...file,
        url: http.getUri({ baseURL: `${serverUrl}/api`, url: call.path, params }),
        fetch: (transferFor) =>
            runTransfer(workspace, transferId, async (signal, onProgress) => {
                const { data } = await send(
                    { ...call, params, transfer: untimed(transferFor(onProgress)) },
                    { signal },
                );
                return data;
            }),
    };
}

// A `file` is a record, an attachment's summary, or a version with its file's `id`.

const keyOf = ({ id, versionNumber = 1 }) => `${id}-${versionNumber}`;

export const transferIdOf = (file) => `download ${keyOf(file)}`;

/** `intent` is 'download' where the person takes the file with them, which its senders get to know. */
export function contentOf(workspace, file, intent) {
    const call = filesApi.content(file.id, file.versionNumber);
    const { name, mime } = file;
    if (intent !== 'download')
        return describe(workspace, call, { key: keyOf(file), name, mime, transferId: transferIdOf(file) });
    const params = { ...call.params, download: true };
    // The server hears of it even if the bytes are on the device already, and that must not hold up saving.
    const onCacheHit = () =>
        workspace
            .send({ ...call, params, headers: { Range: 'bytes=0-0' }, transfer: { responseType: 'text' } })
            .catch(() => {});
    return describe(
        workspace,
        { ...call, params },
        { key: keyOf(file), name, mime, transferId: transferIdOf(file), onCacheHit },
    );
}

export const thumbnailOf = (workspace, file) =>
    describe(workspace, filesApi.thumbnail(file.id, file.versionNumber), {
        key: `${keyOf(file)}-thumbnail`,
        name: 'thumbnail.jpg',
    });

export const archiveIdOf = ({ containerId }) => `archive ${containerId}`;

export const archiveOf = (workspace, container, { folderId, name }) =>
    describe(workspace, filesApi.archive(container, folderId), {
        key: `archive-${folderId ?? container.containerId}`,
        isFresh: true,
        name: `${name.replace(/[/\\]/g, '-')}.zip`,
        mime: 'application/zip',
        transferId: archiveIdOf(container),
    });
