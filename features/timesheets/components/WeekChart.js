import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';
import { formatDuration } from '../../../domain/timeEntries';
import { useFormatters } from '../../../hooks/useFormatters';
import { sumMinutes } from '../services/timesheetSelectors';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
// Keeps a short day from filling the chart.
const MIN_SCALE_MINUTES = 8 * 60;

function DayBar({ date, durationMinutes, scaleMinutes }) {
  const { formatDate, formatNumber } = useFormatters();
  const height = Math.max(MIN_BAR_HEIGHT, (durationMinutes / scaleMinutes) * MAX_BAR_HEIGHT);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekday')}: ${formatDuration(durationMinutes)}`}
      style={styles.day}
    >
      {durationMinutes > 0 && (
        <Text variant="badge" color="onNavy" isTabular maxFontSizeMultiplier={1.2}>
          {formatNumber(durationMinutes / 60, 1)}
        </Text>
      )}
      <View style={[styles.bar, { height }, durationMinutes === 0 && styles.emptyBar]} />
      <Text variant="badge" weight="medium" color="onNavyMuted">
        {formatDate(date, 'weekdayNarrow')}
      </Text>
    </View>
  );
}

/** The total of `timesheets`, of which there is at least one, with a bar for each day. */
export default function WeekChart({ label, timesheets }) {
  const days = timesheets[0].days.map(({ date }, index) => ({
    date,
    durationMinutes: sumMinutes(timesheets.map((timesheet) => timesheet.days[index])),
  }));
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.durationMinutes));
  return (
    <View style={styles.panel}>
      <Text variant="chip" weight="regular" color="onNavyMuted">
        {label}
      </Text>
      <Text variant="display" color="onNavy" isTabular maxFontSizeMultiplier={1.3}>
        {formatDuration(sumMinutes(days))}
      </Text>
      <Row align="flex-end" style={styles.days}>
        {days.map((day) => (
          <DayBar key={day.date} {...day} scaleMinutes={scaleMinutes} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: COLORS.navy },
  days: { marginTop: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { alignSelf: 'stretch', borderRadius: 4, backgroundColor: COLORS.onNavyAccent },
  emptyBar: { backgroundColor: COLORS.primary },
});
