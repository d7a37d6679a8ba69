import { createLocalStore } from '../../../services/storage/createLocalStore';
import { createUserStorage } from '../../../services/storage/createUserStorage';
import { createSyncEngine } from '../../../services/sync/createSyncEngine';
import { ANDROID_DEFAULT_CAPACITY_BYTES, createMemoryStorage } from '../createMemoryStorage';
import { createSimulatedRemote } from './createSimulatedRemote';

const MAX_STORAGE_DELAY_TICKS = 12;
// Low enough that short schedules also send with the listeners paused.
export const MIN_BACKLOG_LENGTH = 4;

/**
 * One launch's access to `disk`. `takeFault(operation)` returns 'kill', 'error' or undefined for
 * each write. A faulty write stores a random subset; after a kill no call ever returns.
 */
function createFaultyStorage({ disk, random, takeFault, onKill }) {
  let isKilled = false;
  const waitForever = () => new Promise(() => undefined);

  async function waitForDisk() {
    for (let tick = random.getInteger(MAX_STORAGE_DELAY_TICKS); tick > 0; tick -= 1) await null;
    if (isKilled) await waitForever();
  }

  const createWrite = (name) => async (items) => {
    await waitForDisk();
    const fault = takeFault(items);
    if (!fault) return disk[name](items);
    // A write that reports an error has failed for at least one item.
    const failedItem = fault === 'error' ? random.pickItem(items) : null;
    await disk[name](items.filter((item) => item !== failedItem && random.getInteger(2)));
    if (fault === 'error') throw new Error(`Simulated ${name} failure`);
    onKill();
    return waitForever();
  };
  const createRead = (name) => (argument) => waitForDisk().then(() => disk[name](argument));

  return {
    getAllKeys: createRead('getAllKeys'),
    getItem: createRead('getItem'),
    multiGet: createRead('multiGet'),
    multiSet: createWrite('multiSet'),
    multiRemove: createWrite('multiRemove'),
    kill() {
      isKilled = true;
    },
  };
}

/**
 * The real store and sync engine of `uid` on a simulated disk and network. `phone.app` is
 * `{ store, sync, remote }` while the app runs, and null after a kill.
 */
export function createSimulatedPhone({ server, uid, random }) {
  const disk = Object.assign(createMemoryStorage(), {
    capacityBytes: ANDROID_DEFAULT_CAPACITY_BYTES,
  });
  let notifyConnection = null;
  let notifyForeground = null;
  let asyncStorage = null;

  const connectivity = {
    subscribeToConnection(listener) {
      notifyConnection = listener;
      listener(phone.isConnected);
      return () => (notifyConnection = null);
    },
    subscribeToForeground(listener) {
      notifyForeground = listener;
      return () => (notifyForeground = null);
    },
  };

  function kill() {
    asyncStorage?.kill();
    phone.app?.remote.close();
    phone.app?.sync.stop();
    phone.app = null;
  }

  async function launch() {
    kill();
    const takeFault = (items) => phone.takeStorageFault(items);
    asyncStorage = createFaultyStorage({ disk, random, takeFault, onKill: kill });
    const storage = createUserStorage(asyncStorage, uid);
    const storedKeys = await storage.listKeys();
    const getTime = () => Date.now() + phone.clockSkewMs;
    const store = await createLocalStore({ storage, storedKeys, uid, getTime });
    const remote = createSimulatedRemote(server, phone.network);
    const reportError = (error) => phone.reportedErrors.push(error);
    const sync = createSyncEngine({
      store,
      remote,
      connectivity,
      reportError,
      minBacklogLength: MIN_BACKLOG_LENGTH,
    });
    phone.app = { store, sync, remote };
    sync.start();
  }

  /** With `isDetected` false the phone still reports a connection, as on a network that hangs. */
  function setReachable(isReachable, { isDetected = true } = {}) {
    phone.network.isReachable = isReachable;
    phone.app?.remote.restartStreams();
    phone.isConnected = isReachable || !isDetected;
    notifyConnection?.(phone.isConnected);
  }

  const phone = {
    app: null,
    disk,
    isConnected: true,
    clockSkewMs: 0,
    network: { isReachable: true, getDelay: () => 10, isAcknowledgementLost: () => false },
    reportedErrors: [],
    takeStorageFault: () => undefined,
    launch,
    kill,
    setReachable,
    enterForeground: () => notifyForeground?.(),
  };
  return phone;
}
