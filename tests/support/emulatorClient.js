import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { createDevServices } from '../../dev/createDevServices';
import { createDevSettings } from '../../dev/devSettings';
import { connectToEmulators } from '../../dev/emulators';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createRecordId } from '../../domain/records/changes';
import { selectCompany } from '../../domain/records/selectors';
import { createBackend } from '../../services/firebase/createBackend';
import { openWorkspace } from '../../services/session/openWorkspace';
import { registerCleanup } from './cleanup';
import { createMemoryStorage } from './createMemoryStorage';
import { createHeadlessDevice } from './device/createHeadlessDevice';
import { waitUntil } from './waitUntil';

// Tests provoke refusals on purpose, and the SDK logs each one.
setLogLevel('silent');

/** One phone's services against the emulators, signed in as `account` when given. */
export async function createEmulatorClient({
  account,
  device = createHeadlessDevice(),
  asyncStorage = createMemoryStorage(),
  firestorePort,
} = {}) {
  const handles = connectToEmulators({
    persistence: inMemoryPersistence,
    appName: createRecordId(),
    firestorePort,
  });
  registerCleanup(() => deleteApp(handles.app));
  const settings = createDevSettings();
  const services = createDevServices({
    backend: createBackend(handles),
    asyncStorage,
    device,
    settings,
    getSampleUrl: () => null,
  });
  if (account)
    await services.backend.auth.signIn({ email: account.email, password: TEST_PASSWORD });
  return { handles, services, settings };
}

export function waitUntilSynced({ store, sync }) {
  return waitUntil(
    () => sync.status.getState().isLive && store.getState().outbox.every((entry) => entry.failure),
  );
}

/** A phone with no screen: the workspace of `account`, synced, plus the client's `settings`. */
export async function openSyncedWorkspace(account, options) {
  const { handles, services, settings } = await createEmulatorClient({ account, ...options });
  const workspace = await openWorkspace(services, account.uid);
  registerCleanup(workspace.close);
  workspace.sync.start();
  await waitUntil(() => selectCompany(workspace.store.getState()));
  await waitUntilSynced(workspace);
  return { ...workspace, handles, settings };
}
