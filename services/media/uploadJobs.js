import { COLLECTIONS } from '../../domain/collections';
import { getMediaProjectId } from '../../domain/mediaKeys';
import { selectSyncState, selectTable } from '../../domain/records/selectors';

// `job.record` is `{ collection, id, projectId, storageKey }` of the record that names the file.
// A photo has two jobs, for the image and its thumbnail, with the same `job.record`.

export const hasMediaKey = (fields, key) => Object.values(fields).includes(key);

export function createJob({ key, mime }, { label, changes }) {
  const change = changes.find(({ fields }) => hasMediaKey(fields, key));
  const record = change && {
    collection: change.collection,
    id: change.id,
    projectId: change.projectId,
    storageKey: change.fields.storageKey,
  };
  const name = change?.fields.storageKey ? change.fields.name : undefined;
  return { key, mime, name, label, record, createdAt: Date.now(), state: 'pending' };
}

/** The key of the file that the user knows `job` as: for a thumbnail, its photo's. */
export const getPrimaryKey = (job) => job.record?.storageKey ?? job.key;

/** The job's record, also when deleted. Undefined when the phone does not have it. */
export function selectJobRecord(state, { record }) {
  return record && selectTable(state, record.collection, record.projectId)[record.id];
}

/** An upload waits for its record, so a refused command leaves no file on the server. */
export function selectIsRecordUnsynced(state, { record }) {
  return Boolean(record && selectSyncState(state, record.collection, record.id));
}

/** `{ collection, record }` whose `storageKey` is `key`, or undefined. */
export function selectMediaRecord(state, key) {
  for (const collection in COLLECTIONS) {
    if (!COLLECTIONS[collection].fields.uploadState) continue;
    const records = Object.values(selectTable(state, collection, getMediaProjectId(key)));
    const record = records.find(({ storageKey }) => storageKey === key);
    if (record) return { collection, record };
  }
  return undefined;
}
