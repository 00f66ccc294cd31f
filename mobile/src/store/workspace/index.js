import { threadsApi } from '../../api/threads';
import { createConnection } from './connection';
import { createCore, essentialsOf } from './core';
import { createDrafts } from './drafts';
import { createOutbox } from './outbox';
import { createSavedCache } from './savedCache';

/**
 * All that a device holds of one workspace. Its parts reach each other through `workspace`, and
 * `close()` ends every call, timer and socket, so nothing of it outlives a sign-out or a switch.
 */
export function openWorkspace(identity, { credentials, onDoubt }) {
    const lifetime = new AbortController();
    const workspace = createCore(identity, lifetime.signal, onDoubt);
    workspace.outbox = createOutbox(workspace);
    workspace.drafts = createDrafts(workspace);
    workspace.savedCache = createSavedCache(workspace);
    workspace.connection = createConnection(workspace, credentials, onDoubt);

    workspace.close = () => {
        lifetime.abort();
        return workspace.savedCache.finished();
    };

    async function restore() {
        await Promise.all([workspace.savedCache.restore(), workspace.outbox.restore(), workspace.drafts.restore()]);
        if (lifetime.signal.aborted) return;
        const essentials = essentialsOf(identity);
        for (const query of identity.isGuest ? essentials : [...essentials, threadsApi.all()])
            workspace.queries.watch(query);
        workspace.connection.start();
    }
    workspace.restored = restore();
    return workspace;
}
