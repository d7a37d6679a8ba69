import { selectCompany, selectRecords } from '../../domain/records/selectors';
import { commitProject, commitTask, commitUpdate } from '../../tests/support/sampleCommands';
import { MIN_BACKLOG_LENGTH } from '../../tests/support/simulation/createSimulatedPhone';
import { createFirestoreError } from '../../tests/support/simulation/createSimulatedServer';
import {
  advanceTime,
  createSimulation,
  PROJECT_IDS,
} from '../../tests/support/simulation/createSimulation';
import { INITIAL_RECONNECT_DELAY_MS, RESPONSE_TIMEOUT_MS } from './createResponseMonitor';
import { INITIAL_STALL_TIMEOUT_MS } from './createStallTimer';

const [projectId] = PROJECT_IDS;
let server;
let putRecord;
let phone;

const getStatus = () => phone.app.sync.status.getState();
const getState = () => phone.app.store.getState();
const listTitles = () => selectRecords(getState(), 'tasks', projectId).map((task) => task.title);
const listServerTitles = () =>
  [...server.documents].filter(([path]) => path.includes('/tasks/')).map(([, task]) => task.title);
const listFailures = () => getState().outbox.map((entry) => entry.failure);
const findListener = (collection) =>
  [...phone.app.remote.listeners].find(({ query }) => query.collection === collection);
const putTask = (title) => putRecord('tasks', { id: title, projectId, title, position: 1 });

async function reconnectPhone() {
  phone.setReachable(true);
  await advanceTime(2000, 100);
}

