import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectTable } from '../../../domain/records/selectors';
import {
  findOverlappingEntry,
  getStopTime,
  hasValidEnd,
  INVALID_END_MESSAGE,
  listSupersededTimers,
  selectOwnEntries,
  selectRunningEntries,
} from '../../../domain/timers';
import { getFormatters } from '../../../hooks/useFormatters';
import { UserError } from '../../../utils/UserError';

export function selectProjectTitle(state, projectId) {
  return selectTable(state, 'projects')[projectId]?.title || 'A previous project';
}

const createStopChange = (entry, time) =>
  updateRecord('timeEntries', entry, { end: getStopTime(entry, time) });

/** Starts a timer on `project`, and ends the user's running one at the same moment. */
export function startTimer({ store }, project) {
  return store.commit((state) => {
    const label = `Start timer on “${project.title}”`;
    const runningEntries = selectRunningEntries(state);
    if (runningEntries.at(-1)?.projectId === project.id) return { label, changes: [] };
    const start = Math.max(...runningEntries.map((entry) => entry.start + 1), Date.now());
    return {
      label,
      changes: [
        ...runningEntries.map((entry) => createStopChange(entry, start)),
        createRecord('timeEntries', { projectId: project.id, start, isFromTimer: true }),
      ],
    };
  });
}

/** Ends `entry` at `end`, unless it has been stopped since it was read. */
export function stopTimer({ store }, entry, end = Date.now()) {
  return store.commit((state) => ({
    label: `Stop timer on “${selectProjectTitle(state, entry.projectId)}”`,
    changes: selectRunningEntries(state)
      .filter(({ id }) => id === entry.id)
      .map((runningEntry) => createStopChange(runningEntry, end)),
  }));
}

export function endSupersededTimers({ store }) {
  return store.commit((state) => ({
    label: 'Stop the earlier of two timers',
    changes: listSupersededTimers(selectOwnEntries(state), Date.now()).map(({ entry, end }) =>
      createStopChange(entry, end),
    ),
  }));
}

/** Throws a UserError unless `entry` fits among the user's other entries. */
function assertValidPeriod({ services }, state, entry) {
  if (entry.start > Date.now()) throw new UserError('The start can’t be in the future.');
  if (!hasValidEnd(entry)) throw new UserError(INVALID_END_MESSAGE);
  const other = findOverlappingEntry(selectOwnEntries(state), entry);
  if (!other) return;
  const { formatDateTime, formatTime } = getFormatters(services.device.locale);
  const title = selectProjectTitle(state, other.projectId);
  const endText = other.end === null ? 'now' : formatTime(other.end);
  throw new UserError(
    `This overlaps your time on “${title}” (${formatDateTime(other.start)} to ${endText}).`,
  );
}

export function addTimeEntry(workspace, project, { start, end, note }) {
  return workspace.store.commit((state) => {
    assertValidPeriod(workspace, state, { start, end });
    return {
      label: `Log time on “${project.title}”`,
      changes: [createRecord('timeEntries', { projectId: project.id, start, end, note })],
    };
  });
}

export function updateTimeEntry(workspace, entry, fields) {
  return workspace.store.commit((state) => {
    const current = selectTable(state, 'timeEntries', entry.projectId)[entry.id];
    if ('start' in fields || 'end' in fields) {
      assertValidPeriod(workspace, state, { ...current, ...fields });
    }
    return {
      label: `Edit time on “${selectProjectTitle(state, entry.projectId)}”`,
      changes: [updateRecord('timeEntries', entry, fields)],
    };
  });
}
