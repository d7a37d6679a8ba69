import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import Touchable from '../../../components/Touchable';
import { COLORS, TONES } from '../../../constants/colors';
import { PAGE_MARGIN, RADII, SPACING, TOUCH_TARGET } from '../../../constants/layout';
import { useRecord } from '../../../hooks/useRecords';
import { useTimer } from '../hooks/useTimer';
import TimerClock from './TimerClock';

export default function RunningTimerBar() {
  const navigation = useNavigation();
  const { entry, projectTitle, stop } = useTimer();
  const project = useRecord('projects', entry?.projectId);
  if (!entry) return null;
  return (
    <Row gap="lg" style={styles.bar}>
      <Touchable
        aria-label={`On the clock at ${projectTitle}`}
        disabled={!project}
        style={styles.summary}
        onPress={() =>
          navigation.navigate('Project', { projectId: project.id, segment: 'overview' })
        }
      >
        <View style={styles.dot} />
        <TimerClock key={entry.id} start={entry.start} variant="section" color="onNavy" />
        <Text variant="chip" color="onNavyMuted" numberOfLines={1} style={styles.title}>
          {projectTitle}
        </Text>
      </Touchable>
      <TextButton label="Stop" aria-label="Stop timer" icon="stop" color="onNavy" onPress={stop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: PAGE_MARGIN, backgroundColor: COLORS.primaryPressed },
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.round, backgroundColor: TONES.green.solid },
  title: { flex: 1 },
});
