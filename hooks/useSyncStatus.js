import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { countUnsyncedItems } from '../services/sync/unsyncedItems';
import { useSelector } from './useRecords';
import { useWorkspace } from './useSession';

export function useSyncStatus(selector) {
  return useStore(useWorkspace().sync.status, useShallow(selector));
}

export function useIsOffline() {
  return useSyncStatus((status) => status.isOffline);
}

/** The `uploads` argument of services/sync/unsyncedItems.js. */
export function useUploads() {
  const { media, services } = useWorkspace();
  const jobs = useStore(media.uploads, (state) => state.jobs);
  return { jobs, hasMediaStore: Boolean(services.mediaStore) };
}

/** How many commands and uploads are waiting, and how many have failed. */
export function useUnsyncedCounts() {
  const uploads = useUploads();
  return useSelector((state) => countUnsyncedItems(state, uploads));
}
