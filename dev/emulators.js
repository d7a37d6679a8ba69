import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseHandles } from '../services/firebase/createFirebaseHandles';
import { PROJECT_ID } from './projectId';

export const EMULATOR_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

export const EMULATOR_PORTS = {
  auth: Number(process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT),
  firestore: Number(process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT),
  functions: Number(process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT),
};

/** Firebase handles that talk to the local emulators. `firestorePort` can point at a test proxy. */
export function connectToEmulators({
  host = '127.0.0.1',
  firestorePort = EMULATOR_PORTS.firestore,
  persistence,
  appName,
}) {
  const handles = createFirebaseHandles({ options: EMULATOR_OPTIONS, persistence, appName });
  connectAuthEmulator(handles.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });

  connectFunctionsEmulator(handles.functions, host, EMULATOR_PORTS.functions);
  function createFirestore() {
    const firestore = handles.createFirestore();
    connectFirestoreEmulator(firestore, host, firestorePort);
    return firestore;
  }

  return { ...handles, createFirestore };
}
