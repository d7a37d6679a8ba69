import { useMemo } from 'react';
import { useStableSelector } from '../../../hooks/useRecords';
import { useUploads } from '../../../hooks/useSyncStatus';
import { listUnsyncedItems } from '../../../services/sync/unsyncedItems';
import { describeItem } from '../services/syncMessages';

const selectState = (state) => state;

/** The unsynced items, each with the fields of `describeItem`. */
export function useUnsyncedItems() {
  const state = useStableSelector(selectState);
  const { jobs, hasMediaStore } = useUploads();
  return useMemo(
    () =>
      listUnsyncedItems(state, { jobs, hasMediaStore }).map((item) => ({
        ...item,
        ...describeItem(state, item),
      })),
    [state, jobs, hasMediaStore],
  );
}
