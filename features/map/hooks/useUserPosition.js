import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import PermissionSheet from '../../../components/sheets/PermissionSheet';
import { useCommand } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';

const QUERY_KEY = ['userPosition'];
const STALE_TIME_MS = 60000;

/** Resolves to null without permission. The phone's own prompt appears the first time only. */
async function readPosition(location) {
  const savedPermission = await location.getPermission();
  const permission =
    savedPermission === 'undetermined' ? await location.requestPermission() : savedPermission;
  return permission === 'granted' ? location.getPosition() : null;
}

async function requestPosition({ services }) {
  const { location } = services.device;
  return (await location.requestPermission()) === 'granted' ? location.getPosition() : null;
}

/**
 * `position` is null until known, and is read again on each return to the app. `locate()` answers a
 * tap: it resolves to the position, or to null after saying why not. Render `permissionSheet`.
 */
export function useUserPosition() {
  const { location, connectivity } = useServices().device;
  const queryClient = useQueryClient();
  const request = useCommand(requestPosition);
  const [isLocating, setIsLocating] = useState(false);
  const [isDenied, setIsDenied] = useState(false);
  const { data: position = null, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPosition(location),
    staleTime: STALE_TIME_MS,
  });

  useEffect(
    // Android's permission prompt is itself a return to the app, and must not restart the read.
    () => connectivity.subscribeToForeground(() => refetch({ cancelRefetch: false })),
    [connectivity, refetch],
  );

  async function locate() {
    setIsLocating(true);
    const { isSuccess, value = null } = await request();
    setIsLocating(false);
    setIsDenied(isSuccess && value === null);
    if (isSuccess) queryClient.setQueryData(QUERY_KEY, value);
    return value;
  }

  const permissionSheet = isDenied && (
    <PermissionSheet permission="location" onClose={() => setIsDenied(false)} />
  );
  return { position, isLocating, locate, permissionSheet };
}
