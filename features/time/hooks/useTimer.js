import { countMinutes, formatDuration } from '../../../domain/timeEntries';
import { getStopTime, selectRunningEntry } from '../../../domain/timers';
import { useCommand } from '../../../hooks/useCommand';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSelector } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { selectProjectTitle, startTimer, stopTimer } from '../services/timeCommands';

const MISTAKE_MAX_MINUTES = 1;

function selectTimer(state) {
  const entry = selectRunningEntry(state);
  return { entry, projectTitle: entry && selectProjectTitle(state, entry.projectId) };
}

/** The user's running `entry`, if any, its `projectTitle`, and the actions of the timer buttons. */
export function useTimer() {
  const { entry, projectTitle } = useSelector(selectTimer);
  const { haptics } = useServices().device;
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const runStart = useCommand(startTimer);
  const runStop = useCommand(stopTimer);

  function showLoggedTime(time) {
    const minutes = countMinutes({ start: entry.start, end: getStopTime(entry, time) });
    const discardEntry = () => deleteWithUndo('timeEntries', entry, 'Time entry');
    showToast({
      message: `Logged ${formatDuration(minutes)} on “${projectTitle}”`,
      // A timer this short was probably started by mistake.
      action: minutes <= MISTAKE_MAX_MINUTES && { label: 'Discard', onPress: discardEntry },
    });
  }

  async function start(project) {
    haptics.confirm();
    const { isSuccess } = await runStart(project);
    if (isSuccess && entry) showLoggedTime(Date.now());
  }

  async function stop() {
    haptics.confirm();
    const end = Date.now();
    const { isSuccess } = await runStop(entry, end);
    if (isSuccess) showLoggedTime(end);
  }

  return { entry, projectTitle, start, stop };
}
