import { createMediaLibrary } from '../media/createMediaLibrary';
import { createLocalStore } from '../storage/createLocalStore';
import { createUserStorage } from '../storage/createUserStorage';
import { createSyncEngine } from '../sync/createSyncEngine';
import { persistLastSyncTime } from '../sync/persistLastSyncTime';

/** Opens one user's local data. Commands receive the result as their first argument. */
export async function openWorkspace(services, uid) {
  const { backend, device, mediaStore, crashReporter } = services;
  const storage = createUserStorage(services.asyncStorage, uid);
  const storedKeys = await storage.listKeys();
  const store = await createLocalStore({ storage, storedKeys, uid });
  const sync = createSyncEngine({
    store,
    remote: backend.remote,
    connectivity: device.connectivity,
    reportError: crashReporter.reportError,
  });
  const stopPersistingSyncTime = await persistLastSyncTime({ storage, status: sync.status });
  const media = await createMediaLibrary({
    store,
    storage,
    storedKeys,
    syncStatus: sync.status,
    mediaStore,
    files: device.files,
    reportError: crashReporter.reportError,
  });

  function close() {
    sync.stop();
    stopPersistingSyncTime();
    media.close();
    storage.close();
  }

  return { uid, services, storage, store, sync, media, close };
}
