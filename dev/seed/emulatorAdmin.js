import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  writeBatch,
} from 'firebase/firestore';
import { v4 as createUuid } from 'uuid';
import { chunkItems } from '../../utils/collections';
import { EMULATOR_OPTIONS, EMULATOR_PORTS } from '../emulators';
import { PROJECT_ID } from '../projectId';
import { TEST_PASSWORD } from '../testLogins';

// The emulators treat the token "owner" as an administrator, whom no rule restricts.

async function callAuthEmulator(method, body) {
  const url = `http://127.0.0.1:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/${method}`;
  const response = await fetch(url, {
    method: 'POST',

    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Auth emulator ${method} failed: ${await response.text()}`);
  return response.json();
}

/** Creates a login with TEST_PASSWORD and resolves to `{ uid, name, email }`. */
export async function createAccount({
  uid = createUuid(),
  name = 'Alex Doe',
  email = `${uid}@example.com`,
  isVerified = true,
} = {}) {
  await callAuthEmulator('accounts', {
    localId: uid,
    email,
    displayName: name,
    password: TEST_PASSWORD,
    emailVerified: isVerified,
  });
  return { uid, name, email };
}

export async function accountExists(email) {
  return Boolean((await callAuthEmulator('accounts:lookup', { email: [email] })).users);
}

export async function withAdminFirestore(task) {
  const app = initializeApp(EMULATOR_OPTIONS, createUuid());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore, {
    mockUserToken: 'owner',
  });
  try {
    return await task(firestore);
  } finally {
    await deleteApp(app);
  }
}

/** Writes `[path, data]` pairs. */
export function writeDocuments(documents) {
  return withAdminFirestore(async (firestore) => {
    for (const chunk of chunkItems(documents, 500)) {
      const batch = writeBatch(firestore);
      for (const [path, data] of chunk) batch.set(doc(firestore, path), data);
      await batch.commit();
    }
  });
}

/** Resolves to the document's data, or undefined. */
export function readDocument(path) {
  return withAdminFirestore(async (firestore) => (await getDoc(doc(firestore, path))).data());
}
