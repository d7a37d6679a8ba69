import { useEffect } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { useStableSelector } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import { useDraftTotalsRepair } from '../hooks/useDraftTotalsRepair';
import { reconcileQuotes, selectNextRepair } from '../services/reconcileQuotes';

/** Repairs quotes after a conflict between the owner's devices, and says when a number changed. */
export default function QuoteReconciler() {
  const needsRepair = useStableSelector((state) => selectNextRepair(state) !== null);
  const reconcile = useCommand(reconcileQuotes);
  const showToast = useToast();
  useDraftTotalsRepair();

  useEffect(() => {
    if (!needsRepair) return;
    reconcile().then(({ value: messages = [] }) => {
      if (messages.length > 0) showToast({ message: messages.at(-1) });
    });
  }, [needsRepair, reconcile, showToast]);

  return null;
}
