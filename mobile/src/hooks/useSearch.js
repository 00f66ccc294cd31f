import { useEffect, useState } from 'react';
import { MIN_QUERY_LENGTH } from '@tcb/domain/search';
import { searchApi } from '../api/search';
import { useIsInFront } from './useIsInFront';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

const TYPING_PAUSE_MS = 200;
const REFRESH_MS = 1000;

const latestChange = ({ changedAt, refetchAt }) => Math.max(refetchAt, ...Object.values(changedAt));

/** The position of the latest change, at most once a second, so that a busy workspace does not flood the search. */
function useLatestChange(isWatching) {
    const { store } = useWorkspace();
    const [position, setPosition] = useState(() => latestChange(store.getState()));
    useEffect(() => {
        if (!isWatching) return;
        const timer = setInterval(() => setPosition(latestChange(store.getState())), REFRESH_MS);
        return () => clearInterval(timer);
    }, [store, isWatching]);
    return position;
}

/**
 * Searches as someone types, and again when the workspace changes. The last answer stays until the next one
 * comes, with the `query` that it is for. Nothing is cached, so what people search for stays off the device.
 */
export function useSearch(typed) {
    const { send } = useWorkspace();
    const query = typed.trim();
    const isLongEnough = query.length >= MIN_QUERY_LENGTH;
    const isInFront = useIsInFront();
    const changedAt = useLatestChange(isInFront && isLongEnough);
    const isOnline = useWorkspaceState((state) => state.connection === 'online');
    const [tries, setTries] = useState(0);
    const [outcome, setOutcome] = useState(null);
    if (!isLongEnough && outcome) setOutcome(null);

    useEffect(() => {
        if (!isLongEnough || !isInFront) return;
        let isWanted = true;
        const settle = (result) => isWanted && setOutcome({ query, ...result });
        const timer = setTimeout(
            () =>
                send(searchApi.find(query)).then(
                    ({ data }) => settle({ groups: data }),
                    (error) => settle({ error }),
                ),
            TYPING_PAUSE_MS,
        );
        return () => {
            isWanted = false;
            clearTimeout(timer);
        };
    }, [send, query, isLongEnough, isInFront, isOnline, changedAt, tries]);

    return { ...outcome, isLongEnough, isLoaded: Boolean(outcome?.groups), reload: () => setTries(tries + 1) };
}
