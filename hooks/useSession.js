import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const SessionContext = createContext(null);
export const WorkspaceContext = createContext(null);

export function useSession() {
  return useContext(SessionContext);
}

export function useSessionState() {
  return useStore(useSession().state);
}

/** `{ uid, services, storage, store, sync, media }`, or null while signed out. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}
