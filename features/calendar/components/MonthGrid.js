import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Text from '../../../components/Text';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { addDaysToDate } from '../../../utils/dates';
import { getMonth, summarizeMonth } from '../services/calendarViews';
import DayCell from './DayCell';

const THEME = { calendarBackground: COLORS.card, weekVerticalMargin: 0 };
const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const ANY_SUNDAY = '2023-01-01';

function WeekdayHeader({ firstDay }) {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.weekday}
        >
          {formatDate(addDaysToDate(ANY_SUNDAY, firstDay + index), 'weekdayNarrow')}
        </Text>
      ))}
    </View>
  );
}

/** The month of `selectedDate`, with a dot for each kind of entry. Swiping changes the month. */
export default function MonthGrid({
  entries,
  selectedDate,
  currentDate,
  onSelectDate,
  onShiftMonth,
}) {
  const { firstWeekday } = useServices().device.locale;
  const month = getMonth(selectedDate);
  const summaries = useMemo(() => summarizeMonth(entries, month), [entries, month]);
  const markedDates = Object.fromEntries(
    Object.entries(summaries).map(([date, summary]) => [
      date,
      { ...summary, isSelected: date === selectedDate, isToday: date === currentDate },
    ]),
  );
  const handleDayPress = useCallback(({ dateString }) => onSelectDate(dateString), [onSelectDate]);

  // The library's own swipe also claims vertical drags, which must scroll the list.
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onShiftMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        {/* `current` is read only on mounting, hence the key. */}
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={firstWeekday}
          markedDates={markedDates}
          hideExtraDays
          disableMonthChange
          theme={THEME}
          style={styles.calendar}
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          onDayPress={handleDayPress}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  calendar: { paddingLeft: 6, paddingRight: 6 },
  weekdays: { flexDirection: 'row', paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
