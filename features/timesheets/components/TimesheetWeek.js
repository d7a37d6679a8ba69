import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Footer from '../../../components/Footer';
import Notice from '../../../components/Notice';
import ScrollContent from '../../../components/ScrollContent';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { addDaysToDate } from '../../../utils/dates';
import { useTimesheets } from '../hooks/useTimesheets';
import { shareTimesheets } from '../services/timesheetCommands';
import { sumMinutes, WEEK_DAY_COUNT } from '../services/timesheetSelectors';
import TimesheetDays from './TimesheetDays';
import TimesheetPeople from './TimesheetPeople';
import WeekChart from './WeekChart';

/** One week for everyone, or with `memberId` for one person. */
export default function TimesheetWeek({ weekStart, memberId, onWeekChange }) {
  const navigation = useNavigation();
  const [share, isSharing] = useBusyCommand(shareTimesheets);
  const timesheets = useTimesheets(weekStart).filter(
    (timesheet) => !memberId || timesheet.memberId === memberId,
  );
  const hasHours = sumMinutes(timesheets) > 0;
  // Unlike navigate, push would open a second screen on a double tap.
  const openPerson = (id) =>
    navigation.isFocused() && navigation.push('Timesheets', { memberId: id, weekStart });
  return (
    <>
      <ScrollContent gap="sm">
        {hasHours && (
          <WeekChart label={memberId ? 'Logged' : 'Whole team'} timesheets={timesheets} />
        )}
        {timesheets.some((timesheet) => timesheet.hasRunningTimer) && (
          <Notice
            icon="timer-outline"
            message="A timer is still running. Its time is added when it stops."
          />
        )}
        {hasHours && memberId && <TimesheetDays timesheet={timesheets[0]} />}
        {hasHours && !memberId && <TimesheetPeople timesheets={timesheets} onSelect={openPerson} />}
        {!hasHours && (
          <EmptyState
            icon="time-outline"
            title="No hours in this week"
            message="Time from a project’s timer, or added to its time log, shows up here."
            action={{
              label: 'See the week before',
              variant: 'secondary',
              onPress: () => onWeekChange(addDaysToDate(weekStart, -WEEK_DAY_COUNT)),
            }}
          />
        )}
      </ScrollContent>
      {hasHours && (
        <Footer>
          <Button
            label="Share as CSV"
            icon="share-outline"
            isBusy={isSharing}
            onPress={() => share({ timesheets, weekStart })}
          />
        </Footer>
      )}
    </>
  );
}
