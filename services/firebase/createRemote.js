import {
  arrayRemove,
  arrayUnion,
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../domain/collections';

// Without it, the server's confirmation of an unchanged result is never delivered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Converts a document to a plain record, with timestamps as epoch milliseconds. */
export function toRecord(documentSnapshot) {
  const record = documentSnapshot.data();
  for (const name in record) {
    if (record[name] instanceof Timestamp) record[name] = Math.floor(record[name].toMillis());
  }
  record.id = documentSnapshot.id;
  return record;
}

function toSyncSnapshot(snapshot, changedDocuments, listDocuments) {
  return {
    records: changedDocuments
      .filter((document) => !document.metadata.hasPendingWrites)
      .map(toRecord),
    listIds: () => listDocuments().map((document) => document.id),
    isFromCache: snapshot.metadata.fromCache,
    hasPendingWrites: snapshot.metadata.hasPendingWrites,
  };
}

function addWrite(batch, reference, { collection: collectionName, record }) {
  const { id, fieldGroupUpdatedAt, ...fields } = record;
  for (const name of COLLECTIONS[collectionName].serverTimeFields) {
    if (fields[name]) fields[name] = serverTimestamp();
  }
  fields.serverUpdatedAt = serverTimestamp();
  const groupPaths = Object.keys(fieldGroupUpdatedAt).map(
    (group) => `fieldGroupUpdatedAt.${group}`,
  );
  // mergeFields replaces each listed field whole; `merge: true` would blend nested maps.
  const mergeFields = [
    ...Object.keys(fields),
    ...(groupPaths.length > 0 ? groupPaths : ['fieldGroupUpdatedAt']),
  ];
  batch.set(reference, { ...fields, fieldGroupUpdatedAt }, { mergeFields });
}

/** The Firestore operations of the sync engine. */
export function createRemote(firestore) {
  function listenToDocument(path, onNext, onError) {
    const handleSnapshot = (snapshot) => {
      const documents = snapshot.exists() ? [snapshot] : [];
      onNext(toSyncSnapshot(snapshot, documents, () => documents));
    };
    return onSnapshot(doc(firestore, path), LISTEN_OPTIONS, handleSnapshot, onError);
  }

  function listen({ path, isDocument, filters, changedAfter }, onNext, onError) {
    if (isDocument) return listenToDocument(path, onNext, onError);
    const constraints = filters.map((filter) => where(...filter));
    if (changedAfter)
      constraints.push(where('serverUpdatedAt', '>', Timestamp.fromMillis(changedAfter)));
    const handleSnapshot = (snapshot) => {
      const changes = snapshot
        .docChanges(LISTEN_OPTIONS)
        .filter((change) => change.type !== 'removed');
      onNext(
        toSyncSnapshot(
          snapshot,
          changes.map((change) => change.doc),
          () => snapshot.docs,
        ),
      );
    };
    return onSnapshot(
      query(collection(firestore, path), ...constraints),
      LISTEN_OPTIONS,
      handleSnapshot,
      onError,
    );
  }

  /** Stays pending while offline; the SDK resends it on reconnect. */
  function commitBatch({ writes, activityChange }) {
    const batch = writeBatch(firestore);
    for (const write of writes) addWrite(batch, doc(firestore, write.path), write);
    if (activityChange) {
      const { companyPath, projectId, isActive } = activityChange;
      batch.update(doc(firestore, companyPath), {
        activeProjectIds: isActive ? arrayUnion(projectId) : arrayRemove(projectId),
        serverUpdatedAt: serverTimestamp(),
      });
    }
    return batch.commit();
  }

  async function readRecord(path) {
    const snapshot = await getDocFromServer(doc(firestore, path));
    return snapshot.exists() ? toRecord(snapshot) : null;
  }

  return {
    listen,
    commitBatch,
    readRecord,
    setNetworkEnabled: (isEnabled) =>
      isEnabled ? enableNetwork(firestore) : disableNetwork(firestore),
  };
}
