import { messagesApi } from '../../api/messages';
import { entriesOf, itemsOf, recordOf, recordsIn } from './records';

export const PAGE_SIZE = 50;
/** A longer gap is not fetched at once. It fills as the reader scrolls into it. */
const LONGEST_GAP = 200;
const THREADS_FETCHED_AHEAD = 10;

const bySeq = (a, b) => a.seq - b.seq;

export const messagesOf = (entries, threadId) =>
    recordsIn(entries)
        .filter((message) => message.threadId === threadId)
        .sort(bySeq);

export const lastActivityOf = (thread) => thread.lastMessage?.sentAt ?? thread.createdAt;

export const byActivity = (a, b) => (lastActivityOf(a) < lastActivityOf(b) ? 1 : -1);

/** The unbroken run of messages that holds `seq`, or failing that the newest run. A gap is never shown closed. */
export function runAround(messages, seq) {
    const found = messages.findIndex((message) => message.seq === seq);
    let first = found < 0 ? messages.length - 1 : found;
    let last = first;
    while (first > 0 && messages[first - 1].seq === messages[first].seq - 1) first--;
    while (last < messages.length - 1 && messages[last + 1].seq === messages[last].seq + 1) last++;
    return messages.slice(first, last + 1);
}

/** Fetches the messages that the cache lacks, and forgets those that nobody is looking at. */
export function createTimelines(workspace) {
    const { store } = workspace;
    const watched = new Map();
    const filling = new Map();
    let requestsInFlight = 0;

    async function fetchPage(threadId, params) {
        requestsInFlight++;
        try {
            await workspace.sync.hasCursor();
            const { data, at } = await workspace.send(messagesApi.page(threadId, params));
            workspace.records.put(itemsOf('message', data.items, at));
            return data;
        } finally {
            requestsInFlight--;
        }
    }

    /** The next request that a thread needs, or null if it is whole. */
    function missingFrom(threadId) {
        const state = store.getState();
        const lastSeq = recordOf(state, 'thread', threadId)?.lastSeq;
        if (!lastSeq) return null;
        const entries = entriesOf(state, 'message');
        const all = messagesOf(entries, threadId);
        const isCurrent = (message) => entries.get(message.id).at >= state.resetAt;

        const outdated = watched.has(threadId) && all.find((message) => !isCurrent(message) && message.seq <= lastSeq);
        if (outdated) return { after: outdated.seq - 1, limit: LONGEST_GAP };

        const recent = all.filter((message) => isCurrent(message) && message.seq >= lastSeq - LONGEST_GAP);
        const beforeGap = recent.find(({ seq }, index) => seq < lastSeq && recent[index + 1]?.seq !== seq + 1);
        if (beforeGap) return { since: beforeGap.sentAt, limit: LONGEST_GAP };
        return recent.length < Math.min(PAGE_SIZE, lastSeq) ? {} : null;
    }

    async function fetchMissing(threadId) {
        let asked;
        for (let params = missingFrom(threadId); params; params = missingFrom(threadId)) {
            const { resetAt } = store.getState();
            const asking = JSON.stringify([params, resetAt]);
            if (asking === asked) return;
            asked = asking;
            let page = await fetchPage(threadId, params);
            // `since` is inclusive, so a full page may hold only messages that we have.
            while (params.since && page.next && page.items.at(-1).sentAt === params.since) {
                page = await fetchPage(threadId, { cursor: page.next, limit: LONGEST_GAP });
            }
        }
    }

    function fill(threadId) {
        if (!filling.has(threadId))
            filling.set(
                threadId,
                fetchMissing(threadId).finally(() => filling.delete(threadId)),
            );
        return filling.get(threadId);
    }

    function forgetOld() {
        // A late answer could bring back a forgotten message as it was before an edit.
        if (requestsInFlight > 0) return;
        const state = store.getState();
        const listed = new Set(
            Object.values(state.queries).flatMap(({ query, ids }) => (query.type === 'message' && ids) || []),
        );
        const isOld = ({ record }) =>
            record &&
            !listed.has(record.id) &&
            !watched.has(record.threadId) &&
            record.seq <= recordOf(state, 'thread', record.threadId)?.lastSeq - PAGE_SIZE;
        workspace.records.drop(isOld, 'message');
    }

    return {
        fetchPage,

        forgetBefore(threadId, seq) {
            if (requestsInFlight > 0) return false;
            workspace.records.drop(({ record }) => record?.threadId === threadId && record.seq < seq, 'message');
            return true;
        },

        watch(threadId) {
            watched.set(threadId, (watched.get(threadId) ?? 0) + 1);
            // A failure here is made good by the next catch-up.
            fill(threadId).catch(() => {});
            return () => {
                watched.set(threadId, watched.get(threadId) - 1);
                if (watched.get(threadId) === 0) watched.delete(threadId);
            };
        },

        /** Completes the open threads and the liveliest ones, so that those can be read offline. */
        async fillGaps() {
            const lively = recordsIn(entriesOf(store.getState(), 'thread'))
                .sort(byActivity)
                .slice(0, THREADS_FETCHED_AHEAD);
            const threadIds = new Set([...watched.keys(), ...lively.map((thread) => thread.id)]);
            await Promise.allSettled([...threadIds].map(fill));
            forgetOld();
        },
    };
}
