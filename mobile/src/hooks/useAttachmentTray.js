import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { LIMITS } from '@tcb/domain/limits';
import { filesApi } from '../api/files';
import { queueUploads, sendUpload } from '../store/files/uploads';
import { useDrops, useFilePicker } from './useFilePicker';
import { useIsInFront } from './useIsInFront';
import { useWorkspace } from './useWorkspace';

const trayStore = (initial) =>
    createStore(() => ({ entries: initial.map((file) => ({ file })), isChanged: false, problem: null }));

const keptTrays = new WeakMap();

function keptTray(workspace, key) {
    if (!keptTrays.has(workspace)) keptTrays.set(workspace, new Map());
    const trays = keptTrays.get(workspace);
    if (!trays.has(key)) trays.set(key, trayStore([]));
    return trays.get(key);
}

/**
 * The attachments of something that is being written, starting from the summaries in `initial`.
 * `items` are summaries too. Nothing leaves the device before `queue()` or `upload()`.
 * A tray that is `keptAs` a key outlives its screen, for as long as the workspace is open.
 */
export function useAttachmentTray({ initial = [], max = LIMITS.attachments, keptAs } = {}) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const [ownStore] = useState(() => trayStore(initial));
    const store = keptAs ? keptTray(workspace, keptAs) : ownStore;
    const { entries, isChanged, problem } = useStore(store);
    const current = () => store.getState().entries;
    const unsent = () => current().filter(({ source, isHandedOver }) => source && !isHandedOver);

    function add(items) {
        const all = [...current(), ...items];
        const tooMany = all.length > max ? t('files.tooMany', { count: max }) : null;
        store.setState({ entries: all.slice(0, max), isChanged: true, problem: tooMany });
    }

    // A form that is submitted again after a refusal must not send its files twice.
    function markHandedOver(handed) {
        const marked = current().map((entry) => (handed.includes(entry) ? { ...entry, isHandedOver: true } : entry));
        store.setState({ entries: marked });
    }

    return {
        ...useFilePicker({ multiple: max > 1, onItems: add, onProblem: (text) => store.setState({ problem: text }) }),
        entries,
        items: entries.map(({ file }) => file),
        isChanged,
        problem,

        remove(id) {
            store.setState({ entries: current().filter(({ file }) => file.id !== id), isChanged: true, problem: null });
        },

        clear: () => store.setState({ entries: [], isChanged: false, problem: null }),

        /** Puts the uploads in the outbox, and resolves with all the summaries. */
        async queue() {
            const [all, fresh] = [current(), unsent()];
            await queueUploads(workspace, fresh);
            markHandedOver(fresh);
            return all.map(({ file }) => file);
        },

        /** Uploads them now, and resolves with all the summaries. */
        async upload() {
            for (let [entry] = unsent(); entry; [entry] = unsent()) {
                await sendUpload(workspace, filesApi.upload(entry.file), entry.source);
                markHandedOver([entry]);
            }
            return current().map(({ file }) => file);
        },
    };
}

/** Adds what is pasted or dropped in a browser to the tray, while its screen is in front. */
export const useDroppedFiles = (tray, isActive = true) => useDrops(tray, useIsInFront() && isActive);
