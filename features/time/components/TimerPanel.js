import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useTimer } from '../hooks/useTimer';
import { formatStart } from '../services/timeLog';
import TimerClock from './TimerClock';

const CLOCK_PROPS = { variant: 'tabTitle', weight: 'semibold', adjustsFontSizeToFit: true };

/** Starts, stops or moves the user's timer. A closed project shows it only while it runs there. */
export default function TimerPanel({ project }) {
  const formatters = useFormatters();
  const { canContribute } = useProjectAccess(project);
  const { entry, projectTitle, start, stop } = useTimer();
  const isRunningHere = entry?.projectId === project.id;
  if (!canContribute && !isRunningHere) return null;

  function getCaption() {
    if (!entry) return 'Not on the clock';
    if (!isRunningHere) return `On the clock at ${projectTitle}`;
    return `On the clock since ${formatStart(entry, formatters)}`;
  }

  const startButton = entry
    ? { label: 'Switch', icon: 'swap-horizontal', 'aria-label': 'Switch timer to this project' }
    : { label: 'Start', icon: 'play', 'aria-label': 'Start timer' };
  const button = isRunningHere
    ? { label: 'Stop', icon: 'stop', 'aria-label': 'Stop timer', onPress: stop }
    : { ...startButton, onPress: () => start(project) };

  return (
    <Row gap="md" style={styles.panel}>
      <View style={styles.texts}>
        <Text variant="caption" color="onNavyMuted" numberOfLines={2}>
          {getCaption()}
        </Text>
        {entry ? (
          <TimerClock key={entry.id} start={entry.start} color="onNavy" {...CLOCK_PROPS} />
        ) : (
          <Text aria-hidden isTabular color="onNavyMuted" numberOfLines={1} {...CLOCK_PROPS}>
            0:00:00
          </Text>
        )}
      </View>
      <Button variant="secondary" style={styles.button} {...button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: COLORS.navy,
  },
  texts: { flex: 1 },
  button: { minWidth: 96, borderColor: COLORS.card },
});
