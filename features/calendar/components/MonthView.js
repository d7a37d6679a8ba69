import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import CardList from '../../../components/CardList';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { listDayEntries } from '../services/calendarViews';
import { describeDay } from '../services/describeDay';
import MonthGrid from './MonthGrid';

/** The grid and the selected day's entries. They scroll together, to fit a small phone. */
export default function MonthView({ renderEntry, onAddEvent, ...gridProps }) {
  const { entries, selectedDate, currentDate } = gridProps;
  const formatters = useFormatters();
  const dayEntries = useMemo(() => listDayEntries(entries, selectedDate), [entries, selectedDate]);
  const header = (
    <>
      <View style={styles.grid}>
        <MonthGrid {...gridProps} />
      </View>
      <SectionHeader {...describeDay(selectedDate, currentDate, formatters)} />
    </>
  );
  const emptyDay = (
    <Card>
      <ListRow
        title="Nothing on this day"
        subtitle={onAddEvent && 'Tap to add an event.'}
        leading={<IconTile icon="calendar-clear-outline" />}
        onPress={onAddEvent}
      />
    </Card>
  );
  return (
    <CardList
      items={dayEntries}
      renderRow={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyDay}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN },
  grid: { marginHorizontal: -PAGE_MARGIN, marginBottom: SPACING.xs },
});
