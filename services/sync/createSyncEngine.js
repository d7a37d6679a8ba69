import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { StorageWriteError } from '../storage/createUserStorage';
import { createListener } from './createListener';
import { createPusher } from './createPusher';
import { listSyncQueries, selectSyncScope } from './queries';

// How long Firestore may stay silent on a connected phone before the app reports it offline.
const RESPONSE_TIMEOUT_MS = 6000;
const RESYNC_DEBOUNCE_MS = 300;

/**
 * Syncs `store` with `remote` between `start()` and `stop()`. `status` is a zustand store of
 * `{ isOffline, isLive, hasConfirmedUser, isStorageFull, lastSyncedAt }`.
 */
export function createSyncEngine({ store, remote, connectivity, reportError }) {
  const status = createStore(() => ({
    isOffline: false,
    isLive: false,
    hasConfirmedUser: false,
    isStorageFull: false,
    lastSyncedAt: null,
  }));
  const listeners = new Map();
  const enqueueNetworkTask = createTaskQueue();
  let unsubscribeCallbacks = null;
  let scope = null;
  let isConnected = true;
  let isListening = false;
  let isSending = false;
  let silenceTimer = null;
  let isSilent = false;
  let resyncTimer = null;

  const listStatuses = () => [...listeners.values()].map((listener) => listener.status);
  const hasPulled = () =>
    isListening &&
    listStatuses().includes('live') &&
    listStatuses().every((value) => value === 'live' || value === 'failed');

  function handleError(error) {
    if (error instanceof StorageWriteError) status.setState({ isStorageFull: true });
    // Firestore errors carry a code and are retried; anything else is a defect.
    else if (!error.code) reportError(error);
  }

  function updateStatus() {
    const isWaiting = isListening && (isSending || !listStatuses().includes('live'));
    if (!isWaiting) {
      clearTimeout(silenceTimer);
      silenceTimer = null;
      if (isListening) isSilent = false;
    } else {
      silenceTimer ??= setTimeout(() => {
        isSilent = true;
        updateStatus();
      }, RESPONSE_TIMEOUT_MS);
    }
    const isLive = hasPulled() && !isSilent;
    status.setState({ isOffline: !isConnected || isSilent, isLive });
    if (isLive && !isSending) status.setState({ lastSyncedAt: Date.now() });
    if (isLive && !listStatuses().includes('failed')) status.setState({ isStorageFull: false });
  }

  const pusher = createPusher({
    store,
    remote,
    canPush: hasPulled,
    onError: handleError,
    onSendingChange: (value) => {
      isSending = value;
      updateStatus();
    },
  });

  function addListener(key, query) {
    const listener = { status: 'connecting' };
    listeners.set(key, listener);
    const onStatusChange = (value) => {
      listener.status = value;
      if (query.collection === 'users' && value === 'live')
        status.setState({ hasConfirmedUser: true });
      updateStatus();
      pusher.push();
    };
    listener.stop = createListener({
      query,
      store,
      remote,
      onStatusChange,
      onError: handleError,
    }).stop;
  }

  function updateListeners() {
    const nextScope = isListening ? selectSyncScope(store.getState()) : null;
    if (isDeepEqual(nextScope, scope)) return;
    scope = nextScope;
    const queries = new Map(
      (scope ? listSyncQueries(scope) : []).map((query) => [JSON.stringify(query), query]),
    );
    for (const [key, listener] of listeners) {
      if (queries.has(key)) continue;
      listener.stop();
      listeners.delete(key);
    }
    for (const [key, query] of queries) if (!listeners.has(key)) addListener(key, query);
  }

  function setListening(value) {
    isListening = value;
    pusher.cancelRetry();
    updateListeners();
    updateStatus();
  }

  /** Restarts the connection and the listeners, which can be dead after backgrounding. */
  function resync() {
    return enqueueNetworkTask(async () => {
      if (!unsubscribeCallbacks) return;
      setListening(false);
      await remote.setNetworkEnabled(false);
      if (!isConnected) return;
      await remote.setNetworkEnabled(true);
      if (unsubscribeCallbacks) setListening(true);
    }).catch(handleError);
  }

  function scheduleResync() {
    clearTimeout(resyncTimer);
    resyncTimer = setTimeout(resync, RESYNC_DEBOUNCE_MS);
  }

  function handleConnectionChange(value) {
    if (value === isConnected) return;
    isConnected = value;
    if (isConnected) scheduleResync();
    else {
      setListening(false);
      resync();
    }
  }

  function handleStoreChange(state, previousState) {
    if (state.recoveryCount !== previousState.recoveryCount && isListening) {
      // The cursors were reset; running listeners must not advance them again.
      setListening(false);
      resync();
    }
    updateListeners();
    if (state.outbox !== previousState.outbox) pusher.push();
  }

  function start() {
    if (unsubscribeCallbacks) return;
    unsubscribeCallbacks = [
      store.subscribe(handleStoreChange),
      connectivity.subscribeToConnection(handleConnectionChange),
      connectivity.subscribeToForeground(scheduleResync),
    ];
    resync();
  }

  function stop() {
    unsubscribeCallbacks?.forEach((unsubscribe) => unsubscribe());
    unsubscribeCallbacks = null;
    clearTimeout(resyncTimer);
    setListening(false);
  }

  return { status, start, stop, resync };
}
