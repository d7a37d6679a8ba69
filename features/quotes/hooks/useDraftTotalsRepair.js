import { useEffect } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { useWorkspace } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { repairDraftTotals } from '../services/repairDraftTotals';

// A quote and its lines arrive separately, and disagree until both have.
const DEBOUNCE_MS = 3000;

/** Runs `repairDraftTotals` whenever the store has stopped changing. */
export function useDraftTotalsRepair() {
  const { store } = useWorkspace();
  const isLive = useSyncStatus((status) => status.isLive);
  const repair = useCommand(repairDraftTotals);

  useEffect(() => {
    if (!isLive) return undefined;
    let timer = setTimeout(repair, DEBOUNCE_MS);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(repair, DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, isLive, repair]);
}
