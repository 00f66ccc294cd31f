import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const WorkspaceContext = createContext(null);

export const useWorkspace = () => useContext(WorkspaceContext);

export const useWorkspaceState = (selector) => useStore(useWorkspace().store, selector);
