import { groupItems, sortItems } from '../utils/collections';
import { memoizeByReference } from '../utils/memoizeByReference';
import { listLiveRecords } from './records/selectors';
import { HOUR_MS, MINUTE_MS } from './timeEntries';

export const LONG_TIMER_MS = 12 * HOUR_MS;

export const INVALID_END_MESSAGE = 'The end must be after the start.';

export const hasValidEnd = ({ start, end }) => end === null || end > start;

const groupEntriesByOwner = memoizeByReference((table) =>
  groupItems(listLiveRecords(table), (entry) => entry.ownerId),
);

/** The user's loaded entries. Deleted projects count: a timer there must still be stoppable. */
export const selectOwnEntries = memoizeByReference((state) =>
  Object.values(state.partitions).flatMap(
    ({ timeEntries }) => (timeEntries && groupEntriesByOwner(timeEntries).get(state.uid)) ?? [],
  ),
);

/** The user's running entries, oldest first. There are several only after working offline. */
export const selectRunningEntries = memoizeByReference((state) =>
  sortItems(
    selectOwnEntries(state).filter((entry) => entry.end === null),
    (entry) => entry.start,
  ),
);

export function selectRunningEntry(state) {
  return selectRunningEntries(state).at(-1);
}

/** The end of `entry` when stopped at `time`. It follows the start even after a clock change. */
export function getStopTime(entry, time) {
  return Math.max(time, entry.start + 1);
}

// The id breaks a tie, so that every device picks the same entry.
const startsAfter = (entry, other) =>
  entry.start === other.start ? entry.id > other.id : entry.start > other.start;

/**
 * The one-timer rule for entries that different devices started: a running entry ends at the next
 * start among one user's `entries`. Returns `[{ entry, end }]`.
 */
export function listSupersededTimers(entries, now) {
  return entries
    .filter((entry) => entry.end === null)
    .flatMap((entry) => {
      const laterStarts = entries
        .filter((other) => startsAfter(other, entry) && (other.end === null || other.start <= now))
        .map((other) => other.start);
      if (laterStarts.length === 0) return [];
      return [{ entry, end: getStopTime(entry, Math.min(...laterStarts)) }];
    });
}

/** Another of `entries` that shares time with `entry`. A running entry has no upper bound. */
export function findOverlappingEntry(entries, entry) {
  // Seconds are not shown, so an entry may start in the minute in which another ends.
  const toMinute = (time) => (time === null ? Infinity : Math.floor(time / MINUTE_MS));
  return entries.find(
    (other) =>
      other.id !== entry.id &&
      toMinute(other.start) < toMinute(entry.end) &&
      toMinute(entry.start) < toMinute(other.end),
  );
}
