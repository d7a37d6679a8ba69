import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectMemberName } from '../domain/members';
import * as selectors from '../domain/records/selectors';
import { useCommand } from './useCommand';
import { useWorkspace } from './useSession';

/** Subscribes to the local store. The result is compared shallowly, so it may be a new array or object. */
export function useSelector(selector) {
  return useStore(useWorkspace().store, useShallow(selector));
}

/** As `useSelector`, for a selector that returns a stable reference. It skips the shallow comparison. */
export function useStableSelector(selector) {
  return useStore(useWorkspace().store, selector);
}

/** The live records of `collection`, unordered. Project children need `projectId`. */
export function useRecords(collection, projectId) {
  return useStableSelector((state) => selectors.selectRecords(state, collection, projectId));
}

export function useRecord(collection, id, projectId) {
  return useStableSelector((state) => selectors.selectRecord(state, collection, id, projectId));
}

/** The live records of a project child across every loaded project. */
export function useLoadedRecords(collection) {
  const tables = useSelector((state) => selectors.selectLoadedTables(state, collection));
  return useMemo(() => tables.flatMap(selectors.listLiveRecords), [tables]);
}

const loadProject = ({ store }, projectId) => store.loadProjects([projectId]);
const loadAllProjects = ({ store }) => store.loadAllProjects();

/** Loads a project's children, which a closed project leaves on disk. True once they are readable. */
export function useIsProjectLoaded(projectId) {
  const load = useCommand(loadProject);
  useEffect(() => {
    load(projectId);
  }, [load, projectId]);
  return useStableSelector((state) => selectors.selectIsPartitionLoaded(state, projectId));
}

export function useAreAllProjectsLoaded() {
  const load = useCommand(loadAllProjects);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    load().then(() => setIsLoaded(true));
  }, [load]);
  return isLoaded;
}

export const useUser = () => useStableSelector(selectors.selectUser);
export const useCompany = () => useStableSelector(selectors.selectCompany);
export const useIsOwner = () => useStableSelector(selectors.selectIsOwner);
export const useMemberName = (memberId) =>
  useStableSelector((state) => selectMemberName(state, memberId));

export function useSyncState(collection, id) {
  return useStableSelector((state) => selectors.selectSyncState(state, collection, id));
}
