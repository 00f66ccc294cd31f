import { useCallback, useEffect, useState } from 'react';
import { threadsApi } from '../../../api/threads';
import { useIsInFront } from '../../../hooks/useIsInFront';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** Moves the read position to the newest message that has been on screen. Returns the list's viewability callback. */
export function useMarkRead({ id, readSeq }) {
    const { outbox } = useWorkspace();
    const [visibleSeq, setVisibleSeq] = useState(0);
    const seqToMark = useIsInFront() && visibleSeq > readSeq && visibleSeq;

    useEffect(() => {
        // On a full device the messages simply stay unread.
        if (seqToMark) outbox.add(threadsApi.markRead(id, seqToMark)).catch(() => {});
    }, [outbox, id, seqToMark]);

    // An unsent message is viewable before it has a `seq`; the server counts my own as read.
    return useCallback(
        ({ viewableItems }) =>
            setVisibleSeq((seq) => Math.max(seq, ...viewableItems.map(({ item }) => item?.message.seq ?? 0))),
        [],
    );
}
