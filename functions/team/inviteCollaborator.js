const { logger } = require('firebase-functions');
const { z } = require('zod');
const { getOwnedCompany, getProExpiry } = require('../support/access');
const { parseInput } = require('../support/callable');
const { withServerTime } = require('../support/documents');
const { runContendedTransaction } = require('../support/runContendedTransaction');
const { createInviteMail } = require('./createInviteMail');
const { createTeamRefusal } = require('./refusals');

const FREE_COLLABORATOR_COUNT = 1;
const MAX_DAILY_MAIL_COUNT = 20;
const DAY_MS = 86400000;

const inputSchema = z.object({ email: z.string() });
const emailSchema = z.email().max(254);

function parseEmail(data) {
  const email = parseInput(inputSchema, data).email.replace(/\s/g, '').toLowerCase();
  if (!emailSchema.safeParse(email).success) throw createTeamRefusal('invalidEmail');
  return email;
}

/** Creates or refreshes the invite. Every call writes the quota, so concurrent calls serialize. */
function reserveInvite(firestore, company, { email, inviterName }) {
  const members = company.ref.collection('members');
  return runContendedTransaction(firestore, async (transaction) => {
    const now = Date.now();
    const quota = await transaction.get(company.ref.collection('inviteQuotas').doc('daily'));
    const currentMembers = await transaction.get(
      members.where('status', 'in', ['active', 'invited']),
    );
    const existing = currentMembers.docs.find((member) => member.get('email') === email);
    const collaboratorCount = currentMembers.docs.filter(
      (member) => member.get('role') === 'collaborator',
    ).length;
    const sendTimes = (quota.get('sendTimes') ?? []).filter((time) => time > now - DAY_MS);

    if (existing?.get('status') === 'active') throw createTeamRefusal('alreadyMember');
    if (!existing && collaboratorCount >= FREE_COLLABORATOR_COUNT && getProExpiry(company) <= now)
      throw createTeamRefusal('planLimit');
    if (sendTimes.length >= MAX_DAILY_MAIL_COUNT) throw createTeamRefusal('mailLimit');

    const memberReference = existing?.ref ?? members.doc();
    const invite = { companyId: company.id, companyName: company.get('name'), inviterName, email };
    transaction.set(quota.ref, { sendTimes: [...sendTimes, now] });
    transaction.set(firestore.doc(`invites/${memberReference.id}`), invite);
    transaction.set(
      memberReference,
      withServerTime({
        userId: null,
        email,
        name: '',
        role: 'collaborator',
        status: 'invited',
        inviteId: memberReference.id,
        invitedAt: now,
        hasDeliveryFailed: false,
      }),
    );
    return { invite, memberReference };
  });
}

function recordDeliveryFailure(firestore, memberReference) {
  return runContendedTransaction(firestore, async (transaction) => {
    // The invite may have been cancelled or accepted during the SMTP exchange.
    if (!(await transaction.get(memberReference)).exists) return;
    transaction.update(memberReference, withServerTime({ hasDeliveryFailed: true }));
  });
}

/** Invites `data.email`, or resends its open invite. The invite stands even if the mail fails. */
async function inviteCollaborator({ firestore, mailer }, { uid, data }) {
  const company = await getOwnedCompany(firestore, uid, 'Only the owner can invite people.');
  const email = parseEmail(data);
  const inviterName = (await firestore.doc(`users/${uid}`).get()).get('name');
  const { invite, memberReference } = await reserveInvite(firestore, company, {
    email,
    inviterName,
  });
  const inviteId = memberReference.id;
  try {
    await mailer.sendMail(createInviteMail(invite));
    return { inviteId, isDelivered: true };
  } catch (error) {
    // The error's message can contain the address, so only its codes are logged.
    logger.warn('Invite delivery failed', {
      inviteId,
      code: error.code,
      responseCode: error.responseCode,
    });
    await recordDeliveryFailure(firestore, memberReference);
    return { inviteId, isDelivered: false };
  }
}

module.exports = { inviteCollaborator };
