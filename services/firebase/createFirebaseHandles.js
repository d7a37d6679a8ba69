import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export const createPhonePersistence = (asyncStorage) => getReactNativePersistence(asyncStorage);

/** Initializes the Firebase SDK. `appName` separates several clients in one process. */
export function createFirebaseHandles({
  options,
  persistence,
  forcesLongPolling = false,
  appName,
}) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app),
    /** Call once, and again only after terminating the previous instance. */
    createFirestore: () =>
      initializeFirestore(app, {
        localCache: memoryLocalCache(),
        ...(forcesLongPolling && { experimentalForceLongPolling: true }),
      }),
  };
}
