import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { formatDuration, sumEntryMinutes } from '../../../domain/timeEntries';
import { useMemberName } from '../../../hooks/useRecords';
import { listMemberTotals } from '../services/timeLog';

function MemberTotal({ memberId, durationMinutes, totalMinutes }) {
  const name = useMemberName(memberId);
  const percent = Math.round((durationMinutes * 100) / Math.max(totalMinutes, 1));
  return (
    <View style={styles.member}>
      <Row wraps justify="space-between" style={styles.labels}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="chip" color="secondary" isTabular>
          {formatDuration(durationMinutes)}
        </Text>
      </Row>
      <ProgressBar percent={percent} label={`${name}’s share of the time`} />
    </View>
  );
}

/** The total of `entries`, and each person's share when there are several people. */
export default function MemberTotals({ title, entries }) {
  const totals = listMemberTotals(entries);
  const totalMinutes = sumEntryMinutes(entries);
  return (
    <Card isPadded style={styles.card}>
      <View>
        <Text variant="caption">{title}</Text>
        <Text variant="tabTitle" isTabular>
          {formatDuration(totalMinutes)}
        </Text>
      </View>
      {totals.length > 1 &&
        totals.map((total) => (
          <MemberTotal key={total.memberId} {...total} totalMinutes={totalMinutes} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.xs, gap: SPACING.md },
  member: { gap: SPACING.xs },
  labels: { rowGap: 0 },
  name: { flexShrink: 1 },
});
