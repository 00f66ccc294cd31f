import { workspacesApi } from '../../api/workspaces';

const REFRESH_DELAY_MS = 150;
const GATHERING_MS = 100;

/** Keeps the cache in step with the change feed: live frames while connected, and catch-up for the rest. */
export function createSync(workspace) {
    const { store } = workspace;
    let catchingUp = null;
    let isBehind = true;
    let refreshTimer = null;
    const arrivals = [];
    let gatheringTimer = null;
    workspace.onClose(() => [refreshTimer, gatheringTimer].forEach(clearTimeout));

    async function refreshNow() {
        await workspace.queries.refreshWatched();
        await workspace.timelines.fillGaps();
    }

    function refreshSoon() {
        if (workspace.signal.aborted) return;
        refreshTimer ??= setTimeout(() => {
            refreshTimer = null;
            refreshNow();
        }, REFRESH_DELAY_MS);
    }

    function applyChanges(changes, at, alongWith) {
        const changedAt = { ...store.getState().changedAt };
        for (const { type } of changes) changedAt[type] = Math.max(changedAt[type] ?? 0, at);
        workspace.records.put(
            changes.map((change) => ({ ...change, at })),
            { changedAt, ...alongWith },
        );
        refreshSoon();
    }

    /** The stored copy goes at once. What is on screen stays until it has been read again. */
    async function reset(position) {
        store.setState({ cursor: position, resetAt: position, refetchAt: position, changedAt: {} });
        workspace.savedCache.saveNow();
        await refreshNow();
        workspace.records.drop((entry) => entry.at < position);
        workspace.queries.dropOlderThan(position);
    }

    async function readMissedPage() {
        const { data: page, at } = await workspace.send(workspacesApi.changes(store.getState().cursor));
        const cursor = Number(page.cursor);
        if (page.reset) reset(cursor);
        else applyChanges(page.items, at, { cursor, ...(page.refetch && { refetchAt: at }) });
        return page.more;
    }

    async function readAllMissed() {
        try {
            do {
                isBehind = false;
                if (await readMissedPage()) isBehind = true;
            } while (isBehind);
        } catch (error) {
            isBehind = true;
            throw error;
        } finally {
            catchingUp = null;
        }
    }

    function catchUp() {
        isBehind = true;
        return (catchingUp ??= readAllMissed());
    }

    /** A message shows at once, and those that follow it closely show together. */
    function putArrivals() {
        clearTimeout(gatheringTimer);
        gatheringTimer = null;
        if (arrivals.length === 0) return;
        workspace.records.put(arrivals.splice(0));
        gatheringTimer = setTimeout(putArrivals, GATHERING_MS);
        refreshSoon();
    }

    const frameHandlers = {
        changes: ({ items, at }) => applyChanges(items, at),
        'message.new'({ message, at }) {
            arrivals.push({ type: 'message', id: message.id, record: message, at });
            if (!gatheringTimer) putArrivals();
        },
        pong({ cursor }) {
            // Frames come in order, so everything up to this cursor has been applied.
            const isInStep = !isBehind && !catchingUp;
            if (isInStep && Number(cursor) > store.getState().cursor) store.setState({ cursor: Number(cursor) });
            refreshSoon();
        },
    };

    return {
        catchUp,
        hasCursor: () => store.getState().cursor !== null || (catchingUp ?? catchUp()),
        applyFrame(frame) {
            if (['changes', 'pong'].includes(frame.type)) putArrivals();
            frameHandlers[frame.type]?.(frame);
        },

        /** A write's answer is its record, or nothing if that is gone or out of sight. */
        applyAnswer({ type, id }, record, at, alongWith) {
            const recordId = record?.id ?? id;
            applyChanges(type && recordId ? [{ type, id: recordId, record }] : [], at, alongWith);
        },
    };
}
