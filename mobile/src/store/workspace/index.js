import { createStore } from 'zustand';
import { send } from '../../api/http';
import { membersApi } from '../../api/members';
import { threadsApi } from '../../api/threads';
import { workspacesApi } from '../../api/workspaces';
import { createConnection } from './connection';
import { createDrafts } from './drafts';
import { createOutbox } from './outbox';
import { createQueries } from './queries';
import { createRecords } from './records';
import { createSavedCache } from './savedCache';
import { createSync } from './sync';
import { createTimelines } from './timelines';

const emptyState = () => ({
    /** By type, a Map from id to `{ record, at }`. A removed record stays as `null`, so it cannot come back. */
    records: {},
    /** By query key: `{ query, at, ids, next, answer, error, isLoading }`. */
    queries: {},
    /** The feed position that the cache is in step with. */
    cursor: null,
    /** Whatever was read before this position may hold something that the member has since lost. */
    resetAt: 0,
    /** Lists read before this position may lack something that the member has since gained. */
    refetchAt: 0,
    /** By type, the position of its latest change. */
    changedAt: {},
    writes: [],
    drafts: {},
    connection: 'connecting',
});

/**
 * All that a device holds of one workspace. Its parts reach each other through `workspace`, and
 * `close()` ends every call, timer and socket, so nothing of it outlives a sign-out or a switch.
 */
export function openWorkspace(identity, { credentials, onDoubt }) {
    const lifetime = new AbortController();
    const workspace = {
        ...identity,
        store: createStore(emptyState),
        signal: lifetime.signal,
        onClose: (cleanUp) => lifetime.signal.addEventListener('abort', cleanUp),

        async send(call, signal = lifetime.signal) {
            try {
                return await send(call, { workspaceId: identity.workspaceId, signal });
            } catch (error) {
                if (error.code === 'not_a_member') onDoubt();
                throw error;
            }
        },

        /** Makes a write now, for a screen that waits for the outcome. Offline work goes through `outbox`. */
        async perform(call) {
            const { data, at } = await workspace.send(call);
            workspace.sync.applyAnswer(call, data, at);
            return data;
        },
    };
    workspace.records = createRecords(workspace);
    workspace.queries = createQueries(workspace);
    workspace.timelines = createTimelines(workspace);
    workspace.sync = createSync(workspace);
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
        const essentials = [workspacesApi.one(identity.workspaceId), membersApi.all()];
        for (const query of identity.isGuest ? essentials : [...essentials, threadsApi.all()])
            workspace.queries.watch(query);
        workspace.connection.start();
    }
    workspace.restored = restore();
    return workspace;
}
