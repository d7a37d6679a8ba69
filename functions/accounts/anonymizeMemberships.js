const { withServerTime } = require('../support/documents');
const { updateFieldGroups } = require('../team/memberReferences');
const { endMembership } = require('../team/removeMember');
const { runContendedTransaction } = require('../support/runContendedTransaction');

const ANONYMOUS_NAME = 'Former member';

/** Removes the member's name and contact details from one company. Their work records stay. */
function anonymizeMember(memberReference) {
  const company = memberReference.parent.parent;
  return runContendedTransaction(memberReference.firestore, async (transaction) => {
    const [member, profile] = await transaction.getAll(
      memberReference,
      company.collection('memberProfiles').doc(memberReference.id),
    );
    const readByKind = async (collection, kind) =>
      (await transaction.get(company.collection(collection).where('kind', '==', kind))).docs;
    const contacts = (await readByKind('participants', 'team')).filter(
      (contact) =>
        contact.get('memberId') === member.id ||
        (member.get('email') && contact.get('email') === member.get('email')),
    );
    const names = [member, profile, ...contacts].map((document) => document.get('name'));
    const bookings = (await readByKind('resources', 'crew')).filter((booking) =>
      names.includes(booking.get('name')),
    );

    const updatedAt = Date.now();
    for (const contact of contacts) {
      updateFieldGroups(transaction, contact, {
        groups: ['name', 'phone', 'email', 'deletion'],
        fields: { name: ANONYMOUS_NAME, phone: '', email: '', deleted: true },
        updatedAt,
      });
    }
    for (const booking of bookings)
      updateFieldGroups(transaction, booking, {
        groups: ['name'],
        fields: { name: ANONYMOUS_NAME },
        updatedAt,
      });
    transaction.delete(profile.ref);
    transaction.update(memberReference, withServerTime({ name: '', email: '' }));
  });
}

async function cancelInvites(firestore, email) {
  const invites = await firestore.collection('invites').where('email', '==', email).get();
  for (const invite of invites.docs)
    await endMembership(firestore.doc(`companies/${invite.get('companyId')}/members/${invite.id}`));
}

/** Takes the user out of every company that they are or were a collaborator in, or are invited to. */
async function anonymizeMemberships({ firestore }, { uid, token }) {
  // Anyone can register an address, so only a verified one may cancel the invites sent to it.
  if (token.email_verified) await cancelInvites(firestore, token.email.toLowerCase());
  const members = await firestore.collectionGroup('members').where('userId', '==', uid).get();
  for (const member of members.docs) {
    await endMembership(member.ref, 'deletingAccount');
    await anonymizeMember(member.ref);
  }
}

module.exports = { anonymizeMemberships };
