import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { buildAgenda } from '../services/calendarViews';
import { describeDay } from '../services/describeDay';

const PAGE_DAY_COUNT = 30;

function listAgendaItems({ today, overdue, upcomingDays }, currentDate, formatters) {
  const createDaySection = ({ date, entries }) => ({
    id: date,
    sectionHeader: describeDay(date, currentDate, formatters),
    entries,
  });
  const sections = [
    createDaySection({ date: currentDate, entries: today }),
    {
      id: 'overdue',
      sectionHeader: { title: 'Overdue', detail: overdue.length },
      entries: overdue,
    },
    ...upcomingDays.map(createDaySection),
  ];
  return sections.flatMap(({ entries, ...header }) =>
    entries.length > 0 ? [header, ...entries] : [],
  );
}

/** Today, then whatever is overdue, then the days to come. */
export default function AgendaView({ entries, currentDate, renderEntry, onAddEvent }) {
  const formatters = useFormatters();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const agenda = useMemo(
    () => buildAgenda(entries, currentDate, dayCount),
    [entries, currentDate, dayCount],
  );
  const items = useMemo(
    () => listAgendaItems(agenda, currentDate, formatters),
    [agenda, currentDate, formatters],
  );
  return (
    <CardList
      items={items}
      renderRow={renderEntry}
      contentContainerStyle={styles.content}
      onEndReached={() => agenda.hasMoreDays && setDayCount(dayCount + PAGE_DAY_COUNT)}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-outline"
          title="Nothing coming up"
          message="Events, task due dates, permit expiries and bookings from your projects appear here."
          action={onAddEvent && { label: 'Add an event', icon: 'add', onPress: onAddEvent }}
          style={styles.empty}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN, paddingTop: SPACING.xs },
  empty: { marginTop: SPACING.xxl },
});
