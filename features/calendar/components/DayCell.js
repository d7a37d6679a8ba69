import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { COLORS, TONES } from '../../../constants/colors';
import { RADII, TOUCH_TARGET } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCount } from '../../../utils/text';
import { ENTRY_KINDS } from '../services/calendarEntries';

/** The `dayComponent` of react-native-calendars. `marking` comes from MonthGrid. */
export default function DayCell({ date, marking, onPress }) {
  const { formatDate, formatNumber } = useFormatters();
  const { entryCount, kinds, isSelected, isToday } = marking;
  const labelParts = [
    isToday && 'Today',
    formatDate(date.dateString, 'weekdayLong'),
    entryCount > 0 && formatCount(entryCount, 'entry', 'entries'),
  ];
  const unselectedColor = isToday ? 'accent' : 'title';
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      style={styles.cell}
      onPress={() => onPress(date)}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          color={isSelected ? 'onNavy' : unselectedColor}
          weight={isSelected || isToday ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={1.4}
        >
          {formatNumber(date.day)}
        </Text>
      </View>
      <View style={styles.dots}>
        {kinds.map((kind) => (
          <View
            key={kind}
            style={[styles.dot, { backgroundColor: TONES[ENTRY_KINDS[kind].tone].solid }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', minHeight: TOUCH_TARGET + 2, alignItems: 'center', gap: 3 },
  number: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  today: { backgroundColor: COLORS.selectedRow },
  selected: { backgroundColor: COLORS.accent },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADII.round },
});
