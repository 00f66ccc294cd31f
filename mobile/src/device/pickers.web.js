import { isShowableImage } from '@tcb/domain/files';
import { jpegName, PHOTO_QUALITY, photoSize } from '../utils/files';
import { holdsLocation } from '../utils/photoLocation';

const hasCamera = matchMedia('(pointer: coarse)').matches;

export const PICK_SOURCES = [...(hasCamera ? ['camera'] : []), 'gallery', 'document'];

const pickedUris = [];

function picked(blob, fields) {
    const uri = URL.createObjectURL(blob);
    pickedUris.push(uri);
    return { blob, uri, name: blob.name, mime: blob.type, sizeBytes: blob.size, ...fields };
}

export const forgetPicked = async () => pickedUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));

const decode = (file) => createImageBitmap(file).catch(() => null);

async function asDocument(file) {
    const bitmap = isShowableImage(file.type) && (await decode(file));
    if (!bitmap) return picked(file);
    const { width, height } = bitmap;
    bitmap.close();
    return picked(file, { width, height });
}

async function asPlainJpeg(file) {
    const bitmap = await decode(file);
    // Only Safari reads HEIC.
    if (!bitmap) return picked(file, { isUnconverted: true });
    const size = photoSize(bitmap);
    const canvas = Object.assign(document.createElement('canvas'), size);
    const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
    pen.fillRect(0, 0, size.width, size.height);
    pen.drawImage(bitmap, 0, 0, size.width, size.height);
    bitmap.close();
    const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY));
    return picked(jpeg, { name: jpegName(file.name), ...size });
}

/** Nobody said whether a pasted or dropped picture is a photo or a drawing. One that says where it was taken is a photo. */
async function asDropped(file) {
    const mayBePhoto = file.type.startsWith('image/') || /\.hei[cf]$/i.test(file.name);
    const isPhoto = mayBePhoto && holdsLocation(new Uint8Array(await file.arrayBuffer()));
    return isPhoto ? asPlainJpeg(file) : asDocument(file);
}

async function oneByOne(files, prepare) {
    const results = [];
    for (const file of files) results.push(await prepare(file));
    return results;
}

const INPUTS = {
    camera: { accept: 'image/*', capture: 'environment', multiple: false },
    gallery: { accept: 'image/*' },
};

export async function pickFiles(source, { multiple = true } = {}) {
    const input = Object.assign(
        document.createElement('input'),
        { type: 'file', hidden: true, multiple },
        INPUTS[source],
    );
    // Safari tells nothing to an input that is not on the page.
    document.body.append(input);
    await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
    input.remove();
    return oneByOne([...input.files], source === 'document' ? asDocument : asPlainJpeg);
}

let listeners = [];

async function handOver(event, files) {
    const listener = listeners.at(-1);
    if (!listener || files.length === 0) return;
    event.preventDefault();
    listener(await oneByOne(files, asDropped));
}

const holdsFiles = (event) => event.dataTransfer.types.includes('Files');

// Cells copied from a spreadsheet come with a picture of themselves, and are meant as text.
const isText = ({ types }) => types.includes('text/plain') && types.includes('text/html');

document.addEventListener(
    'paste',
    (event) => handOver(event, isText(event.clipboardData) ? [] : [...event.clipboardData.files]),
    true,
);

// Left alone, a browser would leave the app to show the file.
document.addEventListener('dragover', (event) => {
    if (!holdsFiles(event)) return;
    event.preventDefault();
    event.dataTransfer.dropEffect = listeners.length > 0 ? 'copy' : 'none';
});

document.addEventListener('drop', (event) => {
    const items = [...event.dataTransfer.items].filter(
        (item) => item.kind === 'file' && !item.webkitGetAsEntry()?.isDirectory,
    );
    if (holdsFiles(event)) event.preventDefault();
    handOver(
        event,
        items.map((item) => item.getAsFile()),
    );
});

/** The latest listener gets them. */
export function onDroppedFiles(listener) {
    listeners.push(listener);
    return () => {
        listeners = listeners.filter((each) => each !== listener);
    };
}
