import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { UserError } from '../../utils/UserError';
import { StorageWriteError } from '../storage/createUserStorage';
import { createListenerGroup } from './createListenerGroup';
import { createPusher } from './createPusher';
import { createResponseMonitor } from './createResponseMonitor';
import { createStallTimer } from './createStallTimer';
import { listSendableEntries } from './entryDependencies';
import { selectSyncScope } from './queries';

const RESYNC_DEBOUNCE_MS = 300;
// The SDK spends most of a large batch's time updating listeners, so they pause for this many entries.
const MIN_BACKLOG_LENGTH = 100;

// Firestore errors carry a code and are retried. These codes, or none, mean a defect.
const DEFECT_CODES = [undefined, 'failed-precondition', 'client-failed'];

/**
 * Syncs `store` with `remote` between `start()` and `stop()`. `status` is a zustand store of
 * `{ isOffline, isLive, isDownloading, hasConfirmedUser, isStorageFull, lastSyncedAt }`.
 */
export function createSyncEngine(options) {
  const {
    store,
    remote,
    connectivity,
    reportError,
    minBacklogLength = MIN_BACKLOG_LENGTH,
  } = options;
  const status = createStore(() => ({
    isOffline: false,
    isLive: false,
    isDownloading: false,
    hasConfirmedUser: false,
    isStorageFull: false,
    lastSyncedAt: null,
  }));
  const enqueueNetworkTask = createTaskQueue();
  let unsubscribeCallbacks = null;
  let isStarted = false;
  let isConnected = true;
  let isListening = false;
  let isSendingBacklog = false;
  let isPusherWaiting = false;
  let resyncTimer = null;

  const monitor = createResponseMonitor({ onTimeout: updateStatus, onReconnectDue: resync });
  const stallTimer = createStallTimer(resync);
  const listeners = createListenerGroup({
    store,
    remote,
    onError: handleError,
    onStatusChange(query, listenerStatus) {
      if (query.collection === 'users' && listenerStatus === 'live')
        status.setState({ hasConfirmedUser: true });
      updateStatus();
      pusher.push();
    },
  });
  const pusher = createPusher({
    store,
    remote,
    canPush: () => isSendingBacklog || listeners.hasPulled(),
    onError: handleError,
    onWaitingChange(value) {
      isPusherWaiting = value;
      updateStatus();
    },
    onQueueLength(length) {
      if (length > 0 && length < minBacklogLength) return;
      isSendingBacklog = length > 0;
      if (updateListeners()) updateStatus();
    },
  });

  function handleError(error) {
    if (error instanceof StorageWriteError) status.setState({ isStorageFull: true });
    if (!(error instanceof UserError) && DEFECT_CODES.includes(error.code)) reportError(error);
    if (error.code === 'client-failed') scheduleResync();
  }

  function updateStatus() {
    const hasAnswered = isSendingBacklog || listeners.hasStatus('live');
    monitor.setWaiting(Boolean(unsubscribeCallbacks) && (isPusherWaiting || !hasAnswered));
    const hasPulled = listeners.hasPulled();
    const isDownloading = listeners.hasStatus('downloading');
    stallTimer.update({
      isWaiting: listeners.hasStatus('live') && !hasPulled && !isDownloading,
      hasPulled,
    });
    const isLive = hasPulled && !monitor.hasTimedOut();
    const isSynced = isLive && listSendableEntries(store.getState().outbox).length === 0;
    status.setState({
      isOffline: !isConnected || monitor.hasTimedOut(),
      isLive,
      isDownloading,
      ...(isSynced && { lastSyncedAt: Date.now() }),
      ...(isSynced && !listeners.hasStatus('failed') && { isStorageFull: false }),
    });
  }

  const updateListeners = () =>
    listeners.setScope(isListening && !isSendingBacklog ? selectSyncScope(store.getState()) : null);

  function setListening(value) {
    isListening = value;
    isSendingBacklog = false;
    pusher.cancelRetry();
    updateListeners();
    updateStatus();
  }

  /** Restarts the connection and the listeners, which can be dead after backgrounding. */
  function resync() {
    return enqueueNetworkTask(async () => {
      if (!isStarted) return;
      setListening(false);
      await remote.setNetworkEnabled(false);
      if (!isConnected) return;
      await remote.setNetworkEnabled(true);
      if (isStarted && isConnected) setListening(true);
    }).catch(handleError);
  }

  function scheduleResync() {
    clearTimeout(resyncTimer);
    if (isStarted) resyncTimer = setTimeout(resync, RESYNC_DEBOUNCE_MS);
  }

  function stopListeningAndResync() {
    setListening(false);
    resync();
  }

  function handleConnectionChange(value) {
    if (value === isConnected) return;
    isConnected = value;
    if (isConnected) scheduleResync();
    else stopListeningAndResync();
  }

  function handleStoreChange(state, previousState) {
    // The cursors were reset; running listeners must not advance them again.
    if (state.recoveryCount !== previousState.recoveryCount) stopListeningAndResync();
    const hasOutboxChanged = state.outbox !== previousState.outbox;
    if (updateListeners() || hasOutboxChanged) updateStatus();
    if (hasOutboxChanged) pusher.push();
  }

  /** Reports `isOffline` while Firebase Auth has yet to confirm the session. Sends nothing. */
  function watchConnection() {
    unsubscribeCallbacks ??= [
      store.subscribe(handleStoreChange),
      connectivity.subscribeToConnection(handleConnectionChange),
      connectivity.subscribeToForeground(scheduleResync),
    ];
    updateStatus();
  }

  function start() {
    if (isStarted) return;
    watchConnection();
    isStarted = true;
    resync();
  }

  function stop() {
    unsubscribeCallbacks?.forEach((unsubscribe) => unsubscribe());
    unsubscribeCallbacks = null;
    isStarted = false;
    clearTimeout(resyncTimer);
    setListening(false);
  }

  return { status, watchConnection, start, stop, resync };
}
