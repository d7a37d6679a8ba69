import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { addDaysToDate, countDaysBetween } from '../../../utils/dates';
import { useCurrentWeekStart } from '../hooks/useTimesheets';
import { WEEK_DAY_COUNT } from '../services/timesheetSelectors';

const WEEK_NAMES = ['This week', 'Last week'];

export default function WeekSwitcher({ weekStart, onChange }) {
  const { formatDate } = useFormatters();
  const weeksAgo = countDaysBetween(weekStart, useCurrentWeekStart()) / WEEK_DAY_COUNT;
  const weekEnd = addDaysToDate(weekStart, WEEK_DAY_COUNT - 1);
  return (
    <Row style={styles.switcher}>
      <IconButton
        icon="arrow-back"
        label="Previous week"
        color="accent"
        onPress={() => onChange(addDaysToDate(weekStart, -WEEK_DAY_COUNT))}
      />
      <View aria-live="polite" style={styles.titles}>
        <Text variant="section" align="center">
          {`${formatDate(weekStart, 'short')} – ${formatDate(weekEnd)}`}
        </Text>
        <Text variant="caption" align="center">
          {WEEK_NAMES[weeksAgo] ?? `${weeksAgo} weeks ago`}
        </Text>
      </View>
      <IconButton
        icon="arrow-forward"
        label="Next week"
        color="accent"
        disabled={weeksAgo <= 0}
        onPress={() => onChange(addDaysToDate(weekStart, WEEK_DAY_COUNT))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: 6, paddingBottom: SPACING.sm },
  titles: { flex: 1 },
});
