import { useMemo } from 'react';
import { findButton } from '@tcb/domain/status';
import { statusApi, statusSetsApi } from '../api/status';
import { isStatusWrite } from '../store/presses';
import { useEveryPage } from './useEveryPage';
import { useList, useOne } from './useQuery';
import { useRecord, useRecords, useWrites } from './useRecords';
import { useViewer } from './useViewer';

const byAge = (a, b) => (a.createdAt < b.createdAt ? -1 : 1);

/** The workspace's sets, oldest first, without those made for one topic. */
export function useStatusSets() {
    const sets = useList(statusSetsApi.all());
    const items = useMemo(() => sets.items.filter((set) => !set.topicId).sort(byAge), [sets.items]);
    return { ...sets, items };
}

/** The workspace's sets are always held, so only one topic's own buttons are ever fetched here. */
export function useStatusSet(id) {
    const set = useRecord('statusSet', id);
    useOne(id && (!set || set.topicId) ? statusSetsApi.one(id) : null);
    return set;
}

export function useStatusOf(item) {
    const set = useStatusSet(item?.statusSetId);
    return { set, button: findButton(set, item?.statusId) };
}

/** What the rules in `domain/status` take, with the current `button`. `context` is null until all of it is at hand. */
export function usePressContext(type, item) {
    const viewer = useViewer();
    const { set, button } = useStatusOf(item);
    return { set, button, context: viewer && set && button ? { viewer, type, item, set } : null };
}

/** A function from an item to its button, for many items at once. One that was made for a single topic `isOwn`. */
export function useButtonLookup() {
    const sets = useRecords('statusSet');
    return useMemo(() => {
        const entriesOf = (set) =>
            set.buttons.map((button) => [button.id, set.topicId ? { ...button, isOwn: true } : button]);
        const buttons = new Map(sets.flatMap(entriesOf));
        return (item) => buttons.get(item.statusId);
    }, [sets]);
}

/** An item's whole history, oldest first, and then my presses that are still on their way. */
export function useStatusHistory(type, id) {
    const history = useEveryPage(useList(id && statusApi.history(type, id)));
    const writes = useWrites((write) => isStatusWrite(write) && write.id === id && !write.failure);
    // An entry arrives live a moment before the list is read again, so the cache is the fuller source.
    const cached = useRecords('statusChange');
    const items = useMemo(() => {
        const stored = cached.filter((entry) => entry.itemId === id).sort((a, b) => a.seq - b.seq);
        const queued = writes
            .filter(({ entry }) => !stored.some((each) => each.id === entry.id))
            .map(({ entry, kind, authorId, madeAt }) => ({
                ...entry,
                kind,
                byId: authorId,
                at: madeAt,
                isPending: true,
            }));
        return [...stored, ...queued];
    }, [cached, writes, id]);
    return { ...history, items };
}
