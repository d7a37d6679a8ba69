import { useState } from 'react';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SkeletonRows from '../components/SkeletonRows';
import TimesheetWeek from '../features/timesheets/components/TimesheetWeek';
import WeekSwitcher from '../features/timesheets/components/WeekSwitcher';
import { useCurrentWeekStart } from '../features/timesheets/hooks/useTimesheets';
import { useAreAllProjectsLoaded, useMemberName } from '../hooks/useRecords';

export default function TimesheetsScreen({ route }) {
  const { memberId, weekStart: initialWeekStart } = route.params ?? {};
  const currentWeekStart = useCurrentWeekStart();
  const [weekStart, setWeekStart] = useState(initialWeekStart ?? currentWeekStart);
  const memberName = useMemberName(memberId);
  const isLoaded = useAreAllProjectsLoaded();
  const header = (
    <>
      <ScreenHeader title={memberId ? memberName : 'Timesheets'} />
      <WeekSwitcher weekStart={weekStart} onChange={setWeekStart} />
    </>
  );
  return (
    <Screen header={header}>
      {isLoaded ? (
        <TimesheetWeek weekStart={weekStart} memberId={memberId} onWeekChange={setWeekStart} />
      ) : (
        <ScrollContent>
          <SkeletonRows />
        </ScrollContent>
      )}
    </Screen>
  );
}
