import { selectMemberName } from '../../../domain/members';
import { selectProjectProgress } from '../../../domain/projectProgress';
import { selectRecords } from '../../../domain/records/selectors';
import { formatCount } from '../../../utils/text';

/** Messages about what closing would leave unfinished. None of it blocks the close. */
export function selectCloseWarnings(state, projectId) {
  const { doneCount, totalCount } = selectProjectProgress(state, projectId);
  const taskWarnings =
    doneCount < totalCount
      ? [`${formatCount(totalCount - doneCount, 'task isn’t', 'tasks aren’t')} done.`]
      : [];
  // Closing stops the owner's timer, but only its author can stop anyone else's.
  const runningMemberIds = selectRecords(state, 'timeEntries', projectId)
    .filter((entry) => entry.end === null && entry.ownerId !== state.uid)
    .map((entry) => entry.ownerId);
  const timerWarnings = [...new Set(runningMemberIds)].map(
    (memberId) => `${selectMemberName(state, memberId)} still has a timer running.`,
  );
  return [...taskWarnings, ...timerWarnings];
}
