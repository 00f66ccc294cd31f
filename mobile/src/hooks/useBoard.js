import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { OWN_BUTTONS } from '@tcb/domain/schemas/status';
import { isStuck, STATUS_COLORS } from '@tcb/domain/status';
import { boardApi } from '../api/status';
import { useMinute } from './useMinute';
import { useAnswer, useList } from './useQuery';
import { useRecords } from './useRecords';
import { useButtonLookup, useStatusSets } from './useStatus';
import { useWorkspace } from './useWorkspace';

/** Stands for a set on the board of the topics that have buttons of their own. Nothing can be pressed in it. */
const ownButtonsSet = () => ({
    id: OWN_BUTTONS,
    name: t('status.ownBoard'),
    isOwn: true,
    buttons: [
        { id: 'open', label: t('status.stillOpen'), color: STATUS_COLORS.blue, isDone: false, isOwn: true },
        { id: 'done', label: t('status.done'), color: STATUS_COLORS.green, isDone: true, isOwn: true },
    ],
});

/** The sets that a board can show, with their counts. It opens on the fullest and stays there until one is chosen. */
export function useBoardSets(scope) {
    const sets = useStatusSets();
    const totals = useAnswer(boardApi.sets(scope));
    const [chosenId, choose] = useState(null);
    // The order is settled once, so that the sets do not swap places under a finger.
    const [order, setOrder] = useState([]);
    const countOf = (set) => totals.answer?.topicsBySet[set.id] ?? 0;
    const isLoaded = sets.isLoaded && totals.isLoaded;
    const [own] = useState(ownButtonsSet);
    const all = countOf(own) > 0 ? [...sets.items, own] : sets.items;
    const set = all.find(({ id }) => id === chosenId);
    if (isLoaded && !set && all.length > 0) {
        const fullestFirst = [...all].sort((a, b) => countOf(b) - countOf(a)).map(({ id }) => id);
        setOrder(fullestFirst);
        choose(fullestFirst[0]);
    }
    const placeOf = ({ id }) => (order.includes(id) ? order.indexOf(id) : order.length);
    return {
        sets: [...all].sort((a, b) => placeOf(a) - placeOf(b)),
        set,
        countOf,
        choose,
        query: { error: sets.error ?? totals.error, reload: () => Promise.all([sets.reload(), totals.reload()]) },
    };
}

const newestFirst = (a, b) => (a.statusAt < b.statusAt ? 1 : -1);

/** The topics at one button. A card that has just moved is in its new column before the list is read again. */
export function useBoardColumn(button, scope, isStuckOnly) {
    const { connection } = useWorkspace();
    const [openedAt] = useState(connection.now);
    const now = useMinute();
    const list = useList(boardApi.column(button, { ...scope, ...(isStuckOnly && { stuck: true }) }));
    const cached = useRecords('topic');
    const [projects, spaces] = [useRecords('project'), useRecords('space')];
    const buttonOf = useButtonLookup();
    const { containerId } = scope;

    const items = useMemo(() => {
        const isHere = (at) => (button.isOwn ? at?.isOwn && at.isDone === button.isDone : at?.id === button.id);
        // A topic's own buttons are only fetched by its card, so until then the server's list is believed.
        const listed = list.items.filter((topic) => {
            const at = buttonOf(topic);
            return at ? isHere(at) && (!isStuckOnly || isStuck(topic, at, now)) : button.isOwn;
        });
        if (isStuckOnly) return listed;
        const isOnBoard = (id) =>
            containerId
                ? id === containerId
                : ![...projects, ...spaces].some((each) => each.id === id && each.archived);
        const hasArrived = (topic) =>
            isHere(buttonOf(topic)) &&
            (topic.unsent || topic.statusAt >= openedAt) &&
            isOnBoard(topic.containerId) &&
            !listed.some(({ id }) => id === topic.id);
        return [...cached.filter(hasArrived), ...listed].sort(newestFirst);
    }, [list.items, cached, button, buttonOf, isStuckOnly, now, openedAt, containerId, projects, spaces]);
    return { ...list, items };
}
