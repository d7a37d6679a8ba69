import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable `openPhoto(photo)`, which shows it in the viewer. */
export function useOpenPhoto() {
  const navigation = useNavigation();
  return useCallback(
    (photo) =>
      navigation.navigate('PhotoViewer', { projectId: photo.projectId, photoId: photo.id }),
    [navigation],
  );
}
