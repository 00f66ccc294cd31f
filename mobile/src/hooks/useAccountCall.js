import { useCallback, useEffect, useState } from 'react';
import { send } from '../api/http';

/** Makes a call that belongs to no workspace when the screen opens. Nothing is cached. `call` must be steady. */
export function useAccountCall(call) {
    const [state, setState] = useState({ isLoaded: false });
    const reload = useCallback(
        () =>
            send(call).then(
                ({ data }) => setState({ isLoaded: true, answer: data }),
                (error) => setState({ isLoaded: false, error }),
            ),
        [call],
    );
    useEffect(() => {
        reload();
    }, [reload]);
    return { ...state, reload };
}
