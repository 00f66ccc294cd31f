import { useEffect } from 'react';
import { AppState } from 'react-native';
import { spacesApi } from '../../api/spaces';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';

/** Tells a space's staff when its guest last came. A visit that goes unnoted harms nobody. */
export function VisitListener() {
    const { send, isGuest } = useWorkspace();
    const isOnline = useWorkspaceState((state) => state.connection === 'online');
    useEffect(() => {
        if (!isGuest || !isOnline) return;
        const note = (appState) => appState === 'active' && send(spacesApi.noteVisit()).catch(() => {});
        note(AppState.currentState);
        const subscription = AppState.addEventListener('change', note);
        return () => subscription.remove();
    }, [send, isGuest, isOnline]);
    return null;
}
