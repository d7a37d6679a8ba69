import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from './useSession';

export function useSyncStatus(selector) {
  return useStore(useWorkspace().sync.status, useShallow(selector));
}

export function useIsOffline() {
  return useSyncStatus((status) => status.isOffline);
}

/** How many commands and uploads are waiting, and how many have failed. */
export function useUnsyncedCounts() {
  const { store, media } = useWorkspace();
  const outbox = useStore(store, (state) => state.outbox);
  const jobs = Object.values(useStore(media.uploads, (state) => state.jobs));
  const failedCount =
    outbox.filter((entry) => entry.failure).length +
    jobs.filter((job) => job.state === 'failed').length;
  return { waitingCount: outbox.length + jobs.length - failedCount, failedCount };
}
