import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { splitFileName } from '@tcb/domain/files';
import { newId } from './ids';
import { downloadTransfer } from './transfers';

// A `download` is `{ url, key, name, mime, fetch(transferFor) }`. Equal keys mean equal bytes,
// except that one which `isFresh` replaces whatever its key held.

const GRANT_READ_PERMISSION = 1;
// A name may take 255 bytes, and a letter three.
const LONGEST_STEM = 80;

const cache = (...parts) => new Directory(Paths.cache, 'downloads', ...parts);

function placeOf({ key, name }) {
    const [stem, extension] = splitFileName(name);
    const short = [...stem].slice(0, LONGEST_STEM).join('');
    // The library reads a path as an address, and shared storage refuses the rest of these.
    return new File(cache(key), short.replace(/[%#?"*:<>|[\]]/g, '_') + extension);
}

async function fetchToCache(download) {
    cache(download.key).create({ intermediates: true, idempotent: true });
    // Under another name until it is whole.
    const partial = new File(cache(download.key), newId());
    try {
        await download.fetch((onProgress) => downloadTransfer(partial, onProgress));
        await partial.move(placeOf(download), { overwrite: true });
    } catch (error) {
        if (partial.exists) partial.delete();
        throw error;
    }
}

async function localFile(download) {
    if (download.isFresh && cache(download.key).exists) cache(download.key).delete();
    if (placeOf(download).exists) download.onCacheHit?.();
    else await fetchToCache(download);
    return placeOf(download);
}

/** What an image can show at once, or null until `loadPicture` has fetched it. */
export const pictureAtHand = (download) => (placeOf(download).exists ? placeOf(download).uri : null);

export const loadPicture = async (download) => (await localFile(download)).uri;

export const canShareFiles = true;

export const shareFile = async (download) => shareAsync((await localFile(download)).uri, { mimeType: download.mime });

/** On iOS the share sheet is the way to the system's preview, and to other apps. */
export async function openFile(download) {
    if (Platform.OS !== 'android') return shareFile(download);
    const view = { data: (await localFile(download)).contentUri, type: download.mime, flags: GRANT_READ_PERMISSION };
    // It resolves only when the person comes back, and rejects if no app shows this type.
    startActivityAsync('android.intent.action.VIEW', view).catch(() => shareFile(download).catch(() => {}));
}

async function saveToFolder(download) {
    const file = await localFile(download);
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    if (!folder) return false;
    await file.copy(folder).catch(async () => {
        // Most likely the name is taken, and nothing of the person's may be overwritten.
        const [stem, extension] = splitFileName(download.name);
        const renamed = placeOf({ ...download, name: `${stem.slice(0, LONGEST_STEM / 2)} ${Date.now()}${extension}` });
        await file.copy(renamed);
        await renamed.move(folder);
    });
    return true;
}

/** Resolves with true if it has saved the file itself. On iOS the share sheet offers Files and Photos. */
export async function saveFile(download) {
    try {
        return await (Platform.OS === 'android' ? saveToFolder : shareFile)(download);
    } finally {
        // A ZIP can take gigabytes, and is never used twice.
        if (download.isFresh && cache(download.key).exists) cache(download.key).delete();
    }
}

export async function forgetDownloads() {
    if (cache().exists) cache().delete();
    await Image.clearMemoryCache();
}
