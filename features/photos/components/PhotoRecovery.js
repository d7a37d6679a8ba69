import { useEffect } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { useToast } from '../../../hooks/useToast';
import { recoverInterruptedPhotos } from '../services/photoCommands';

/** Saves the photos of a pick that Android interrupted by destroying the app. */
export default function PhotoRecovery() {
  const recoverPhotos = useCommand(recoverInterruptedPhotos);
  const showToast = useToast();

  useEffect(() => {
    recoverPhotos().then(({ value: project }) => {
      if (project) showToast({ message: `Your photos were added to “${project.title}”` });
    });
  }, [recoverPhotos, showToast]);

  return null;
}
