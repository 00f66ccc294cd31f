import { t } from 'i18next';
import { splitFileName } from '@tcb/domain/files';
import { briefTime } from './dates';
import { dotted } from './dotted';

const UNITS = ['B', 'KB', 'MB', 'GB'];
const PHOTO_PIXELS = 6_000_000;

export const PHOTO_QUALITY = 0.82;

export function sizeLabel(bytes) {
    const power = Math.min(UNITS.length - 1, Math.floor(Math.log2(Math.max(bytes, 1)) / 10));
    const amount = bytes / 1024 ** power;
    return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[power]}`;
}

/** "PDF · 2.4 MB" */
export const kindAndSize = ({ name, sizeBytes }) =>
    `${splitFileName(name)[1].slice(1).toUpperCase() || t('files.one')} · ${sizeLabel(sizeBytes)}`;

/** "v3 · 2.4 MB · Tue" */
export const fileFacts = ({ versionNumber: number, sizeBytes, updatedAt }) =>
    dotted(number > 1 && t('files.short', { number }), sizeLabel(sizeBytes), briefTime(updatedAt));

const ICONS = [
    [/^image\//, 'image'],
    [/^video\//, 'film'],
    [/^audio\//, 'music'],
    [/zip|compressed|x-tar/, 'archive'],
    [/sheet|excel|csv/, 'grid'],
    [/pdf|^text\/|word|document/, 'file-text'],
];

export const iconOfFile = ({ mime }) => ICONS.find(([pattern]) => pattern.test(mime))?.[1] ?? 'file';

export const jpegName = (name) => `${splitFileName(name)[0]}.jpg`;

/** The size at which a photo is sent: enough to read a label, and light enough for a bad signal. */
export function photoSize({ width, height }) {
    const scale = Math.min(1, Math.sqrt(PHOTO_PIXELS / (width * height)));
    return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
