import { useMemo } from 'react';
import { threadsApi } from '../api/threads';
import { byActivity } from '../store/workspace/timelines';
import { useMemberName } from './useMembers';
import { useList } from './useQuery';
import { useRecords } from './useRecords';
import { useWorkspace } from './useWorkspace';

export function useThreads(type = 'all') {
    const threads = useList(threadsApi.all());
    const items = useMemo(
        () => threads.items.filter((thread) => type === 'all' || thread.type === type).sort(byActivity),
        [threads.items, type],
    );
    return { ...threads, items };
}

export const useUnreadMessages = () => useRecords('thread').reduce((sum, thread) => sum + thread.unreadCount, 0);

/** A direct thread goes by the other person's name. */
export function useThreadName(thread) {
    const { memberId } = useWorkspace();
    const otherName = useMemberName(thread?.type === 'direct' && thread.memberIds.find((id) => id !== memberId));
    return thread?.name ?? otherName;
}
