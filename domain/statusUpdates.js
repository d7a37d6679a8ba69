import { memoizeByReference } from '../utils/memoizeByReference';
import { createRecord } from './records/changes';
import { selectTable } from './records/selectors';

function isNewer(update, other) {
  if (update.changedAt !== other.changedAt) return update.changedAt > other.changedAt;
  return update.ownerId > other.ownerId;
}

/** Maps each task or checklist item id to its newest update in a `statusUpdates` table. */
export const indexNewestUpdates = memoizeByReference((table) => {
  const newestUpdates = new Map();
  for (const update of Object.values(table)) {
    const newest = newestUpdates.get(update.recordId);
    if (!newest || isNewer(update, newest)) newestUpdates.set(update.recordId, update);
  }
  return newestUpdates;
});

/** The update that decides the status of `record`. Its `ownerId` and `changedAt` say who and when. */
export function selectNewestUpdate(state, record) {
  return indexNewestUpdates(selectTable(state, 'statusUpdates', record.projectId)).get(record.id);
}

export function selectStatus(state, record) {
  return selectNewestUpdate(state, record)?.status ?? 'todo';
}

/** The change that sets the status of a task or checklist item through the user's own update. */
export function createStatusChange(state, record, status, now = Date.now()) {
  const id = `${record.id}_${state.uid}`;
  const changedAt = Math.max(now, (selectNewestUpdate(state, record)?.changedAt ?? 0) + 1);
  const startedAt = selectTable(state, 'statusUpdates', record.projectId)[id]?.startedAt ?? null;
  return createRecord('statusUpdates', {
    id,
    projectId: record.projectId,
    recordId: record.id,
    status,
    changedAt,
    startedAt: startedAt ?? (status === 'doing' ? changedAt : null),
  });
}
