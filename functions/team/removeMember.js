const { z } = require('zod');
const { getOwnedCompany } = require('../support/access');
const { parseInput } = require('../support/callable');
const { withServerTime } = require('../support/documents');
const {
  closeInvite,
  readMemberReferences,
  replaceAssignments,
  updateFieldGroups,
} = require('./memberReferences');
const { createTeamRefusal } = require('./refusals');
const { runContendedTransaction } = require('../support/runContendedTransaction');

const inputSchema = z.object({ memberId: z.string().regex(/^[\w-]{1,200}$/) });

/** The user's phone drops the company's data on this write, and explains it by `departureReason`. */
function detachUser(transaction, userReference, departureReason, fields) {
  transaction.update(
    userReference,
    withServerTime({ companyId: null, departureReason, ...fields }),
  );
}

function stopTimers(transaction, runningEntries) {
  const now = Date.now();
  for (const entry of runningEntries) {
    // The phone's clock may be ahead of the server's, and an end must follow its start.
    const end = Math.max(now, entry.get('start') + 1);
    updateFieldGroups(transaction, entry, { groups: ['period'], fields: { end }, updatedAt: now });
  }
}

/** Cancels an invite, or ends a collaborator's access. Their member document keeps their name. */
function endMembership(memberReference, departureReason) {
  const { firestore } = memberReference;
  const company = memberReference.parent.parent;
  return runContendedTransaction(firestore, async (transaction) => {
    const member = await transaction.get(memberReference);
    if (!member.exists) throw createTeamRefusal('memberNotFound');
    if (member.get('role') === 'owner') throw createTeamRefusal('ownerRemoval');
    if (member.get('status') === 'removed') return;

    const references = await readMemberReferences(transaction, company, member.id);
    if (member.get('status') === 'invited') {
      closeInvite(transaction, company, references, null);
      return;
    }
    const runningEntries = await transaction.get(
      company.collection('timeEntries').where('ownerId', '==', member.id).where('end', '==', null),
    );
    stopTimers(transaction, runningEntries.docs);
    replaceAssignments(transaction, references, null);
    transaction.update(memberReference, withServerTime({ status: 'removed' }));
    detachUser(transaction, firestore.doc(`users/${member.id}`), departureReason);
  });
}

async function leaveCompany(firestore, uid) {
  const companyId = (await firestore.doc(`users/${uid}`).get()).get('companyId');
  if (companyId)
    await endMembership(firestore.doc(`companies/${companyId}/members/${uid}`), 'left');
}

/** The owner removes `data.memberId`, a member or an invite. A collaborator passes their own uid. */
async function removeMember({ firestore }, { uid, data }) {
  if (data?.memberId === uid) return leaveCompany(firestore, uid);
  const company = await getOwnedCompany(firestore, uid, 'Only the owner can remove people.');
  const { memberId } = parseInput(inputSchema, data);
  return endMembership(company.ref.collection('members').doc(memberId), 'removed');
}

module.exports = { detachUser, endMembership, removeMember };
