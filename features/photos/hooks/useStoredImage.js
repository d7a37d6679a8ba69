import { useMediaUri } from '../../../hooks/useMedia';
import { useIsOffline } from '../../../hooks/useSyncStatus';

/**
 * The `uri` of a record's image or, once that cannot be loaded, a `problem`: `{ message, action }`.
 * `imageName` is what the user calls it, such as 'photo'.
 */
export function useStoredImage({ storageKey, uploadState }, imageName) {
  const { uri, isLoading, reload } = useMediaUri(storageKey, uploadState);
  const isOffline = useIsOffline();

  function getProblem() {
    if (uploadState !== 'uploaded') {
      return { message: `This ${imageName} appears once the phone that added it has uploaded it.` };
    }
    if (isOffline) return { message: `This ${imageName} downloads when you have signal.` };
    return {
      message: `Couldn’t load this ${imageName}.`,
      action: { label: 'Try again', onPress: reload },
    };
  }

  return { uri, problem: uri || isLoading ? null : getProblem() };
}
