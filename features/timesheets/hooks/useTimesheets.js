import { useMemo } from 'react';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useStableSelector } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { createTimesheetsSelector, getWeekStart } from '../services/timesheetSelectors';

export function useCurrentWeekStart() {
  return getWeekStart(useCurrentDate(), useServices().device.locale.firstWeekday);
}

/** The week's timesheets, from the projects that are loaded. */
export function useTimesheets(weekStart) {
  const selector = useMemo(() => createTimesheetsSelector(weekStart), [weekStart]);
  return useStableSelector(selector);
}
