import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import LinkRow from '../../../components/LinkRow';
import { formatDuration } from '../../../domain/timeEntries';
import { useCommand } from '../../../hooks/useCommand';
import { useCurrentWeekStart, useTimesheets } from '../hooks/useTimesheets';
import { loadProjectsClosedSince } from '../services/timesheetCommands';
import { sumMinutes } from '../services/timesheetSelectors';

export default function TimesheetsRow() {
  const navigation = useNavigation();
  const weekStart = useCurrentWeekStart();
  const minutes = sumMinutes(useTimesheets(weekStart));
  const loadClosedProjects = useCommand(loadProjectsClosedSince);
  useEffect(() => {
    loadClosedProjects(weekStart);
  }, [loadClosedProjects, weekStart]);
  return (
    <LinkRow
      icon="time-outline"
      title="Timesheets"
      subtitle={minutes > 0 ? `${formatDuration(minutes)} this week` : 'No hours yet this week'}
      onPress={() => navigation.navigate('Timesheets')}
    />
  );
}
