import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import {
  FREE_PLAN_LIMITS,
  selectActiveProjectCount,
  selectCollaboratorCount,
} from '../../../domain/plans';
import { useStableSelector } from '../../../hooks/useRecords';

function UsageMeter({ label, count, limit }) {
  return (
    <View style={styles.meter}>
      <Row justify="space-between" wraps>
        <Text variant="label">{label}</Text>
        <Text variant="label" color={count >= limit ? 'warning' : 'muted'} isTabular>
          {`${count} of ${limit}`}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        percent={Math.min(100, Math.round((count * 100) / limit))}
        tone={count >= limit ? 'yellow' : 'blue'}
      />
    </View>
  );
}

/** How much of the free plan the company uses. */
export default function PlanUsage() {
  const projectCount = useStableSelector(selectActiveProjectCount);
  const collaboratorCount = useStableSelector(selectCollaboratorCount);
  return (
    <View style={styles.meters}>
      <UsageMeter
        label="Active projects"
        count={projectCount}
        limit={FREE_PLAN_LIMITS.activeProjectCount}
      />
      <UsageMeter
        label="Collaborators"
        count={collaboratorCount}
        limit={FREE_PLAN_LIMITS.collaboratorCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({ meters: { gap: SPACING.md }, meter: { gap: 6 } });
