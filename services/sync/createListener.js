import { getBackoffDelay } from '../../utils/getBackoffDelay';
import { applySnapshot } from './applySnapshot';
import { downloadInPages, getResumeTime } from './downloadInPages';

/**
 * Keeps one query subscribed and saves what it delivers, resubscribing with backoff after an error.
 * `onStatusChange` receives 'downloading', 'cached', 'live' or 'failed'.
 */
export function createListener({ query, store, remote, onStatusChange, onError }) {
  let subscription = null;
  let retryTimer = null;
  let failureCount = 0;

  function stop() {
    clearTimeout(retryTimer);
    subscription?.unsubscribe?.();
    subscription = null;
  }

  function handleFailure(failedSubscription, error) {
    if (subscription !== failedSubscription) return;
    stop();
    failureCount += 1;
    retryTimer = setTimeout(subscribe, getBackoffDelay(failureCount));
    onStatusChange('failed');
    onError(error);
  }

  function subscribe() {
    const getCursor = (key) => store.getCursors()[key] ?? 0;
    const cursor = query.cursorKeys ? Math.min(...query.cursorKeys.map(getCursor)) : null;
    if (query.isPaged && cursor === 0) startDownload();
    else startListening(cursor);
  }

  function startDownload() {
    const current = {};
    const isCurrent = () => subscription === current;
    subscription = current;
    const onMorePages = () => onStatusChange('downloading');
    downloadInPages({ query, store, remote, isCurrent, onMorePages }).then(
      () => isCurrent() && subscribe(),
      (error) => handleFailure(current, error),
    );
  }

  function startListening(cursor) {
    const current = { newestTime: cursor, savedTime: cursor, saving: Promise.resolve() };
    const isCurrent = () => subscription === current;

    function getAdvancedCursors() {
      if (!isCurrent() || current.newestTime <= current.savedTime) return null;
      current.savedTime = current.newestTime;
      return Object.fromEntries(query.cursorKeys.map((key) => [key, current.newestTime]));
    }

    async function saveSnapshot({ records, listIds, isFromCache, hasPendingWrites }) {
      if (!isCurrent()) return;
      for (const record of records)
        current.newestTime = Math.max(current.newestTime, record.serverUpdatedAt);
      // A cached snapshot may be partial, and a pending write hides the server's version.
      const isAuthoritative = !isFromCache && !hasPendingWrites;
      await applySnapshot(store, {
        collection: query.collection,
        records,
        completeIds: isAuthoritative && !query.cursorKeys ? new Set(listIds()) : null,
        getCursors: isAuthoritative && query.cursorKeys ? getAdvancedCursors : null,
        isObsolete: () => !isCurrent(),
      });
      if (!isCurrent()) return;
      if (!isFromCache) failureCount = 0;
      onStatusChange(isFromCache ? 'cached' : 'live');
    }

    subscription = current;
    current.unsubscribe = remote.listen(
      { ...query, changedAfter: getResumeTime(cursor) },
      (snapshot) => {
        // In order, and never past a failed save: a later cursor would skip its records.
        current.saving = current.saving
          .then(() => saveSnapshot(snapshot))
          .catch((error) => handleFailure(current, error));
      },
      (error) => handleFailure(current, error),
    );
  }

  subscribe();
  return { stop };
}
