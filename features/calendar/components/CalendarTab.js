import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SegmentTabs from '../../../components/SegmentTabs';
import TabHeader from '../../../components/TabHeader';
import { selectIsOwner, selectRecords } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStableSelector } from '../../../hooks/useRecords';
import { useCalendarEntries } from '../hooks/useCalendarEntries';
import { useEntryOpener } from '../hooks/useEntryOpener';
import { addMonths, getMonth } from '../services/calendarViews';
import AgendaView from './AgendaView';
import EntryRow from './EntryRow';
import MonthControls from './MonthControls';
import MonthView from './MonthView';

const VIEWS = [
  { id: 'month', label: 'Month' },
  { id: 'agenda', label: 'Agenda' },
];

/** A collaborator's event needs a project. */
const selectCanAddEvent = (state) =>
  selectIsOwner(state) || selectRecords(state, 'projects').some(isProjectActive);

export default function CalendarTab() {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const currentDate = useCurrentDate();
  const entries = useCalendarEntries(currentDate);
  const canAddEvent = useStableSelector(selectCanAddEvent);
  const { openEntry, sheet } = useEntryOpener();
  const [viewId, setViewId] = useState('month');
  // Null follows the current date past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const isMonthView = viewId === 'month';
  const selectedDate = (isMonthView && chosenDate) || currentDate;

  function shiftMonth(monthCount) {
    const month = addMonths(getMonth(selectedDate), monthCount);
    setChosenDate(month === getMonth(currentDate) ? null : `${month}-01`);
    AccessibilityInfo.announceForAccessibility(formatDate(`${month}-01`, 'monthYear'));
  }

  const addEvent = () => navigation.navigate('EventForm', { date: selectedDate });
  const listProps = {
    entries,
    currentDate,
    renderEntry: (entry) => <EntryRow entry={entry} currentDate={currentDate} onOpen={openEntry} />,
    onAddEvent: canAddEvent ? addEvent : undefined,
  };

  const header = (
    <>
      <TabHeader title={isMonthView ? formatDate(selectedDate, 'monthYear') : 'Coming up'}>
        {canAddEvent && <IconButton icon="add" label="New event" size={26} onPress={addEvent} />}
      </TabHeader>
      <Row gap="xs">
        <View style={styles.views}>
          <SegmentTabs segments={VIEWS} value={viewId} onChange={setViewId} />
        </View>
        {isMonthView && (
          <MonthControls
            onShowToday={selectedDate === currentDate ? undefined : () => setChosenDate(null)}
            onShiftMonth={shiftMonth}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen header={header}>
      {isMonthView ? (
        <MonthView
          {...listProps}
          selectedDate={selectedDate}
          onSelectDate={setChosenDate}
          onShiftMonth={shiftMonth}
        />
      ) : (
        <AgendaView {...listProps} />
      )}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { flex: 1 } });
