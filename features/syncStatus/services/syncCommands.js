import { COLLECTIONS } from '../../../domain/collections';
import { updateRecord } from '../../../domain/records/changes';
import { selectCompany } from '../../../domain/records/selectors';
import { getPrimaryKey, hasMediaKey, selectMediaRecord } from '../../../services/media/uploadJobs';
import { partitionByDependence } from '../../../services/sync/entryDependencies';
import { splitFileName } from '../../files/services/fileTypes';
import { shareMedia } from '../../files/services/shareMedia';

// `item` is as in services/sync/unsyncedItems.js.

/** The later entries that cannot be sent without `entry`. */
export function listDependentEntries(state, entry) {
  const isRoot = (other) => other.sequence === entry.sequence;
  return partitionByDependence(state.outbox, isRoot).dependent;
}

function listEntryJobs(media, entries) {
  const records = entries.flatMap((entry) => entry.patches).map((patch) => patch.record);
  return Object.values(media.uploads.getState().jobs).filter((job) =>
    records.some((record) => hasMediaKey(record, job.key)),
  );
}

/** The item's files that exist only on this phone, as `{ key, mime, name }`, without thumbnails. */
export function listItemFiles({ media }, item) {
  const jobs = item.jobs ?? listEntryJobs(media, [item.entry]);
  return [...new Set(jobs.map(getPrimaryKey))].map((key) => {
    const { mime, name } = jobs.find((job) => job.key === key) ?? jobs[0];
    return { key, mime, name };
  });
}

export function shareItemFile(workspace, { key, mime, name = 'Photo' }) {
  const { baseName } = splitFileName(name);
  const { extension } = splitFileName(key);
  return shareMedia(workspace, { storageKey: key, mime, baseName, extension });
}

export function syncNow({ sync, media }) {
  media.resumeUploads();
  return sync.resync();
}

export const canRetryItem = (item) =>
  item.state === 'failed' && item.entry?.failure !== 'unreadable';

export async function retryItems({ store, media }, items) {
  for (const { id, entry } of items) {
    await (entry ? store.setEntryFailure(entry, null) : media.retryUpload(id));
  }
}

async function discardEntry({ store, media }, entry) {
  const dependentEntries = listDependentEntries(store.getState(), entry);
  // The failed entry goes last: if the app is killed midway, it still holds the rest back.
  for (const job of listEntryJobs(media, [entry, ...dependentEntries]))
    await media.discardUpload(job.key);
  await store.discardEntries(dependentEntries);
  await store.discardEntries([entry]);
}

/** Without its file a record would show as pending on every phone, so its use of `key` goes too. */
function listDetachChanges(state, key) {
  const company = selectCompany(state);
  if (company?.logoKey === key) return [updateRecord('companies', company, { logoKey: null })];
  const { collection, record } = selectMediaRecord(state, key) ?? {};
  if (!record) return [];
  const fields = COLLECTIONS[collection].fields.deleted ? { deleted: true } : { storageKey: null };
  return [updateRecord(collection, record, fields)];
}

async function discardUploads({ store, media }, { id: key, label, jobs }) {
  await store.commit((state) => ({
    label: `Discard: ${label}`,
    changes: listDetachChanges(state, key),
  }));
  for (const job of jobs) await media.discardUpload(job.key);
}

export function discardItem(workspace, item) {
  return item.entry ? discardEntry(workspace, item.entry) : discardUploads(workspace, item);
}
