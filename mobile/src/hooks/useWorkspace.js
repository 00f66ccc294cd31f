import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const WorkspaceContext = createContext(null);

export const useWorkspace = () => useContext(WorkspaceContext);

/** Inside a screen, the workspace's store as that screen hears it. */
export const ScreenStoreContext = createContext(null);

export function useWorkspaceState(selector) {
    const { store } = useWorkspace();
    return useStore(useContext(ScreenStoreContext) ?? store, selector);
}
