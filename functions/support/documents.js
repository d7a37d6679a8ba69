const { FieldValue } = require('firebase-admin/firestore');

/** Devices listen by `serverUpdatedAt`, so every server write must set it. */
function withServerTime(fields) {
  return { ...fields, serverUpdatedAt: FieldValue.serverTimestamp() };
}

/** A new document that `ownerId` may later edit. Any edit is newer than its field groups. */
function createOwnedDocument(ownerId, groups, fields) {
  const fieldGroupUpdatedAt = Object.fromEntries(groups.map((group) => [group, 0]));
  return withServerTime({ ...fields, ownerId, createdAt: Date.now(), fieldGroupUpdatedAt });
}

const USER_GROUPS = ['name', 'units', 'guidelines', 'blocks'];

/** Points `users/{uid}` at `companyId`, creating the document for a first-time user. */
function joinCompany(transaction, userSnapshot, { companyId, name, units }) {
  if (userSnapshot.exists) {
    transaction.update(userSnapshot.ref, withServerTime({ companyId }));
    return;
  }
  const fields = { companyId, name, units, guidelinesAcceptedAt: null, blockedUserIds: [] };
  transaction.create(userSnapshot.ref, createOwnedDocument(userSnapshot.id, USER_GROUPS, fields));
}

module.exports = { createOwnedDocument, joinCompany, withServerTime };
