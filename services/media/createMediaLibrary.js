import { getMediaProjectId } from '../../domain/mediaKeys';
import { updateRecord } from '../../domain/records/changes';
import { selectTable } from '../../domain/records/selectors';
import { StorageWriteError } from '../storage/createUserStorage';
import { createUploadQueue } from './createUploadQueue';

/** One user's media: files on the phone, their uploads, and downloads of other people's files. */
export async function createMediaLibrary({ store, storage, syncStatus, mediaStore, files }) {
  const directory = `media/${store.getState().uid}`;
  const getPath = (key) => `${directory}/${key}`;
  const downloads = new Map();
  // Keys whose record is still being saved.
  const uncommittedKeys = new Set();

  async function markUploaded({ key, label, record: reference }) {
    const { collection, id, projectId } = reference;
    await store.loadProjects([projectId]);
    await store.commit((state) => {
      const record = selectTable(state, collection, projectId)[id];
      const isCurrent = record?.storageKey === key;
      return {
        label,
        changes: isCurrent ? [updateRecord(collection, record, { uploadState: 'uploaded' })] : [],
      };
    });
  }

  async function upload(job) {
    const uri = await files.getUri(getPath(job.key));
    if (!uri)
      throw Object.assign(new Error(`No local file for key ${job.key}`), { code: 'refused' });
    await mediaStore.put(job.key, { uri, mime: job.mime });
    if (job.record) await markUploaded(job);
  }

  function canUpload({ key }) {
    if (!mediaStore || !syncStatus.getState().isLive || uncommittedKeys.has(key)) return false;
    // The media server authorizes by project, so a new project must reach Firestore first.
    const project = selectTable(store.getState(), 'projects')[getMediaProjectId(key)];
    return !project || project.serverUpdatedAt !== undefined;
  }

  const queue = await createUploadQueue({ storage, upload, canUpload });

  async function discardUpload(key) {
    await queue.removeJob(key);
    await files.remove(getPath(key));
  }

  async function importFile({ key, uri, mime }, { label, changes }) {
    await files.importFile(uri, getPath(key)).catch((error) => {
      throw new StorageWriteError(error);
    });
    const change = changes.find(({ fields }) => fields.storageKey === key);
    const record = change
      ? { collection: change.collection, id: change.id, projectId: change.projectId }
      : null;
    await queue.saveJob({ key, mime, label, record, createdAt: Date.now(), state: 'pending' });
  }

  /**
   * Copies `mediaFiles` (`{ key, uri, mime }`) into permanent storage, queues their uploads, then
   * commits `command`. A record whose `storageKey` is one of the keys gets its `uploadState` updated.
   */
  async function commitWithFiles(command, mediaFiles) {
    mediaFiles.forEach(({ key }) => uncommittedKeys.add(key));
    try {
      for (const file of mediaFiles) await importFile(file, command);
      await store.commit(command);
    } catch (error) {
      await Promise.all(mediaFiles.map(({ key }) => discardUpload(key)));
      throw error;
    } finally {
      mediaFiles.forEach(({ key }) => uncommittedKeys.delete(key));
    }
    queue.run();
  }

  async function downloadFile(key) {
    try {
      await files.download(await mediaStore.getUrl(key), getPath(key));
      return await files.getUri(getPath(key));
    } finally {
      downloads.delete(key);
    }
  }

  /** A local URI for `key`, downloaded once if needed. Null when it cannot be fetched right now. */
  async function getUri(key) {
    const localUri = await files.getUri(getPath(key));
    if (localUri || !mediaStore || syncStatus.getState().isOffline) return localUri;
    if (!downloads.has(key)) downloads.set(key, downloadFile(key));
    const [result] = await Promise.allSettled([downloads.get(key)]);
    return result.value ?? null;
  }

  const unsubscribeCallbacks = [
    store.subscribe(
      (state, previous) => state.outbox.length < previous.outbox.length && queue.run(),
    ),
    syncStatus.subscribe((state, previous) => {
      if (state.isLive === previous.isLive) return;
      queue.cancelRetries();
      queue.run();
    }),
  ];

  return {
    uploads: queue.status,
    commitWithFiles,
    getUri,
    retryUpload: queue.retryJob,
    discardUpload,
    removeAllFiles: () => files.removeDirectory(directory),
    close() {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      queue.cancelRetries();
    },
  };
}
