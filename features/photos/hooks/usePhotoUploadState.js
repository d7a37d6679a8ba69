import { useUploadState } from '../../../hooks/useMedia';

/** As `useUploadState`. A photo is uploaded once both its image and its thumbnail are. */
export function usePhotoUploadState(photo) {
  const imageState = useUploadState(photo);
  const thumbnailState = useUploadState({ ...photo, storageKey: photo.thumbnailKey });
  return imageState === 'uploaded' || thumbnailState === 'failed' ? thumbnailState : imageState;
}
