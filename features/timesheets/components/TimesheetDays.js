import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { formatDuration } from '../../../domain/timeEntries';
import { useFormatters } from '../../../hooks/useFormatters';
import RowDuration from './RowDuration';

export default function TimesheetDays({ timesheet }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return timesheet.days
    .filter((day) => day.projects.length > 0)
    .map((day) => (
      <Section
        key={day.date}
        title={formatDate(day.date, 'weekdayShort')}
        detail={formatDuration(day.durationMinutes)}
      >
        <Card>
          {day.projects.map(({ projectId, title, notes, durationMinutes }) => (
            <ListRow
              key={projectId}
              title={title}
              subtitle={notes}
              trailing={<RowDuration minutes={durationMinutes} />}
              hasChevron
              onPress={() => navigation.navigate('Project', { projectId, segment: 'overview' })}
            />
          ))}
        </Card>
      </Section>
    ));
}
