import { countMinutes, formatDuration } from '../../../domain/timeEntries';
import { getStopTime, selectRunningEntry } from '../../../domain/timers';
import { useCommand } from '../../../hooks/useCommand';
import { useSelector } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { selectProjectTitle, startTimer, stopTimer } from '../services/timeCommands';

function selectTimer(state) {
  const entry = selectRunningEntry(state);
  return { entry, projectTitle: entry && selectProjectTitle(state, entry.projectId) };
}

/** The user's running `entry`, if any, its `projectTitle`, and the actions of the timer buttons. */
export function useTimer() {
  const { entry, projectTitle } = useSelector(selectTimer);
  const { haptics } = useServices().device;
  const showToast = useToast();
  const runStart = useCommand(startTimer);
  const runStop = useCommand(stopTimer);

  function showLoggedTime(time) {
    const minutes = countMinutes({ start: entry.start, end: getStopTime(entry, time) });
    showToast({ message: `Logged ${formatDuration(minutes)} on “${projectTitle}”` });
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
