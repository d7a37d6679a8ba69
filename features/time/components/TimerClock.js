import Text from '../../../components/Text';
import { formatClock } from '../../../domain/timeEntries';
import { useCurrentTime } from '../hooks/useCurrentTime';

const TICK_INTERVAL_MS = 1000;

/** The time since `start`. It is its own component so that a tick re-renders nothing else. */
export default function TimerClock({ start, ...textProps }) {
  const now = useCurrentTime(TICK_INTERVAL_MS);
  return (
    <Text role="timer" isTabular numberOfLines={1} {...textProps}>
      {formatClock(now - start)}
    </Text>
  );
}
