import { useMemo } from 'react';
import { MUTE } from '@tcb/domain/chat';
import { threadsApi } from '../api/threads';
import { entriesOf } from '../store/workspace/records';
import { byActivity } from '../store/workspace/timelines';
import { useMemberName } from './useMembers';
import { useList } from './useQuery';
import { useRecord, useRecords } from './useRecords';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

const pinnedFirst = (a, b) => b.isPinned - a.isPinned || a.archived - b.archived || byActivity(a, b);

export function useThreads(type = 'all') {
    const threads = useList(threadsApi.all());
    const items = useMemo(
        () => threads.items.filter((thread) => type === 'all' || thread.type === type).sort(pinnedFirst),
        [threads.items, type],
    );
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

const otherPersonIn = (thread, myId) => thread?.type === 'direct' && thread.memberIds.find((id) => id !== myId);

/** A direct thread goes by the other person's name. */
export function useThreadName(thread) {
    const { memberId } = useWorkspace();
    const otherName = useMemberName(otherPersonIn(thread, memberId));
    return thread?.name ?? otherName;
}

/** The same as a function, for a list that filters by name. */
export function useThreadNamer() {
    const { memberId } = useWorkspace();
    const members = useWorkspaceState((state) => entriesOf(state, 'member'));
    return (thread) => thread.name ?? members.get(otherPersonIn(thread, memberId))?.record?.displayName ?? '';
}
