const { createRefusal } = require('./callable');

/** The snapshot of the company that `uid` owns. Refuses anyone else with `userMessage`. */
async function getOwnedCompany(firestore, uid, userMessage) {
  const companyId = (await firestore.doc(`users/${uid}`).get()).get('companyId');
  const company = companyId && (await firestore.doc(`companies/${companyId}`).get());
  if (!company || company.get('ownerId') !== uid)
    throw createRefusal('permission-denied', 'notOwner', userMessage);
  return company;
}

/** The end of the company's Pro plan in epoch milliseconds: 0 on Free, Infinity with no expiry. */
function getProExpiry(company) {
  if (company.get('plan') !== 'pro') return 0;
  return company.get('planExpiresAt')?.toMillis() ?? Infinity;
}

module.exports = { getOwnedCompany, getProExpiry };
