import { useEffect, useState } from 'react';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';

/** Whether the person sees messages as they come: the screen is in front, connected, and has caught up. */
export function useIsFollowing() {
    const { sync } = useWorkspace();
    const isOnline = useWorkspaceState((state) => state.connection === 'online');
    const [isCaughtUp, setIsCaughtUp] = useState(isOnline);
    if (isCaughtUp && !isOnline) setIsCaughtUp(false);
    useEffect(() => {
        // A catch-up that fails closes the socket, so this runs again.
        if (isOnline && !isCaughtUp)
            sync.catchUp().then(
                () => setIsCaughtUp(true),
                () => {},
            );
    }, [sync, isOnline, isCaughtUp]);
    return useIsInFront() && isCaughtUp;
}
