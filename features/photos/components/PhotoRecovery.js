import { useEffect } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { useToast } from '../../../hooks/useToast';
import { recoverInterruptedPick } from '../services/recoverInterruptedPick';

/** Saves the photos or floorplan of a pick that Android interrupted by destroying the app. */
export default function PhotoRecovery() {
  const recoverPick = useCommand(recoverInterruptedPick);
  const showToast = useToast();

  useEffect(() => {
    recoverPick().then(({ value: message }) => {
      if (message) showToast({ message });
    });
  }, [recoverPick, showToast]);

  return null;
}
