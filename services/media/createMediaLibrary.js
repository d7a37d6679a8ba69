import { getMediaProjectId } from '../../domain/mediaKeys';
import { updateRecord } from '../../domain/records/changes';
import { selectTable, selectUser } from '../../domain/records/selectors';
import { UserError } from '../../utils/UserError';
import { createMediaFiles } from './createMediaFiles';
import { createUploadQueue } from './createUploadQueue';
import {
  createJob,
  getPrimaryKey,
  selectIsRecordUnsynced,
  selectJobRecord,
  selectMediaRecord,
} from './uploadJobs';

/**
 * One user's media: files on the phone, their uploads, and downloads of other people's files.
 * With no `mediaStore`, uploads stay queued until a later version of the app has one.
 */
export async function createMediaLibrary(options) {
  const { store, storage, storedKeys, syncStatus, mediaStore, files, reportError } = options;
  const mediaFiles = createMediaFiles({ uid: store.getState().uid, files, storage, storedKeys });
  const queue = await createUploadQueue({ storage, storedKeys, canUpload, upload });
  const listJobs = () => Object.values(queue.status.getState().jobs);
  const downloads = new Map();
  // Keys whose record is still being saved.
  const uncommittedKeys = new Set();

  function canUpload(job) {
    if (!mediaStore || !syncStatus.getState().isLive || uncommittedKeys.has(job.key)) return false;
    const state = store.getState();
    return !selectIsRecordUnsynced(state, job) && !selectJobRecord(state, job)?.deleted;
  }

  async function upload(job, signal) {
    const uri = await mediaFiles.getUri(job.key);
    if (!uri)
      throw Object.assign(new Error(`No local file for key ${job.key}`), { code: 'refused' });
    await mediaStore.put(job.key, { uri, mime: job.mime, signal });

    const primaryKey = getPrimaryKey(job);
    const isSibling = (other) => other.key !== job.key && getPrimaryKey(other) === primaryKey;
    if (listJobs().some(isSibling)) return;
    await store.commit((state) => {
      const { collection, record } = selectMediaRecord(state, primaryKey) ?? {};
      const changes = record ? [updateRecord(collection, record, { uploadState: 'uploaded' })] : [];
      return { label: job.label, changes };
    });
  }

  /** Queues a refused file again, with its thumbnail. */
  async function retryUpload(key) {
    const failedJobs = listJobs().filter(
      (job) => job.state === 'failed' && [job.key, getPrimaryKey(job)].includes(key),
    );
    for (const job of failedJobs) await queue.saveJob({ ...job, state: 'pending' });
    queue.runNow();
  }

  async function discardUpload(key) {
    await queue.removeJob(key);
    await mediaFiles.removeFile(key);
  }

  /**
   * Copies `newFiles` (`{ key, uri, mime }`) into permanent storage, queues their uploads, then
   * commits `command`. A record whose `storageKey` is one of the keys gets its `uploadState` updated.
   */
  async function commitWithFiles(command, newFiles) {
    newFiles.forEach(({ key }) => uncommittedKeys.add(key));
    try {
      for (const file of newFiles) {
        await mediaFiles.importFile(file.key, file.uri);
        await queue.saveJob(createJob(file, command));
      }
      await store.commit(command);
    } catch (error) {
      await Promise.allSettled(newFiles.map(({ key }) => discardUpload(key)));
      throw error;
    } finally {
      newFiles.forEach(({ key }) => uncommittedKeys.delete(key));
    }
    queue.run();
  }

  async function downloadFile(key) {
    try {
      await mediaFiles.downloadFile(key, await mediaStore.getUrl(key));
      return await mediaFiles.getUri(key);
    } finally {
      downloads.delete(key);
    }
  }

  /** A local URI for `key`, downloaded once if needed. Null when it cannot be fetched right now. */
  async function getUri(key) {
    const localUri = await mediaFiles.getUri(key);
    if (localUri || !mediaStore || syncStatus.getState().isOffline) return localUri;
    if (!downloads.has(key)) downloads.set(key, downloadFile(key));
    const [result] = await Promise.allSettled([downloads.get(key)]);
    return result.value ?? null;
  }

  function removeInaccessibleFiles() {
    // Until the server has answered, a missing project may only mean an incomplete cache.
    if (!syncStatus.getState().isLive) return;
    const keptKeys = [...uncommittedKeys, ...listJobs().map((job) => job.key)];
    mediaFiles.removeInaccessibleFiles(store.getState(), keptKeys).catch((error) => {
      if (!(error instanceof UserError)) reportError(error);
    });
  }

  function handleStoreChange(state, previous) {
    if (state.outbox.length < previous.outbox.length) queue.run();
    const mayHaveLostAccess =
      state.outbox === previous.outbox &&
      (selectTable(state, 'projects') !== selectTable(previous, 'projects') ||
        selectUser(state) !== selectUser(previous));
    if (mayHaveLostAccess) removeInaccessibleFiles();
  }

  function handleSyncStatusChange({ isLive }, previous) {
    if (!isLive || previous.isLive) return;
    queue.runNow();
    removeInaccessibleFiles();
  }

  await store.loadProjects(listJobs().flatMap((job) => getMediaProjectId(job.key) ?? []));
  // A deleted record's upload was held for Undo, which a relaunch ends. A failure repeats next time.
  const obsoleteJobs = listJobs().filter((job) => selectJobRecord(store.getState(), job)?.deleted);
  await Promise.allSettled(obsoleteJobs.map((job) => discardUpload(job.key)));

  const unsubscribeCallbacks = [
    store.subscribe(handleStoreChange),
    syncStatus.subscribe(handleSyncStatusChange),
  ];

  return {
    uploads: queue.status,
    commitWithFiles,
    getUri,
    retryUpload,
    resumeUploads: queue.runNow,
    discardUpload,
    removeAllFiles: mediaFiles.removeAllFiles,
    close() {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      queue.close();
    },
  };
}
