import { useCallback, useEffect, useMemo, useState } from 'react';
import { listWithWrites } from '../store/workspace/overlay';
import { entriesOf } from '../store/workspace/records';
import { messagesOf, runAround } from '../store/workspace/timelines';
import { useWrites } from './useRecords';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

/** The messages of an open thread: an unbroken run, followed by my unsent ones. */
export function useTimeline({ id: threadId, lastSeq }) {
    const { timelines } = useWorkspace();
    const entries = useWorkspaceState((state) => entriesOf(state, 'message'));
    const writes = useWrites((write) => write.type === 'message');
    const [error, setError] = useState(null);
    // The run stays the one that was first shown, so a message beyond a gap waits until the gap is filled.
    const [anchor] = useState(lastSeq);

    const run = useMemo(() => runAround(messagesOf(entries, threadId), anchor), [entries, threadId, anchor]);
    const messages = useMemo(
        () => listWithWrites(run, writes, { entries, belongs: (message) => message.threadId === threadId }),
        [run, writes, entries, threadId],
    );

    const reload = useCallback(
        () => timelines.fill(threadId).then(() => setError(null), setError),
        [timelines, threadId],
    );
    useEffect(() => {
        const stop = timelines.watch(threadId);
        reload();
        return stop;
    }, [timelines, threadId, reload]);

    const fetchPage = (params) => timelines.fetchPage(threadId, params).catch(setError);
    const [first, last] = [run[0], run[run.length - 1]];
    return {
        messages,
        newestSeq: last?.seq ?? 0,
        isLoaded: messages.length > 0 || lastSeq === 0,
        error,
        reload,
        loadOlder: () => first?.seq > 1 && fetchPage({ before: first.seq }),
        loadNewer: () => last?.seq < lastSeq && fetchPage({ after: last.seq }),
    };
}
