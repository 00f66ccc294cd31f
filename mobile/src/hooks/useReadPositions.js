import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { threadsApi } from '../api/threads';
import { useAnswer } from './useQuery';
import { useWorkspace } from './useWorkspace';

/** A store from member id to how far they have read, so that a change renders only what shows it. */
export function useReadPositions(threadId) {
    const { connection, queries } = useWorkspace();
    const { answer } = useAnswer(threadsApi.readPositions(threadId));
    const [positions] = useState(() => createStore(() => ({})));

    useEffect(() => {
        const advance = ({ memberId, seq }) =>
            seq > (positions.getState()[memberId] ?? 0) && positions.setState({ [memberId]: seq });
        answer?.items.forEach(advance);
        return connection.listen((frame) => {
            if (frame.type === 'read' && frame.threadId === threadId) advance(frame);
            if (frame.type === 'ready') queries.reload(threadsApi.readPositions(threadId));
        });
    }, [answer, connection, queries, positions, threadId]);

    return positions;
}

export const readersOf = (positions, { seq, senderId }, memberIds) =>
    memberIds.filter((id) => id !== senderId && positions[id] >= seq);
