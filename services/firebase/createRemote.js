import {
  arrayRemove,
  arrayUnion,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../domain/collections';
import { createFirestoreSupervisor } from './createFirestoreSupervisor';
import { listenToQuery } from './listenToQuery';
import { readPage } from './readPage';
import { toRecord } from './toRecord';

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

/** Stays pending while offline; the SDK resends it on reconnect. */
function commitBatch(firestore, { writes, activityChange }) {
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

async function readRecord(firestore, path) {
  const snapshot = await getDocFromServer(doc(firestore, path));
  return snapshot.exists() ? toRecord(snapshot) : null;
}

/** The Firestore operations of the sync engine. `createFirestore` replaces a failed instance. */
export function createRemote(initialFirestore, createFirestore) {
  const { run, replaceFailedInstance } = createFirestoreSupervisor(
    initialFirestore,
    createFirestore,
  );

  function listen(syncQuery, onNext, onError) {
    let unsubscribe = null;
    run((firestore) => {
      unsubscribe = listenToQuery(firestore, syncQuery, onNext, onError);
    }).catch(onError);
    return () => run(() => unsubscribe?.()).catch(onError);
  }

  async function setNetworkEnabled(isEnabled) {
    await replaceFailedInstance();
    await run(isEnabled ? enableNetwork : disableNetwork);
  }

  return {
    listen,
    setNetworkEnabled,
    commitBatch: (batch) => run((firestore) => commitBatch(firestore, batch)),
    readPage: (syncQuery, position) => run((firestore) => readPage(firestore, syncQuery, position)),
    readRecord: (path) => run((firestore) => readRecord(firestore, path)),
  };
}
