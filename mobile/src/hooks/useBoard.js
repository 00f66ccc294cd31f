import { useMemo, useState } from 'react';
import { isStuck } from '@tcb/domain/status';
import { projectsApi } from '../api/projects';
import { spacesApi } from '../api/spaces';
import { boardApi } from '../api/status';
import { useMinute } from './useMinute';
import { useAnswer, useList, useOne } from './useQuery';
import { useRecord, useRecords } from './useRecords';
import { useStatusSets } from './useStatus';
import { useWorkspace } from './useWorkspace';

/** The sets that a board can show, with their counts. It opens on the fullest and stays there until one is chosen. */
export function useBoardSets(scope) {
    const sets = useStatusSets();
    const totals = useAnswer(boardApi.sets(scope));
    const [chosenId, choose] = useState(null);
    // The order is settled once, so that the sets do not swap places under a finger.
    const [order, setOrder] = useState([]);
    const countOf = (set) => totals.answer?.topicsBySet[set.id] ?? 0;
    const isLoaded = sets.isLoaded && totals.isLoaded;
    const set = sets.items.find(({ id }) => id === chosenId);
    if (isLoaded && !set && sets.items.length > 0) {
        const fullestFirst = [...sets.items].sort((a, b) => countOf(b) - countOf(a)).map(({ id }) => id);
        setOrder(fullestFirst);
        choose(fullestFirst[0]);
    }
    const placeOf = ({ id }) => (order.includes(id) ? order.indexOf(id) : order.length);
    return {
        sets: [...sets.items].sort((a, b) => placeOf(a) - placeOf(b)),
        set,
        countOf,
        choose,
        query: { error: sets.error ?? totals.error, reload: () => Promise.all([sets.reload(), totals.reload()]) },
    };
}

/** A project or a space. Many cards share a few of them, so only one that the cache lacks is asked for. */
export function useContainerOf({ containerType, containerId }) {
    const query = containerId && (containerType === 'project' ? projectsApi : spacesApi).one(containerId);
    const held = useRecord(query?.type, containerId);
    useOne(!held && query);
    return held;
}

const newestFirst = (a, b) => (a.statusAt < b.statusAt ? 1 : -1);

/** The topics at one button. A card that has just moved is in its new column before the list is read again. */
export function useBoardColumn(button, scope, isStuckOnly) {
    const { connection } = useWorkspace();
    const [openedAt] = useState(connection.now);
    const now = useMinute();
    const list = useList(boardApi.column(button.id, { ...scope, ...(isStuckOnly && { stuck: true }) }));
    const cached = useRecords('topic');
    const [projects, spaces] = [useRecords('project'), useRecords('space')];
    const { containerId } = scope;

    const items = useMemo(() => {
        const listed = list.items.filter((topic) => topic.statusId === button.id);
        if (isStuckOnly) return listed.filter((topic) => isStuck(topic, button, now));
        const isOnBoard = (id) =>
            containerId
                ? id === containerId
                : ![...projects, ...spaces].some((each) => each.id === id && each.archived);
        const hasArrived = (topic) =>
            topic.statusId === button.id &&
            (topic.unsent || topic.statusAt >= openedAt) &&
            isOnBoard(topic.containerId) &&
            !listed.some(({ id }) => id === topic.id);
        return [...cached.filter(hasArrived), ...listed].sort(newestFirst);
    }, [list.items, cached, button, isStuckOnly, now, openedAt, containerId, projects, spaces]);
    return { ...list, items };
}
