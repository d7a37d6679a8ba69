import { terminate } from 'firebase/firestore';

const isAssertionFailure = (error) => /INTERNAL ASSERTION FAILED/.test(error?.message);

/**
 * A failed instance's timers and streams keep throwing, and React Native ends the app on an uncaught
 * error. This marks those errors non-fatal. `errorUtils` is React Native's global `ErrorUtils`.
 */
export function tolerateFirestoreAssertions(errorUtils) {
  const handleError = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) =>
    handleError(error, isFatal && !isAssertionFailure(error)),
  );
}

/**
 * After an internal assertion, an SDK instance throws on every call and never settles its pending
 * ones. The supervisor rejects both with `code: 'client-failed'`, and can replace the instance.
 */
export function createFirestoreSupervisor(initialFirestore, createFirestore) {
  const pendingRejections = new Set();
  let firestore = initialFirestore;
  let hasFailed = false;

  /** Resolves to the result of `operation(firestore)`, which is called synchronously. */
  async function run(operation) {
    let rejectPending;
    try {
      return await new Promise((resolve, reject) => {
        rejectPending = reject;
        pendingRejections.add(reject);
        Promise.resolve(operation(firestore)).then(resolve, reject);
      });
    } catch (error) {
      if (!isAssertionFailure(error)) throw error;
      hasFailed = true;
      pendingRejections.forEach((reject) => reject(error));
      throw Object.assign(new Error(error.message, { cause: error }), { code: 'client-failed' });
    } finally {
      pendingRejections.delete(rejectPending);
    }
  }

  async function replaceFailedInstance() {
    if (!hasFailed) return;
    // On a failed instance this rejects, after it has made room for a new one.
    await Promise.allSettled([terminate(firestore)]);
    firestore = createFirestore();
    hasFailed = false;
  }

  return { run, replaceFailedInstance };
}
