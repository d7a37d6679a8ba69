import { useMemo } from 'react';
import { useStableSelector } from '../../../hooks/useRecords';
import { selectCalendarEntries } from '../services/calendarEntries';

export function useCalendarEntries(currentDate) {
  // Computed while rendering and not in a selector, which would also run while the tab is hidden.
  const partitions = useStableSelector((state) => state.partitions);
  return useMemo(
    () => selectCalendarEntries({ partitions }, currentDate),
    [partitions, currentDate],
  );
}
