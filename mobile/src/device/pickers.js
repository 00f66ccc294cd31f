import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { jpegName, PHOTO_QUALITY, photoSize } from '../utils/files';

const picked = (uri, fields) => ({ uri, sizeBytes: new File(uri).size, ...fields });

/** Drawing it afresh turns it upright and leaves all metadata behind, GPS included. */
async function asPlainJpeg({ uri, fileName }) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const image = await context.resize(photoSize(original)).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    // A photo takes tens of megabytes, which the collector does not see.
    for (const held of new Set([context, original, image])) held.release();
    // The picker's copy still has the GPS data, and on iOS it may lie outside the folders of `forgetPicked`.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    const { width, height } = saved;
    return picked(saved.uri, { name: jpegName(fileName ?? 'photo'), mime: 'image/jpeg', width, height });
}

async function photosOf({ assets }) {
    const photos = [];
    for (const asset of assets ?? []) photos.push(await asPlainJpeg(asset));
    return photos;
}

const SOURCES = {
    async camera() {
        const { granted } = await requestCameraPermissionsAsync();
        if (!granted) throw Object.assign(new Error('The camera is not allowed'), { code: 'camera_denied' });
        return photosOf(await launchCameraAsync({ mediaTypes: ['images'] }));
    },
    gallery: async (multiple) =>
        photosOf(await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: multiple })),
    async document(multiple) {
        const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
        return (assets ?? []).map(({ uri, name, mimeType }) => picked(uri, { name, mime: mimeType }));
    },
};

export const PICK_SOURCES = Object.keys(SOURCES);

/**
 * Resolves with the picked files, `{ uri, name, mime, sizeBytes, width?, height? }`, or with none.
 * Photos become plain JPEGs; documents stay byte for byte.
 */
export const pickFiles = (source, { multiple = true } = {}) => SOURCES[source](multiple);

/** Removes the copies that the libraries leave of whatever was ever picked. */
export async function forgetPicked() {
    for (const name of ['ImagePicker', 'DocumentPicker', 'ImageManipulator']) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
    }
}

/** Hears files that are pasted or dropped on the page. A phone has neither. */
export const onDroppedFiles = () => () => {};
