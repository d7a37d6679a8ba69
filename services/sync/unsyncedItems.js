import { groupItems } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { formatCount } from '../../utils/text';
import { getPrimaryKey, selectIsRecordUnsynced, selectJobRecord } from '../media/uploadJobs';
import { isEntryFailed, partitionByDependence } from './entryDependencies';

// An item is one row of Sync status: `{ id, label, createdAt, state }` with its `entry` or `jobs`.
// `state` is 'waiting', 'blocked' (by a failed entry), 'failed' or 'local' (there is no MediaStore).

/** One item per file. Until its record has synced, the command's item stands for it. */
function listUploadItems(state, { jobs, hasMediaStore }) {
  const visibleJobs = Object.values(jobs).filter(
    (job) =>
      !selectJobRecord(state, job)?.deleted &&
      (job.state === 'failed' || !selectIsRecordUnsynced(state, job)),
  );
  const pendingState = hasMediaStore ? 'waiting' : 'local';
  return [...groupItems(visibleJobs, getPrimaryKey)].map(([key, fileJobs]) => ({
    id: key,
    label: fileJobs[0].label,
    createdAt: fileJobs[0].createdAt,
    state: fileJobs.some((job) => job.state === 'failed') ? 'failed' : pendingState,
    jobs: fileJobs,
  }));
}

function listEntryItems(entries) {
  const blockedEntries = new Set(partitionByDependence(entries, isEntryFailed).dependent);
  const getPendingState = (entry) => (blockedEntries.has(entry) ? 'blocked' : 'waiting');
  return entries.map((entry) => ({
    id: `entry:${entry.sequence}`,
    label: entry.label,
    createdAt: entry.createdAt,
    state: isEntryFailed(entry) ? 'failed' : getPendingState(entry),
    entry,
  }));
}

/** `uploads` is `{ jobs, hasMediaStore }`. */
export function listUnsyncedItems(state, uploads) {
  return [...listEntryItems(state.outbox), ...listUploadItems(state, uploads)];
}

const countFailedEntries = memoizeByReference((entries) => entries.filter(isEntryFailed).length);

/** Counts the items without building one for each entry, because every screen's banner asks. */
export function countUnsyncedItems(state, uploads) {
  const uploadItems = listUploadItems(state, uploads);
  const countUploads = (itemState) => uploadItems.filter((item) => item.state === itemState).length;
  const failedEntryCount = countFailedEntries(state.outbox);
  return {
    waitingCount: state.outbox.length - failedEntryCount + countUploads('waiting'),
    failedCount: failedEntryCount + countUploads('failed'),
  };
}

export const describeFailedCount = (count) => `${formatCount(count, 'change')} couldn’t sync`;
