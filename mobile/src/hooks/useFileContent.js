import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadPicture, openFile, pictureAtHand, saveFile, shareFile } from '../device/downloads';
import { keptFiles } from '../device/keptFiles';
import { contentOf, thumbnailOf, transferIdOf } from '../store/files/downloads';
import { useTransfers } from '../store/files/transfers';
import { showDone, showError } from '../utils/feedback';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

/** The write that has yet to bring this file to the server, if there is one. */
export const useQueuedUpload = (id) =>
    useWorkspaceState((state) => state.writes.find((write) => write.kind === 'upload' && write.id === id));

/** `{ progress, cancel }` while the file is on its way up or down. */
export const useTransferOf = (file) => useTransfers((all) => all[file.id] ?? all[transferIdOf(file)]);

/**
 * The `uri` of a picture's thumbnail or, with `isFull`, of the picture: from the device's copy while it is
 * queued. One that failed is tried again when the connection returns.
 */
export function usePicture({ id, versionNumber, name }, isFull) {
    const workspace = useWorkspace();
    const isQueued = Boolean(useQueuedUpload(id));
    const isOnline = useWorkspaceState((state) => state.connection === 'online');
    const [loaded, setLoaded] = useState({});
    const subject = `${id} ${versionNumber}`;
    const attempt = `${subject} ${isQueued} ${isOnline}`;
    const downloadOf = isFull ? contentOf : thumbnailOf;
    const atHand = isQueued ? null : pictureAtHand(downloadOf(workspace, { id, versionNumber, name }));

    useEffect(() => {
        if (atHand) return undefined;
        let isCurrent = true;
        const loading = isQueued
            ? keptFiles.read(id).then(({ uri }) => uri)
            : loadPicture(downloadOf(workspace, { id, versionNumber, name }));
        loading.then(
            (uri) => isCurrent && setLoaded({ subject, uri }),
            () => isCurrent && setLoaded({ failedAttempt: attempt }),
        );
        return () => {
            isCurrent = false;
        };
    }, [workspace, id, versionNumber, name, downloadOf, isQueued, atHand, subject, attempt]);

    const hasFailed = loaded.failedAttempt === attempt;
    const uri = atHand ?? (loaded.subject === subject ? loaded.uri : null);
    return { uri: hasFailed ? null : uri, onError: () => setLoaded({ failedAttempt: attempt }) };
}

/** `open`, `save` and `share` take a file, and `saveDownload` anything from `store/files/downloads`. */
export function useFileActions({ onError = showError, onSaved = showDone } = {}) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const report = (error) => error.code !== 'cancelled' && onError(error);
    const saveDownload = (download) => saveFile(download).then((isDone) => isDone && onSaved(t('files.saved')), report);
    return {
        open: (file) => openFile(contentOf(workspace, file)).catch(report),
        share: (file) => shareFile(contentOf(workspace, file, 'download')).catch(report),
        save: (file) => saveDownload(contentOf(workspace, file, 'download')),
        saveDownload,
    };
}
