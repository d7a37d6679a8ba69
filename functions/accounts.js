const { logger } = require('firebase-functions');
const { anonymizeMemberships } = require('./accounts/anonymizeMemberships');
const { deleteOwnedCompany } = require('./accounts/deleteOwnedCompany');
const { deleteForumData } = require('./forum');
const { createCallable, createRefusal } = require('./support/callable');

const MAX_SIGN_IN_AGE_SECONDS = 600;
const TIMEOUT_SECONDS = 540;

async function deleteAuthRecord(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

// Every step can be rerun. The auth record goes last, so that the user can still ask for a rerun.
async function deleteUserData(dependencies, { uid, token }) {
  await deleteOwnedCompany(dependencies, uid);
  await anonymizeMemberships(dependencies, { uid, token });
  await deleteForumData(dependencies, uid);
  await dependencies.firestore.doc(`users/${uid}`).delete();
  await deleteAuthRecord(dependencies.auth, uid);
}

function createAccountFunctions(dependencies) {
  async function deleteAccount({ uid, token }) {
    const isRecentSignIn = Date.now() / 1000 - token.auth_time <= MAX_SIGN_IN_AGE_SECONDS;
    if (!isRecentSignIn)
      throw createRefusal(
        'failed-precondition',
        'staleSignIn',
        'Confirm that it’s you and try again.',
      );
    try {
      await deleteUserData(dependencies, { uid, token });
    } catch (error) {
      logger.error(`deleteAccount failed for uid ${uid}`, error);
      throw createRefusal(
        'aborted',
        'incomplete',
        'Your account is only partly deleted. Try again to finish.',
      );
    }
  }
  return {
    deleteAccount: createCallable(deleteAccount, {
      secrets: dependencies.mediaStore.secrets,
      timeoutSeconds: TIMEOUT_SECONDS,
    }),
  };
}

module.exports = { createAccountFunctions };
