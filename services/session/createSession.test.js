import { createDevServices } from '../../dev/createDevServices';
import { createDevSettings } from '../../dev/devSettings';
import { selectCompany, selectRecords } from '../../domain/records/selectors';
import { registerCleanup } from '../../tests/support/cleanup';
import { createMemoryStorage } from '../../tests/support/createMemoryStorage';
import { createHeadlessDevice } from '../../tests/support/device/createHeadlessDevice';
import { commitTask } from '../../tests/support/sampleCommands';
import { createSimulatedRemote } from '../../tests/support/simulation/createSimulatedRemote';
import {
  advanceTime,
  createSimulation,
  PROJECT_IDS,
} from '../../tests/support/simulation/createSimulation';
import { RESPONSE_TIMEOUT_MS } from '../sync/createResponseMonitor';
import { createSession } from './createSession';

const OWNER = { uid: 'owner-1', email: 'robin@example.com' };
const OTHER_USER = { uid: 'other-1', email: 'sam@example.com' };
const [projectId] = PROJECT_IDS;

let server;
let network;
let services;
let session;
let notifyAuthListener;

const getWorkspace = () => session.state.getState().workspace;
const listTasks = () => selectRecords(getWorkspace().store.getState(), 'tasks', projectId);
const countServerTasks = () =>
  [...server.documents.keys()].filter((path) => path.includes('/tasks/')).length;

/** Starts the app. Firebase Auth stays silent until `setAuthUser`. */
async function launchApp() {
  await session?.stop();
  session = createSession(services);
  session.start();
  await advanceTime(0, 1);
}

async function setAuthUser(account) {
  notifyAuthListener(account);
  await advanceTime(1000);
}

async function addUnsyncedTask() {
  network.isReachable = false;
  await commitTask(getWorkspace(), projectId);
}

beforeEach(async () => {
  ({ server } = createSimulation({ phoneCount: 0 }));
  network = { isReachable: true, getDelay: () => 10, isAcknowledgementLost: () => false };
  const auth = {
    subscribe(listener) {
      notifyAuthListener = listener;
      return jest.fn();
    },
    signOut: async () => notifyAuthListener(null),
  };
  services = createDevServices({
    backend: { auth, remote: createSimulatedRemote(server, network) },
    asyncStorage: createMemoryStorage(),
    device: createHeadlessDevice(),
    settings: createDevSettings(),
  });
  session = null;
  await launchApp();
  await setAuthUser(OWNER);
  registerCleanup(() => session.stop().then(jest.useRealTimers));
});

describe('a launch while Firebase Auth hangs', () => {
  test('shows the stored data at once', async () => {
    await launchApp();

    expect(selectCompany(getWorkspace().store.getState()).name).toBe('Ashby');
  });

  test('reports offline', async () => {
    await launchApp();

    await advanceTime(RESPONSE_TIMEOUT_MS);

    expect(getWorkspace().sync.status.getState().isOffline).toBe(true);
  });

  test('sends nothing', async () => {
    await launchApp();

    await commitTask(getWorkspace(), projectId);
    await advanceTime(60000);

    expect(countServerTasks()).toBe(0);
  });

  test('knows the time of the last sync', async () => {
    const signInTime = Date.now();
    await advanceTime(3600000);

    await launchApp();

    expect(getWorkspace().sync.status.getState().lastSyncedAt).toBeCloseTo(signInTime, -4);
  });
});

describe('an expired session', () => {
  test('is told apart from signing out', async () => {
    await setAuthUser(null);

    expect(session.state.getState()).toMatchObject({ status: 'signedOut', hasExpired: true });
  });

  test('keeps unsynced work, which syncs at the same user’s next sign-in', async () => {
    await addUnsyncedTask();
    await setAuthUser(null);
    await launchApp();

    network.isReachable = true;
    await setAuthUser(OWNER);

    expect(countServerTasks()).toBe(1);
  });
});

test('another user on the phone sees none of the last user’s work', async () => {
  await addUnsyncedTask();
  await session.signOut();

  await setAuthUser(OTHER_USER);

  expect(getWorkspace().store.getState()).toMatchObject({
    outbox: [],
    partitions: { company: {} },
  });
  expect(listTasks()).toEqual([]);
});

test('the reply to a batch sent before sign-out writes nothing to storage', async () => {
  await commitTask(getWorkspace(), projectId);
  await session.signOut();
  const valuesAtSignOut = new Map(services.asyncStorage.values);

  await advanceTime(1000);

  expect(countServerTasks()).toBe(1);
  expect(services.asyncStorage.values).toEqual(valuesAtSignOut);
});

test('erasing local data removes every value of the user', async () => {
  await addUnsyncedTask();

  await session.signOut({ erasesLocalData: true });

  expect([...services.asyncStorage.values.keys()]).toEqual([]);
});

test('signing out removes the files that were made for sharing', async () => {
  const { files } = services.device;
  const uri = await files.writeTemporaryFile('export.zip', 'records');

  await session.signOut();

  expect(files.contents.has(uri)).toBe(false);
});
