import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { listWithWrites } from '../store/workspace/overlay';
import { entriesOf } from '../store/workspace/records';
import { messagesOf, PAGE_SIZE, runAround } from '../store/workspace/timelines';
import { useWrites } from './useRecords';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

const CONTEXT_BEFORE = 20;
const MOST_HELD_AT_THE_END = 8 * PAGE_SIZE;

/**
 * The unbroken run of an open thread's messages around the seq `anchor`, followed by my unsent ones.
 * A message beyond a gap waits until the gap is filled.
 */
export function useTimeline({ id: threadId, lastSeq }, anchor) {
    const { timelines } = useWorkspace();
    const entries = useWorkspaceState((state) => entriesOf(state, 'message'));
    const isOffline = useWorkspaceState((state) => state.connection === 'offline');
    const writes = useWrites((write) => write.type === 'message');
    const [error, setError] = useState(null);
    const asked = useRef(new Set());

    const run = useMemo(() => runAround(messagesOf(entries, threadId), anchor), [entries, threadId, anchor]);
    const messages = useMemo(
        () => listWithWrites(run, writes, { entries, belongs: (message) => message.threadId === threadId }),
        [run, writes, entries, threadId],
    );
    const [first, last] = [run[0], run[run.length - 1]];
    const hasAnchor = anchor === 0 || (first?.seq <= anchor && anchor <= last.seq);

    const fetchPage = useCallback(
        async (params) => {
            const key = JSON.stringify(params);
            if (asked.current.has(key)) return;
            asked.current.add(key);
            await timelines.fetchPage(threadId, params).then(() => setError(null), setError);
            asked.current.delete(key);
        },
        [timelines, threadId],
    );
    const reload = useCallback(
        () => fetchPage({ after: Math.max(0, anchor - CONTEXT_BEFORE - 1) }),
        [fetchPage, anchor],
    );

    useEffect(() => timelines.watch(threadId), [timelines, threadId]);
    useEffect(() => {
        if (!hasAnchor) reload();
    }, [hasAnchor, reload, isOffline]);

    return {
        messages,
        hasAnchor,
        /** Without a connection, whatever the cache holds stands in for the anchor. */
        isLoaded: hasAnchor || (messages.length > 0 && (isOffline || Boolean(error))),
        hasNewer: last?.seq < lastSeq,
        error,
        reload,
        loadOlder: () => first?.seq > 1 && fetchPage({ before: first.seq }),
        loadNewer: () => last?.seq < lastSeq && fetchPage({ after: last.seq }),
        /** For a reader who stays at the end, so that a busy thread does not fill the memory. Says whether it did. */
        forgetEarliest: () =>
            run.length > MOST_HELD_AT_THE_END && timelines.forgetBefore(threadId, last.seq - 2 * PAGE_SIZE),
    };
}
