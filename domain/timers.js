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

// Seconds are not shown, so an entry may start in the minute in which another ends.
const toMinute = (time) => (time === null ? Infinity : Math.floor(time / MINUTE_MS));

// The id breaks a tie, so that every device picks the same entry.
const compareStarts = (left, right) => left.start - right.start || (left.id > right.id ? 1 : -1);

function findSupersedingEntry(entry, entries, now) {
  return entries
    .filter((other) => other !== entry && compareStarts(other, entry) > 0)
    .filter((other) => other.end === null || other.start <= now)
    .sort(compareStarts)[0];
}

/** A running entry ends at the next start, whether that was timed or typed. */
function listRunningOverlaps(entries, now) {
  return entries
    .filter((entry) => entry.end === null)
    .flatMap((entry) => {
      const nextEntry = findSupersedingEntry(entry, entries, now);
      return nextEntry ? [{ entry, end: getStopTime(entry, nextEntry.start) }] : [];
    });
}

/** A stopped timer ends at the next timer's start. Hours that the user typed are never cut. */
function listStoppedOverlaps(entries) {
  const timers = entries.filter((entry) => entry.isFromTimer).sort(compareStarts);
  return timers
    .slice(0, -1)
    .map((entry, index) => ({ entry, end: getStopTime(entry, timers[index + 1].start) }))
    .filter(({ entry, end }) => entry.end !== null && toMinute(entry.end) > toMinute(end));
}

/**
 * The one-timer rule for one user's `entries`, which overlap only when different devices started
 * them offline. Returns `[{ entry, end }]` for each earlier timer and the time at which it ends.
 */
export function listSupersededTimers(entries, now) {
  return [...listRunningOverlaps(entries, now), ...listStoppedOverlaps(entries)];
}

/** Another of `entries` that shares time with `entry`. A running entry has no upper bound. */
export function findOverlappingEntry(entries, entry) {
  return entries.find(
    (other) =>
      other.id !== entry.id &&
      toMinute(other.start) < toMinute(entry.end) &&
      toMinute(entry.start) < toMinute(other.end),
  );
}
