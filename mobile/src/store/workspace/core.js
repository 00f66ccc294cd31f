import { createStore } from 'zustand';
import { send } from '../../api/http';
import { membersApi } from '../../api/members';
import { workspacesApi } from '../../api/workspaces';
import { createQueries } from './queries';
import { createRecords } from './records';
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

/** What every screen needs, so it is watched for as long as a workspace is open. */
export const essentialsOf = ({ workspaceId }) => [workspacesApi.one(workspaceId), membersApi.all()];

/** The parts of a workspace that live in memory: its calls, its cache, and keeping that in step. */
export function createCore(identity, signal, onDoubt) {
    const { workspaceId, viewAs } = identity;
    const workspace = {
        ...identity,
        store: createStore(emptyState),
        signal,
        onClose: (cleanUp) => signal.addEventListener('abort', cleanUp),

        async send(call, callSignal = signal) {
            try {
                return await send(call, { workspaceId, viewAs, signal: callSignal });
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
    return workspace;
}
