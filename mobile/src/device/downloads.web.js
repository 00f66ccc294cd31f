// The browser fetches these by itself, with the download cookie.

export const pictureAtHand = ({ url }) => url;

export const loadPicture = async ({ url }) => url;

export async function saveFile({ url }) {
    Object.assign(document.createElement('a'), { href: url, download: '' }).click();
}

export async function openFile(download) {
    if (download.mime === 'application/pdf') window.open(download.url, '_blank', 'noopener');
    else await saveFile(download);
}

export const canShareFiles = Boolean(navigator.canShare);

export async function shareFile(download) {
    const blob = await download.fetch((onProgress) => ({
        responseType: 'blob',
        onDownloadProgress: ({ progress }) => onProgress(progress ?? 0),
    }));
    const files = [new File([blob], download.name, { type: download.mime })];
    // Browsers share only some types, and only soon after the tap.
    await navigator.share({ files }).catch((error) => error.name === 'AbortError' || saveFile(download));
}

/** No script may empty the browser's cache, but an answer of the server's may. */
export const forgetDownloads = () => fetch('/api/cache-wipe');
