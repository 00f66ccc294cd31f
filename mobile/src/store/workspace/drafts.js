import { storage } from '../../device/storage';
import { prefixOf } from '../storageKeys';

/** What someone has typed and not yet sent, by the id of the place where they typed it. */
export function createDrafts(workspace) {
    const { store } = workspace;
    const prefix = prefixOf('draft', workspace);

    return {
        async restore() {
            store.setState({ drafts: Object.fromEntries(await storage.readUnder(prefix)) });
        },

        /** An empty draft removes it. */
        set(placeId, draft) {
            if (workspace.signal.aborted) return;
            store.setState({ drafts: { ...store.getState().drafts, [placeId]: draft || undefined } });
            // On a full device the draft still lives in memory, and sending it reports the fault.
            (draft ? storage.keep(prefix + placeId, draft) : storage.remove([prefix + placeId])).catch(() => {});
        },
    };
}
