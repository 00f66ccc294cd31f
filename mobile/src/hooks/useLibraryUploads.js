import { useState } from 'react';
import { mayManageFile, nameKeyOf } from '@tcb/domain/files';
import { filesApi } from '../api/files';
import { queueUploads } from '../store/files/uploads';
import { entriesOf, recordsIn } from '../store/workspace/records';
import { showError } from '../utils/feedback';
import { useFilePicker } from './useFilePicker';
import { useWorkspace } from './useWorkspace';

/** The file of this name in a folder. Without a connection, what the device knows has to do. */
async function findNamesake(workspace, container, folderId, name) {
    const state = workspace.store.getState();
    const isNamesake = (file) =>
        file.containerId === container.containerId &&
        file.folderId === folderId &&
        !file.deletedAt &&
        nameKeyOf(file.name) === nameKeyOf(name);
    const known = recordsIn(entriesOf(state, 'file')).find(isNamesake);
    if (known || state.connection !== 'online') return known;
    const answer = await workspace.send(filesApi.named(container, folderId, name)).catch(() => null);
    return answer?.data.items[0];
}

/** A share gets its versions through the project's file. */
async function findVersionTarget(workspace, namesake) {
    if (!namesake?.sourceId) return namesake;
    const answer =
        namesake.sourceProjectId && (await workspace.send(filesApi.one(namesake.sourceId)).catch(() => null));
    return answer?.data;
}

/**
 * A picker whose files are queued for a folder. One whose name is taken waits as the `clash`, an
 * `{ item, file, keepBoth }`, until `settleClash()` says that the person has chosen.
 */
export function useLibraryUploads({ container, may }, folderId) {
    const workspace = useWorkspace();
    const [clashes, setClashes] = useState([]);
    const queue = (items) => queueUploads(workspace, items, { ...container, folderId });

    async function sortOut(item) {
        const namesake = await findNamesake(workspace, container, folderId, item.file.name);
        const file = await findVersionTarget(workspace, namesake);
        if (!file || !may(mayManageFile, file)) return queue([item]);
        setClashes((waiting) => [...waiting, { item, file, keepBoth: () => queue([item]) }]);
    }

    return {
        ...useFilePicker({ onItems: (items) => Promise.all(items.map(sortOut)).catch(showError) }),
        clash: clashes[0],
        settleClash: () => setClashes((waiting) => waiting.slice(1)),
    };
}
