import QuickAction from '../../../components/QuickAction';
import { useTimer } from '../hooks/useTimer';

export default function TimerQuickAction({ project }) {
  const { entry, start, stop } = useTimer();
  return entry?.projectId === project.id ? (
    <QuickAction icon="stop" label="Stop" onPress={stop} />
  ) : (
    <QuickAction icon="play-outline" label="Timer" onPress={() => start(project)} />
  );
}
