const { detachUser } = require('../team/removeMember');
const { runContendedTransaction } = require('../support/runContendedTransaction');

/**
 * Ends everyone's access in one transaction, so nothing is written during the slow steps. Resolves
 * to the id of the company to erase, which the user document keeps for a rerun, or to undefined.
 */
function closeOwnedCompany(firestore, uid) {
  return runContendedTransaction(firestore, async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${uid}`));
    const companyId = user.get('companyId');
    const company = companyId && (await transaction.get(firestore.doc(`companies/${companyId}`)));
    if (!company || company.get('ownerId') !== uid) return undefined;

    const readByCompany = (collection) =>
      transaction.get(firestore.collection(collection).where('companyId', '==', companyId));
    const members = await transaction.get(company.ref.collection('members'));
    const users = await readByCompany('users');
    const invites = await readByCompany('invites');
    const purchases = await readByCompany('purchases');

    for (const document of [company, ...members.docs, ...invites.docs, ...purchases.docs])
      transaction.delete(document.ref);
    for (const collaborator of users.docs.filter(({ id }) => id !== uid))
      detachUser(transaction, collaborator.ref, 'companyDeleted');
    detachUser(transaction, user.ref, 'deletingAccount', { closedCompanyId: companyId });
    return companyId;
  });
}

async function eraseCompany({ firestore, mediaStore }, companyId) {
  await firestore.recursiveDelete(firestore.doc(`companies/${companyId}`));
  await mediaStore.removePrefix(`companies/${companyId}/`);
}

/** Deletes the company that `uid` owns, if any, with its media. */
async function deleteOwnedCompany({ firestore, mediaStore }, uid) {
  const earlierCompanyId = (await firestore.doc(`users/${uid}`).get()).get('closedCompanyId');
  if (earlierCompanyId) await eraseCompany({ firestore, mediaStore }, earlierCompanyId);
  const companyId = await closeOwnedCompany(firestore, uid);
  if (companyId) await eraseCompany({ firestore, mediaStore }, companyId);
}

module.exports = { deleteOwnedCompany };
