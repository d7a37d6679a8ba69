const { z } = require('zod');
const { parseInput } = require('../support/callable');
const { joinCompany, withServerTime } = require('../support/documents');
const { closeInvite, readMemberReferences } = require('./memberReferences');
const { createTeamRefusal } = require('./refusals');
const { runContendedTransaction } = require('../support/runContendedTransaction');

const inputSchema = z.object({
  inviteId: z.string().regex(/^[\w-]{1,200}$/),
  name: z.string().trim().min(1).max(120),
  units: z.enum(['metric', 'imperial']),
});

/** Rules hide an invite from an unverified address, so this reveals only that one exists. */
async function lookUpInvite(firestore, email) {
  const invites = await firestore.collection('invites').where('email', '==', email).limit(1).get();
  return { hasInvite: !invites.empty };
}

function joinInvitingCompany(firestore, { uid, email, inviteId, name, units }) {
  return runContendedTransaction(firestore, async (transaction) => {
    const [user, invite] = await transaction.getAll(
      firestore.doc(`users/${uid}`),
      firestore.doc(`invites/${inviteId}`),
    );
    if (user.get('companyId')) {
      const member = await transaction.get(
        firestore.doc(`companies/${user.get('companyId')}/members/${uid}`),
      );
      // A retry after a lost response succeeds.
      if (member.get('inviteId') === inviteId) return { companyId: user.get('companyId') };
      throw createTeamRefusal('alreadyInCompany');
    }
    if (invite.get('email') !== email) throw createTeamRefusal('inviteNotFound');

    const company = firestore.doc(`companies/${invite.get('companyId')}`);
    const references = await readMemberReferences(transaction, company, inviteId);
    closeInvite(transaction, company, references, uid);
    transaction.set(
      company.collection('members').doc(uid),
      withServerTime({
        userId: uid,
        email,
        name: user.get('name') ?? name,
        role: 'collaborator',
        status: 'active',
        inviteId,
      }),
    );
    // A profile from an earlier membership would override the current name.
    transaction.delete(company.collection('memberProfiles').doc(uid));
    joinCompany(transaction, user, { companyId: company.id, name, units });
    return { companyId: company.id };
  });
}

/** Accepts `data.inviteId`. With `data.mode` 'lookup', only says whether the caller is invited. */
async function acceptInvite({ firestore }, { uid, token, data }) {
  const email = (token.email ?? '').toLowerCase();
  if (data?.mode === 'lookup') return lookUpInvite(firestore, email);
  if (token.email_verified !== true) throw createTeamRefusal('unverifiedEmail');
  return joinInvitingCompany(firestore, { uid, email, ...parseInput(inputSchema, data) });
}

module.exports = { acceptInvite };