beforeEach(async () => {
  ({
    server,
    putRecord,
    phones: [phone],
  } = createSimulation());
  await phone.launch();
  await advanceTime(200);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('sending', () => {
  test('commands saved offline go out in one batch on reconnect', async () => {
    const commitBatch = jest.spyOn(server, 'commitBatch');
    phone.setReachable(false);
    await commitTask(phone.app, projectId, 'First');
    await commitTask(phone.app, projectId, 'Second');

    await reconnectPhone();

    expect(listServerTitles()).toEqual(['First', 'Second']);
    expect(commitBatch).toHaveBeenCalledTimes(1);
  });

  test('a backlog goes out with the listeners paused, and they resume afterwards', async () => {
    const listenerCounts = [];
    server.subscribe(() => listenerCounts.push(phone.app.remote.listeners.size));
    phone.setReachable(false);
    for (let index = 0; index < MIN_BACKLOG_LENGTH; index += 1)
      await commitTask(phone.app, projectId);

    await reconnectPhone();

    expect(listenerCounts).toEqual([0]);
    expect(getStatus().isLive).toBe(true);
  });

  test('a transient error is retried and never marks the command failed', async () => {
    jest.spyOn(server, 'commitBatch').mockImplementationOnce(() => {
      throw createFirestoreError('unavailable');
    });

    await commitTask(phone.app, projectId);
    await advanceTime(2000);

    expect(listServerTitles()).toEqual(['Chase walls']);
  });

  test('a lost acknowledgement is resent without help from the user', async () => {
    phone.network.isAcknowledgementLost = jest.fn().mockReturnValueOnce(true);

    await commitTask(phone.app, projectId);
    await advanceTime(RESPONSE_TIMEOUT_MS + INITIAL_RECONNECT_DELAY_MS + 5000);

    expect(getState().outbox).toEqual([]);
  });
});

describe('a refused command', () => {
  beforeEach(() => {
    server.isRefused = (record) => record.title === 'Refused';
    phone.setReachable(false);
  });

  test('is marked failed and keeps its data', async () => {
    await commitTask(phone.app, projectId, 'Refused');

    await reconnectPhone();

    expect(listFailures()).toEqual(['refused']);
    expect(listTitles()).toEqual(['Refused']);
  });

  test('does not hold back the others of its batch', async () => {
    for (const title of ['Before', 'Refused', 'After'])
      await commitTask(phone.app, projectId, title);

    await reconnectPhone();

    expect(listServerTitles()).toEqual(['Before', 'After']);
  });

  test('holds back the commands that depend on it', async () => {
    const project = await commitProject(phone.app, 'Refused');
    await commitTask(phone.app, project.id);

    await reconnectPhone();

    expect(listFailures()).toEqual(['refused', null]);
    expect(listServerTitles()).toEqual([]);
  });

  test('is sent with its dependents when a retry succeeds', async () => {
    const task = await commitTask(phone.app, projectId, 'Refused');
    await commitUpdate(phone.app, 'tasks', task, { due: '2027-02-01' });
    await reconnectPhone();
    server.isRefused = () => false;

    await phone.app.store.setEntryFailure(getState().outbox[0], null);
    await advanceTime(500);

    expect(server.history.at(-1).next).toMatchObject({ title: 'Refused', due: '2027-02-01' });
  });

  test('is not marked failed when the session ended before the denial arrived', async () => {
    await reconnectPhone();
    await commitTask(phone.app, projectId, 'Refused');

    phone.app.sync.stop();
    await advanceTime(500);

    expect(listFailures()).toEqual([null]);
  });
});

describe('receiving', () => {
  test('an empty cached snapshot deletes nothing', async () => {
    const snapshot = { records: [], listIds: () => [], isFromCache: true, hasPendingWrites: false };

    phone.app.remote.listeners.forEach((listener) => listener.onNext(snapshot));
    await advanceTime(100);

    expect(selectCompany(getState()).name).toBe('Ashby');
  });

  test('a listener that errors resubscribes', async () => {
    phone.app.remote.failListener(findListener('tasks'), 'internal');

    putTask('Remote');
    await advanceTime(2000);

    expect(listTitles()).toEqual(['Remote']);
  });

  test('a listener that died silently is replaced on foreground', async () => {
    phone.app.remote.listeners.delete(findListener('tasks'));
    putTask('Remote');

    phone.enterForeground();
    await advanceTime(1000);

    expect(listTitles()).toEqual(['Remote']);
  });

  test('a first download of several pages reports isDownloading until it ends', async () => {
    ['First', 'Second', 'Third', 'Fourth'].forEach(putTask);
    await phone.app.store.updateCache((cache) => cache.saveCursors({}));
    const values = new Set();
    phone.app.sync.status.subscribe(({ isDownloading }) => values.add(isDownloading));

    phone.app.sync.resync();
    await advanceTime(1000, 10);

    expect(values).toContain(true);
    expect(getStatus().isDownloading).toBe(false);
  });

  test('one listener that never gets its answer restarts the connection', async () => {
    findListener('tasks').onNext({ records: [], isFromCache: true, hasPendingWrites: false });
    await advanceTime(100);
    expect(getStatus().isLive).toBe(false);

    await advanceTime(INITIAL_STALL_TIMEOUT_MS + 1000);

    expect(getStatus().isLive).toBe(true);
  });

  test('a relaunch asks only for what changed since the saved cursor', async () => {
    putTask('Remote');
    await advanceTime(100);

    await phone.launch();
    await advanceTime(100);

    expect(findListener('tasks').query.changedAfter).toBeGreaterThan(Date.now() - 6000);
  });

  test('a snapshot with pending writes does not advance the cursor', async () => {
    const initialCursor = phone.app.store.getCursors().tasks;
    putTask('Remote');
    const records = [[...server.documents.values()].at(-1)];

    findListener('tasks').onNext({ records, isFromCache: false, hasPendingWrites: true });
    await advanceTime(0, 1);

    expect(listTitles()).toEqual(['Remote']);
    expect(phone.app.store.getCursors().tasks).toBe(initialCursor);
  });

  test('records that did not fit on a full disk arrive once there is room', async () => {
    phone.disk.capacityBytes = 0;
    putTask('Remote');
    await advanceTime(200);
    expect(getStatus().isStorageFull).toBe(true);

    phone.disk.capacityBytes = Infinity;
    await advanceTime(3000);

    expect(listTitles()).toEqual(['Remote']);
    expect(getStatus().isStorageFull).toBe(false);
  });
});

describe('isOffline', () => {
  test('is true at once in airplane mode', () => {
    phone.setReachable(false);

    expect(getStatus().isOffline).toBe(true);
  });

  test('is true when the phone is connected but a write gets no answer', async () => {
    phone.setReachable(false, { isDetected: false });

    await commitTask(phone.app, projectId);
    await advanceTime(RESPONSE_TIMEOUT_MS + 500);

    expect(getStatus().isOffline).toBe(true);
  });

  test('is false again once Firestore answers', async () => {
    phone.setReachable(false, { isDetected: false });
    await phone.launch();
    await advanceTime(RESPONSE_TIMEOUT_MS + 500);

    await reconnectPhone();

    expect(getStatus()).toMatchObject({ isOffline: false, isLive: true });
  });
});
