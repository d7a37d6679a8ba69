import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { formatCount, joinCaption } from '../../../utils/text';
import RowDuration from './RowDuration';

function describeWeek({ days, hasRunningTimer }) {
  const dayCount = days.filter((day) => day.durationMinutes > 0).length;
  return (
    joinCaption(dayCount > 0 && formatCount(dayCount, 'day'), hasRunningTimer && 'Timer running') ||
    'No hours'
  );
}

export default function TimesheetPeople({ timesheets, onSelect }) {
  return (
    <Section title="People" detail={timesheets.length}>
      <Card>
        {timesheets.map((timesheet) => (
          <ListRow
            key={timesheet.memberId}
            title={timesheet.name}
            subtitle={describeWeek(timesheet)}
            leading={<Avatar name={timesheet.name} />}
            trailing={
              timesheet.durationMinutes > 0 && <RowDuration minutes={timesheet.durationMinutes} />
            }
            hasChevron
            onPress={() => onSelect(timesheet.memberId)}
          />
        ))}
      </Card>
    </Section>
  );
}
