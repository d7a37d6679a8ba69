import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { formatDuration } from '../../../domain/timeEntries';
import { useFormatters } from '../../../hooks/useFormatters';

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
              trailing={
                <Text variant="chip" weight="semibold" isTabular>
                  {formatDuration(durationMinutes)}
                </Text>
              }
              hasChevron
              onPress={() => navigation.navigate('Project', { projectId, segment: 'overview' })}
            />
          ))}
        </Card>
      </Section>
    ));
}
