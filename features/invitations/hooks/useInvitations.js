import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '../../../hooks/useSession';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { findInvitations } from '../services/invitationCommands';

/** The query of `findInvitations`. It reruns on return from the mail app and on reconnecting. */
export function useInvitations() {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: ['invitations'],
    queryFn: () => findInvitations(workspace),
    enabled: !isOffline,
    gcTime: 0,
    // Sync restarts Firestore's connection on the same return, which fails a read in progress.
    retry: 2,
  });
  const { refetch } = query;
  useEffect(
    () => workspace.services.device.connectivity.subscribeToForeground(() => refetch()),
    [workspace, refetch],
  );
  return query;
}
