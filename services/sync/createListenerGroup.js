import isDeepEqual from 'fast-deep-equal';
import { createListener } from './createListener';
import { listSyncQueries } from './queries';

const UNANSWERED_STATUSES = ['connecting', 'downloading', 'cached'];

/** The listeners of one sync scope. `onStatusChange(query, status)` is as in createListener. */
export function createListenerGroup({ store, remote, onStatusChange, onError }) {
  const listeners = new Map();
  let scope = null;

  function addListener(key, query) {
    const listener = { status: 'connecting' };
    listeners.set(key, listener);
    listener.stop = createListener({
      query,
      store,
      remote,
      onError,
      onStatusChange(status) {
        listener.status = status;
        onStatusChange(query, status);
      },
    }).stop;
  }

  /** Keeps the listeners whose query is unchanged; null stops all. Returns whether it changed. */
  function setScope(nextScope) {
    if (isDeepEqual(nextScope, scope)) return false;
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
    return true;
  }

  const hasStatus = (status) => [...listeners.values()].some((other) => other.status === status);

  return {
    setScope,
    hasStatus,
    /** True once the server has answered every query. A failed one must not block the outbox. */
    hasPulled: () => hasStatus('live') && !UNANSWERED_STATUSES.some(hasStatus),
  };
}
