import { useMemo } from 'react';
import { useStableSelector } from '../../../hooks/useRecords';
import { selectCalendarEntries } from '../services/calendarEntries';

export function useCalendarEntries(currentDate) {
  // Computed while rendering and not in a selector, which would also run while the tab is hidden.
  const state = useStableSelector((currentState) => currentState);
  return useMemo(() => selectCalendarEntries(state, currentDate), [state, currentDate]);
}
