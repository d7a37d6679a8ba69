import { sortItems } from '../../../utils/collections';
import { createFirestoreError } from './createSimulatedServer';

// Small, so that every schedule crosses page boundaries.
const PAGE_SIZE = 3;

function matchesQuery({ path, isDocument, filters, changedAfter }, documentPath, record) {
  if (isDocument) return documentPath === path;
  return (
    documentPath.startsWith(`${path}/`) &&
    record.serverUpdatedAt > (changedAfter ?? 0) &&
    filters.every(([name, , operand]) =>
      [operand].flat().some((value) => [record[name]].flat().includes(value)),
    )
  );
}

const copyValue = (value) => JSON.parse(JSON.stringify(value));

/**
 * The `remote` of the sync engine over a simulated server, with the SDK's behaviour: an offline
 * write stays pending and is resent, and listeners and writes are separate streams.
 * `network` is `{ isReachable, getDelay(), isAcknowledgementLost() }`, and may change at any time.
 */
export function createSimulatedRemote(server, network) {
  const listeners = new Set();
  const pendingCommits = new Set();
  let isEnabled = true;
  // A reply from before a reconnect never arrives.
  let connectionId = 0;
  let lastDeliveryTime = 0;

  const isOnline = () => isEnabled && network.isReachable;

  function deliverAfter(delayMs, callback) {
    const sentConnectionId = connectionId;
    setTimeout(() => sentConnectionId === connectionId && isOnline() && callback(), delayMs);
  }

  function sendSnapshot(listener, paths, isInitial) {
    const isMatch = (path) => matchesQuery(listener.query, path, server.documents.get(path));
    const changedPaths = paths.filter(isMatch);
    if (!isInitial && changedPaths.length === 0) return;
    const ids = [...server.documents.keys()].filter(isMatch).map((path) => path.split('/').pop());
    const records = copyValue(changedPaths.map((path) => server.documents.get(path)));
    lastDeliveryTime = Math.max(lastDeliveryTime, Date.now() + network.getDelay());
    const snapshot = { records, listIds: () => ids, isFromCache: false, hasPendingWrites: false };
    deliverAfter(
      lastDeliveryTime - Date.now(),
      () => listeners.has(listener) && listener.onNext(snapshot),
    );
  }

  function sendCommit(commit) {
    if (!isOnline()) return;
    // The request arrives even when the phone has disconnected or died since.
    setTimeout(() => {
      let settle = commit.resolve;
      try {
        server.commitBatch(commit.batch);
      } catch (error) {
        settle = () => commit.reject(error);
      }
      if (network.isAcknowledgementLost()) return;
      deliverAfter(network.getDelay(), () => pendingCommits.delete(commit) && settle());
    }, network.getDelay());
  }

  function restartStreams() {
    connectionId += 1;
    if (!isOnline()) return;
    listeners.forEach((listener) => sendSnapshot(listener, [...server.documents.keys()], true));
    pendingCommits.forEach(sendCommit);
  }

  const unsubscribeFromServer = server.subscribe((paths) => {
    if (isOnline()) listeners.forEach((listener) => sendSnapshot(listener, paths, false));
  });

  return {
    listen(query, onNext, onError) {
      const listener = { query, onNext, onError };
      listeners.add(listener);
      if (isOnline()) sendSnapshot(listener, [...server.documents.keys()], true);
      return () => listeners.delete(listener);
    },

    commitBatch: (batch) =>
      new Promise((resolve, reject) => {
        const commit = { batch: copyValue({ writes: batch.writes }), resolve, reject };
        pendingCommits.add(commit);
        sendCommit(commit);
      }),

    async readPage(query, position) {
      if (!isOnline()) throw createFirestoreError('unavailable');
      const getPosition = ({ serverUpdatedAt, id }) =>
        `${String(serverUpdatedAt).padStart(16, '0')}/${id}`;
      const matches = [...server.documents]
        .filter(
          ([path, record]) =>
            matchesQuery(query, path, record) && getPosition(record) > (position ?? ''),
        )
        .map(([, record]) => record);
      const records = copyValue(sortItems(matches, getPosition).slice(0, PAGE_SIZE));
      await new Promise((resolve) => setTimeout(resolve, network.getDelay()));
      return {
        records,
        nextPosition: records.length === PAGE_SIZE ? getPosition(records.at(-1)) : null,
      };
    },

    async readRecord(path) {
      if (!isOnline()) throw createFirestoreError('unavailable');
      const record = copyValue(server.documents.get(path) ?? null);
      await new Promise((resolve) => setTimeout(resolve, network.getDelay()));
      return record;
    },

    async setNetworkEnabled(value) {
      isEnabled = value;
      restartStreams();
    },

    // The rest is for tests.
    listeners,
    /** Call after changing `network.isReachable`. */
    restartStreams,
    failListener(listener, code) {
      listeners.delete(listener);
      listener.onError(createFirestoreError(code));
    },
    close() {
      isEnabled = false;
      unsubscribeFromServer();
    },
  };
}
