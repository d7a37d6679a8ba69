const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { createAccountFunctions } = require('./accounts');
const { createBillingFunctions } = require('./billing');
const { createCompanyFunctions } = require('./companies');
const { createForumFunctions } = require('./forum');
const { createPurgeFunctions } = require('./purge');
const { createTeamFunctions } = require('./team');

/**
 * Builds every Cloud Function. `mediaStore` has `removePrefix(keyPrefix)`. `mailer` and `mediaStore`
 * each list in `secrets` what a function that uses them must declare. `receiptVerifier` may be null.
 */
function createFunctions({ mailer, receiptVerifier, mediaStore }) {
  const app = initializeApp();
  const dependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer,
    receiptVerifier,
    mediaStore,
  };
  return {
    ...createCompanyFunctions(dependencies),
    ...createTeamFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createForumFunctions(dependencies),
    ...createPurgeFunctions(dependencies),
  };
}

module.exports = { createFunctions };
