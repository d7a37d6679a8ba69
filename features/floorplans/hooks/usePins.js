import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords';
import { sortItems } from '../../../utils/collections';

/** The pins of `floorplan`, by number. */
export function usePins({ id, projectId }) {
  const projectPins = useRecords('floorplanPins', projectId);
  return useMemo(() => {
    const pins = projectPins.filter((pin) => pin.floorplanId === id);
    return sortItems(pins, (pin) => pin.number);
  }, [projectPins, id]);
}
