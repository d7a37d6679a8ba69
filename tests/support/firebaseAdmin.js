import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../dev/projectId';
import { createRecordId } from '../../domain/records/changes';
import { registerCleanup } from './cleanup';

/** The Admin SDK's `{ firestore, auth }` on the emulators, for the current test. */
export function createAdminClient({ projectId = PROJECT_ID } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set');
  // Without this, the SDK probes Google's metadata server for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, createRecordId());
  const firestore = getFirestore(app);
  registerCleanup(() => firestore.terminate().then(() => deleteApp(app)));
  return { firestore, auth: getAuth(app) };
}

/** Runs a callable's handler in this process as `account`. `claims` override the ID token's. */
export async function runCallable(callable, account, data, claims) {
  const token = {
    email: account.email,
    email_verified: true,
    auth_time: Math.floor(Date.now() / 1000),
    ...claims,
  };
  return callable.run({ auth: { uid: account.uid, token }, data });
}

/** Every document under `reference`, itself included, as `{ [path]: data }`. */
export async function readDocumentTree(reference) {
  const snapshot = await reference.get();
  const tree = snapshot.exists ? { [reference.path]: snapshot.data() } : {};
  for (const collection of await reference.listCollections()) {
    const children = await collection.listDocuments();
    Object.assign(tree, ...(await Promise.all(children.map(readDocumentTree))));
  }
  return tree;
}
