import isDeepEqual from 'fast-deep-equal';
import { COLLECTIONS, getDocumentPath } from '../../../domain/collections';

export const createFirestoreError = (code) => Object.assign(new Error(code), { code });

/** `hasValidEnvelope` and `isGroupCurrent` of rules/records.rules. */
function isWriteAllowed(collection, previous, next) {
  const { fields, fixedFieldNames, fieldNamesByGroup } = COLLECTIONS[collection];
  if (!previous) return ['createdAt', ...Object.keys(fields)].every((name) => name in next);
  const isUnchanged = (name) => isDeepEqual(previous[name], next[name]);
  const isGroupCurrent = ([group, fieldNames]) => {
    const difference = next.fieldGroupUpdatedAt[group] - previous.fieldGroupUpdatedAt[group];
    return difference > 0 || (difference === 0 && fieldNames.every(isUnchanged));
  };
  return (
    ['createdAt', ...fixedFieldNames].every(isUnchanged) &&
    Object.entries(fieldNamesByGroup).every(isGroupCurrent)
  );
}

/**
 * One company's Firestore in memory: atomic batches of merges, server timestamps, and the rules'
 * timestamp checks. `history` lists each accepted write as `{ path, previous, next }`.
 */
export function createSimulatedServer(companyId) {
  const documents = new Map();
  const changeListeners = new Set();
  let lastTime = 0;

  function storeDocuments(nextDocuments) {
    lastTime = Math.max(Date.now(), lastTime + 1);
    for (const [path, next] of nextDocuments)
      documents.set(path, { ...next, serverUpdatedAt: lastTime });
    changeListeners.forEach((listener) => listener([...nextDocuments.keys()]));
  }

  function commitBatch({ writes }) {
    const changes = writes.map(({ collection, path, record }) => {
      const previous = documents.get(path);
      const fieldGroupUpdatedAt = {
        ...previous?.fieldGroupUpdatedAt,
        ...record.fieldGroupUpdatedAt,
      };
      const next = { ...previous, ...record, fieldGroupUpdatedAt };
      if (server.isRefused(next) || !isWriteAllowed(collection, previous, next))
        throw createFirestoreError('permission-denied');
      return { path, previous, next };
    });
    server.history.push(...changes);
    storeDocuments(new Map(changes.map(({ path, next }) => [path, next])));
  }

  const server = {
    documents,
    history: [],
    /** Replace it to refuse more writes than the timestamp checks do. */
    isRefused: () => false,
    commitBatch,
    /** Writes as a Cloud Function would, without checks. */
    putRecord: (collection, record) =>
      storeDocuments(
        new Map([[getDocumentPath(collection, { id: record.id, companyId }), record]]),
      ),
    subscribe(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };
  return server;
}
