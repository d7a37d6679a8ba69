import { useCommand } from '../../../hooks/useCommand';
import { useToast } from '../../../hooks/useToast';
import { formatCount } from '../../../utils/text';
import { addPhotos } from '../services/photoCommands';
import { useImagePicker } from './useImagePicker';

/** As `useImagePicker`, saving what is picked to `project`. */
export function useAddPhotos(project) {
  const showToast = useToast();
  const savePhotos = useCommand(addPhotos);

  async function handlePick(pick) {
    const countText = formatCount(pick.uris.length, 'photo');
    showToast({ message: `Adding ${countText}…` });
    const { isSuccess } = await savePhotos(project, pick);
    if (isSuccess) showToast({ message: `Added ${countText} to “${project.title}”` });
  }

  const target = { collection: 'photos', projectId: project.id };
  return useImagePicker({ allowsMultiple: true, target, onPick: handlePick });
}
