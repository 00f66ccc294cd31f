import { useMemo } from 'react';
import { MUTE } from '@tcb/domain/chat';
import { threadsApi } from '../api/threads';
import { entriesOf } from '../store/workspace/records';
import { byActivity } from '../store/workspace/timelines';
import { useList } from './useQuery';
import { useRecord, useRecords, useWrites } from './useRecords';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

/** Pinned ones first and archived ones last. A message of mine that is still on its way is the latest activity. */
export function useThreads(type = 'all') {
    const threads = useList(threadsApi.all());
    const unsent = useWrites((write) => write.kind === 'message');
    const items = useMemo(() => {
        const sendingIn = new Set(unsent.map(({ body }) => body.threadId));
        const inOrder = (a, b) =>
            b.isPinned - a.isPinned ||
            a.archived - b.archived ||
            sendingIn.has(b.id) - sendingIn.has(a.id) ||
            byActivity(a, b);
        return threads.items.filter((thread) => type === 'all' || thread.type === type).sort(inOrder);
    }, [threads.items, type, unsent]);
    return { ...threads, items };
}

/** Shaped like `useOne`. Every thread is always held, so one that is missing is gone. */
export function useThread(id) {
    const { items, ...status } = useList(threadsApi.all());
    return { ...status, record: useRecord('thread', id) };
}

const countToShow = ({ mute, unreadCount, mentionCount }) =>
    ({ [MUTE.off]: unreadCount, [MUTE.exceptMentions]: mentionCount, [MUTE.all]: 0 })[mute];

export const useUnreadMessages = () => useRecords('thread').reduce((sum, thread) => sum + countToShow(thread), 0);

/** A direct thread goes by the other person's name. `members` are the cache's entries. */
export const threadName = ({ name, memberIds }, members, myId) =>
    name ?? members.get(memberIds.find((id) => id !== myId))?.record?.displayName ?? '';

export function useThreadName(thread) {
    const { memberId } = useWorkspace();
    return useWorkspaceState((state) => threadName(thread, entriesOf(state, 'member'), memberId));
}
