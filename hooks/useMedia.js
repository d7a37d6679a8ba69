import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useWorkspace } from './useSession';
import { useIsOffline } from './useSyncStatus';

/** Resolves a media key to a local `uri`. A change of `uploadState` or connection tries again. */
export function useMediaUri(storageKey, uploadState) {
  const { media } = useWorkspace();
  const isOffline = useIsOffline();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['mediaUri', storageKey, uploadState, isOffline],
    queryFn: () => media.getUri(storageKey),
    enabled: Boolean(storageKey),
    staleTime: (query) => (query.state.data ? Infinity : 0),
    placeholderData: (uri, previousQuery) =>
      previousQuery?.queryKey[1] === storageKey ? uri : undefined,
  });
  return { uri: data ?? null, isLoading: !data && isFetching, reload: refetch };
}

/** 'pending', 'failed' or 'uploaded'. Only the uploading phone knows of a failure. */
export function useUploadState({ storageKey, uploadState }) {
  const jobState = useStore(useWorkspace().media.uploads, (state) => state.jobs[storageKey]?.state);
  return jobState ?? uploadState;
}
