import { doc, onSnapshot } from 'firebase/firestore';
import { createFirestoreQuery } from './createFirestoreQuery';
import { toRecord } from './toRecord';

// Without it, the server's confirmation of an unchanged result is never delivered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Listens to a query of services/sync/queries.js. `onNext` receives `{ records, listIds,
 * isFromCache, hasPendingWrites }`, where `records` are the changed documents as the server has them.
 */
export function listenToQuery(firestore, syncQuery, onNext, onError) {
  // The SDK's cache can hold just the fields of a merge, so its documents wait for confirmation.
  const changedDocuments = new Map();

  function emitSnapshot({ metadata }, listDocuments) {
    const documents = metadata.fromCache ? [] : [...changedDocuments.values()];
    if (!metadata.fromCache) changedDocuments.clear();
    onNext({
      records: documents.filter((document) => !document.metadata.hasPendingWrites).map(toRecord),
      listIds: () => listDocuments().map((document) => document.id),
      isFromCache: metadata.fromCache,
      hasPendingWrites: metadata.hasPendingWrites,
    });
  }

  function handleDocumentSnapshot(snapshot) {
    changedDocuments.clear();
    if (snapshot.exists()) changedDocuments.set(snapshot.id, snapshot);
    emitSnapshot(snapshot, () => (snapshot.exists() ? [snapshot] : []));
  }

  function handleQuerySnapshot(snapshot) {
    for (const change of snapshot.docChanges(LISTEN_OPTIONS)) {
      if (change.type === 'removed') changedDocuments.delete(change.doc.id);
      else changedDocuments.set(change.doc.id, change.doc);
    }
    emitSnapshot(snapshot, () => snapshot.docs);
  }

  return syncQuery.isDocument
    ? onSnapshot(doc(firestore, syncQuery.path), LISTEN_OPTIONS, handleDocumentSnapshot, onError)
    : onSnapshot(
        createFirestoreQuery(firestore, syncQuery),
        LISTEN_OPTIONS,
        handleQuerySnapshot,
        onError,
      );
}
