import { can } from './access.js';
import { LIMITS, MEGABYTE } from './limits.js';
import { foldText } from './search.js';

export const FILE_LIMITS = { usualBytes: 20 * MEGABYTE, thumbnailPixels: 100_000_000, folderDepth: 10, binDays: 30 };

export const tooLargeMessage = (name, maxBytes) => `${name} is larger than ${Math.round(maxBytes / MEGABYTE)} MB`;

/** `['plan', '.pdf']`. The extension is empty where there is none. */
export function splitFileName(name) {
    const [extension = ''] = name.match(/\.[a-z0-9]{1,10}$/i) ?? [];
    return extension === name ? [name, ''] : [name.slice(0, name.length - extension.length), extension];
}

// Control characters, and the direction marks that make `gpj.exe` read as `exe.jpg`.
// eslint-disable-next-line no-control-regex
const HIDDEN = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

/** A name that is one line and no path. macOS hands over Korean in parts, so it is composed again. */
export const cleanFileName = (name) =>
    name.replace(/\s+/g, ' ').replace(HIDDEN, '').replace(/[/\\]/g, '-').trim().normalize('NFC');

/** The name of a picked file, which nobody typed, so it is shortened instead of refused. */
export function pickedFileName(name) {
    const [stem, extension] = splitFileName(cleanFileName(name ?? '') || 'file');
    return cleanFileName(stem.slice(0, LIMITS.nameLength - extension.length)) + extension;
}

/** A file's name with the extension of one of its versions. An earlier version also gets its number. */
export function versionName(file, { number, extension }) {
    const suffix = number < file.versionNumber ? ` (v${number})` : '';
    return splitFileName(file.name)[0] + suffix + extension;
}

/** Names with the same key count as the same. Keys sort as people expect: `plan 2` before `Plan 10`. */
export const nameKeyOf = (name) =>
    foldText(name)
        .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
        .slice(0, 600)
        .trim();

/** Pictures that every phone and browser can show at full size. */
export const isShowableImage = (mime) => /^image\/(jpeg|png|gif|webp)$/.test(mime);

// A share (`sourceId`) follows its project's file, so it is renamed and given versions only there.

const owns = (viewer, file) => file.ownerId === viewer.id;

export const mayViewFiles = (viewer) => viewer.isGuest || can(viewer, 'view', 'file');

export const mayUpload = (viewer) => viewer.isGuest || can(viewer, 'create', 'file');

export const mayEditFile = (viewer, file) => (viewer.isGuest ? owns(viewer, file) : can(viewer, 'edit', 'file'));

export const mayDeleteFile = (viewer, file) => owns(viewer, file) || can(viewer, 'delete', 'file');

/** To add a version, share it or ask for its approval: its uploader, and whoever may edit files. */
export const mayManageFile = (viewer, file) => mayEditFile(viewer, file) || (owns(viewer, file) && mayUpload(viewer));

export const mayWithdrawFile = (viewer, file) =>
    !viewer.isGuest && (mayManageFile(viewer, file) || mayDeleteFile(viewer, file));

/**
 * Where a version stands, given its approvals in the order they were asked. Each person's latest counts,
 * unless it lapsed because they left.
 */
export function approvalStateOf(approvals) {
    const counted = approvals.filter(({ state }) => state !== 'lapsed');
    const states = [...new Map(counted.map(({ approverId, state }) => [approverId, state])).values()];
    return ['changesRequested', 'pending', 'superseded', 'approved'].find((state) => states.includes(state)) ?? null;
}
