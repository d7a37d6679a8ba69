import { createMediaLibrary } from '../media/createMediaLibrary';
import { createLocalStore } from '../storage/createLocalStore';
import { createUserStorage } from '../storage/createUserStorage';
import { createSyncEngine } from '../sync/createSyncEngine';

/** Opens one user's local data. Commands receive the result as their first argument. */
export async function openWorkspace(services, uid) {
  const { backend, device, mediaStore, crashReporter } = services;
  const storage = createUserStorage(services.asyncStorage, uid);
  const store = await createLocalStore({ storage, uid });
  const sync = createSyncEngine({
    store,
    remote: backend.remote,
    connectivity: device.connectivity,
    reportError: crashReporter.reportError,
  });
  const media = await createMediaLibrary({
    store,
    storage,
    syncStatus: sync.status,
    mediaStore,
    files: device.files,
  });

  function close() {
    sync.stop();
    media.close();
  }

  return { uid, services, storage, store, sync, media, close };
}
