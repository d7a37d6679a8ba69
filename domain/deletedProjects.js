import { sortItems } from '../utils/collections';
import { memoizeByReference } from '../utils/memoizeByReference';
import { selectTable } from './records/selectors';

/** functions/purge.js enforces the same period on the server. */
export const RETENTION_DAY_COUNT = 30;
const DAY_MS = 86400000;

const listRestorableProjects = memoizeByReference((table) =>
  sortItems(
    Object.values(table).filter((project) => project.deleted && !project.purged),
    (project) => -project.deletedAt,
  ),
);

/** Deleted projects that can still be restored, the most recently deleted first. */
export function selectDeletedProjects(state) {
  return listRestorableProjects(selectTable(state, 'projects'));
}

/** From 30 down to 0, where the next daily purge removes the project. */
export function countDaysUntilPurge({ deletedAt }, now = Date.now()) {
  // `deletedAt` is server time, which can be ahead of this device's clock.
  const elapsedDayCount = Math.max(0, Math.floor((now - deletedAt) / DAY_MS));
  return Math.max(0, RETENTION_DAY_COUNT - elapsedDayCount);
}
