import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../../hooks/useServices';

/**
 * Puts `droppedCoordinate` into `form` and looks up its address. The result replaces an empty
 * address or an earlier lookup, never one that the user typed or chose.
 */
export function useDroppedPin(form, droppedCoordinate) {
  const { geocoder } = useServices();
  const lookedUpAddress = useRef('');
  const { data: address, isLoading } = useQuery({
    queryKey: ['reverseGeocode', droppedCoordinate],
    queryFn: () => geocoder.reverse(droppedCoordinate.lat, droppedCoordinate.lng),
    enabled: Boolean(droppedCoordinate),
  });

  const applyCoordinate = useEffectEvent((coordinate) => {
    form.setValue('coordinate', coordinate, { shouldDirty: true });
    form.clearErrors('address');
  });
  useEffect(() => {
    if (droppedCoordinate) applyCoordinate(droppedCoordinate);
  }, [droppedCoordinate]);

  const applyAddress = useEffectEvent((text) => {
    if (!['', lookedUpAddress.current].includes(form.getValues('address'))) return;
    lookedUpAddress.current = text;
    form.setValue('address', text);
  });
  // A failed lookup leaves the address empty: the pin alone is enough to save.
  useEffect(() => {
    applyAddress(address ?? '');
  }, [address]);

  return { isLookingUp: isLoading };
}
