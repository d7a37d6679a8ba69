import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { KEY_PREFIX } from '../storage/createUserStorage';
import { openWorkspace } from './openWorkspace';

const ACCOUNT_KEY = `${KEY_PREFIX}account`;

/**
 * Who is signed in. `state` is a zustand store of `{ status, account, workspace, hasExpired }`,
 * where `status` is 'loading', 'signedOut', 'signedIn' or 'failed'.
 */
export function createSession(services) {
  const { asyncStorage, backend, crashReporter } = services;
  const state = createStore(() => ({
    status: 'loading',
    account: null,
    workspace: null,
    hasExpired: false,
  }));
  const enqueue = createTaskQueue();
  let unsubscribe = null;

  function runTransition(transition) {
    return enqueue(transition).catch((error) => {
      crashReporter.reportError(error);
      state.setState({ status: 'failed' });
    });
  }

  async function openAccount(account) {
    const current = state.getState().workspace;
    if (current?.uid === account.uid) return current;
    current?.close();
    const workspace = await openWorkspace(services, account.uid);
    crashReporter.setUserId(account.uid);
    state.setState({ status: 'signedIn', account, workspace, hasExpired: false });
    return workspace;
  }

  // The user's stored data stays, so unsent work syncs at their next sign-in.
  async function closeAccount({ hasExpired }) {
    state.getState().workspace?.close();
    crashReporter.setUserId(null);
    state.setState({ status: 'signedOut', account: null, workspace: null, hasExpired });
    await asyncStorage.removeItem(ACCOUNT_KEY).catch(crashReporter.reportError);
  }

  async function handleAuthChange(account) {
    if (!account) return closeAccount({ hasExpired: state.getState().status === 'signedIn' });
    const workspace = await openAccount(account);
    workspace.sync.start();
    await asyncStorage
      .setItem(ACCOUNT_KEY, JSON.stringify(account))
      .catch(crashReporter.reportError);
  }

  async function readStoredAccount() {
    try {
      return JSON.parse(await asyncStorage.getItem(ACCOUNT_KEY));
    } catch (error) {
      // Firebase Auth still knows the user, so this only delays the launch.
      crashReporter.reportError(error);
      return null;
    }
  }

  function start() {
    // Firebase Auth's first answer waits for the network, so launch uses the stored account.
    runTransition(async () => {
      const account = await readStoredAccount();
      if (account?.uid) (await openAccount(account)).sync.watchConnection();
      else state.setState({ status: 'signedOut' });
    });
    unsubscribe = backend.auth.subscribe((account) => {
      const { workspace } = state.getState();
      if (workspace?.uid !== account?.uid) workspace?.sync.stop();
      runTransition(() => handleAuthChange(account));
    });
  }

  function stop() {
    unsubscribe();
    return enqueue(() => {
      state.getState().workspace?.close();
      state.setState({ status: 'loading', workspace: null });
    });
  }

  function restart() {
    stop();
    start();
  }

  /** With `erasesLocalData`, also removes everything that this user stored on the phone. */
  async function signOut({ erasesLocalData = false } = {}) {
    const { workspace } = state.getState();
    await enqueue(() => closeAccount({ hasExpired: false }));
    await backend.auth.signOut();
    // Exports and PDFs that were shared must not outlast the user who made them.
    await services.device.files.removeTemporaryFiles().catch(crashReporter.reportError);
    if (erasesLocalData)
      await Promise.all([workspace.storage.removeAll(), workspace.media.removeAllFiles()]);
  }

  return { state, start, stop, restart, signOut };
}
