// The function's own limit is 540 seconds.
const DELETION_TIMEOUT_MS = 540000;

/** Resolves to false when the user cancels the provider's prompt. */
async function reauthenticate({ backend, crashReporter }, { password, provider }) {
  if (!provider) {
    await backend.account.reauthenticateWithPassword(password);
    return true;
  }
  const credential = await provider.requestCredential();
  if (!credential) return false;
  await backend.auth.reauthenticateWithPlatform(credential);
  // A failed revocation must not stop the user from leaving.
  await backend.auth.revokePlatformAccess(credential).catch(crashReporter.reportError);
  return true;
}

/** Confirms the user by `password` or a platform `provider`, deletes the account, wipes the phone. */
export async function deleteAccount({ services, sync }, { session, password, provider }) {
  if (!(await reauthenticate(services, { password, provider }))) return;
  // A running sync would replace the screen as the company disappears, hiding progress and errors.
  sync.stop();
  try {
    await services.backend.callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
  } catch (error) {
    sync.start();
    throw error;
  }
  await session.signOut({ erasesLocalData: true });
}
