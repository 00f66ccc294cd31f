import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FILE_LIMITS, pickedFileName, tooLargeMessage } from '@tcb/domain/files';
import { newId } from '../device/ids';
import { onDroppedFiles, pickFiles } from '../device/pickers';
import { showError } from '../utils/feedback';
import { useRecord } from './useRecords';
import { useWorkspace } from './useWorkspace';

const itemOf = ({ name, mime, sizeBytes, width = null, height = null, ...source }) => ({
    source,
    file: {
        id: newId(),
        name: pickedFileName(name),
        mime: mime || 'application/octet-stream',
        sizeBytes,
        width,
        height,
        hasThumbnail: Boolean(width),
    },
});

export const showProblem = (message) => showError({ status: 400, message });

/**
 * `pick(source)` opens a picker, and `accept(picked)` takes files that came another way. Those that the
 * server would refuse go to `onProblem` as a message, and the rest to `onItems` as `{ file, source }`.
 */
export function useFilePicker({ multiple, onItems, onProblem = showProblem }) {
    const { t } = useTranslation();
    const maxBytes = useRecord('workspace', useWorkspace().workspaceId)?.maxFileBytes ?? FILE_LIMITS.usualBytes;

    function accept(picked) {
        const items = picked.map(itemOf);
        const fitting = items.filter(({ file }) => file.sizeBytes <= maxBytes);
        if (fitting.length > 0) onItems(fitting);
        const problems = items.map(({ file, source }) => {
            if (file.sizeBytes > maxBytes) return `${tooLargeMessage(file.name, maxBytes)}.`;
            return source.isUnconverted && t('files.unconverted', file);
        });
        if (problems.some(Boolean)) onProblem(problems.filter(Boolean).join(' '));
    }

    const pick = (source) =>
        pickFiles(source, { multiple }).then(accept, ({ code }) =>
            onProblem(t(code === 'camera_denied' ? 'files.errors.camera_denied' : 'files.errors.unreadable')),
        );

    return { pick, accept };
}

/** Gives a picker or a tray what is pasted or dropped in a browser. The latest active one gets it. */
export function useDrops(picker, isActive) {
    const accept = useEffectEvent((picked) => picker.accept(picked));
    useEffect(() => (isActive ? onDroppedFiles(accept) : undefined), [isActive]);
}
