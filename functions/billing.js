const { createHash } = require('node:crypto');
const { Timestamp } = require('firebase-admin/firestore');
const { z } = require('zod');
const { getOwnedCompany, getProExpiry } = require('./support/access');
const { createCallable, createRefusal, parseInput } = require('./support/callable');
const { withServerTime } = require('./support/documents');
const { runContendedTransaction } = require('./support/runContendedTransaction');

const inputSchema = z.object({ receipt: z.string().min(1).max(100000) });

const REFUSAL_MESSAGES = {
  noVerifier: 'Purchases aren’t available in this version of Setout.',
  invalidReceipt: 'The store didn’t confirm that purchase, so your plan hasn’t changed.',
  expiredReceipt: 'That subscription has ended. Subscribe again to get Pro back.',
  receiptInUse: 'That subscription already pays for another company’s Pro plan.',
};

const createPurchaseRefusal = (reason) =>
  createRefusal('failed-precondition', reason, REFUSAL_MESSAGES[reason]);

/** Binds the purchase to the company and extends its plan. A longer plan is never shortened. */
function grantProPlan(firestore, companyReference, { purchaseId, expiresAt }) {
  // A store's id may contain characters that a document id cannot.
  const claimId = createHash('sha256').update(purchaseId).digest('hex');
  return runContendedTransaction(firestore, async (transaction) => {
    const [claim, company] = await transaction.getAll(
      firestore.doc(`purchases/${claimId}`),
      companyReference,
    );
    if (claim.exists && claim.get('companyId') !== company.id)
      throw createPurchaseRefusal('receiptInUse');
    transaction.set(claim.ref, { companyId: company.id });
    if (expiresAt <= getProExpiry(company)) return;
    const plan = { plan: 'pro', planExpiresAt: Timestamp.fromMillis(expiresAt) };
    transaction.update(company.ref, withServerTime(plan));
  });
}

function createBillingFunctions({ firestore, receiptVerifier }) {
  async function verifyPurchase({ uid, data }) {
    const company = await getOwnedCompany(firestore, uid, 'Only the owner can change the plan.');
    const { receipt } = parseInput(inputSchema, data);
    if (!receiptVerifier) throw createPurchaseRefusal('noVerifier');
    const purchase = await receiptVerifier.verifyReceipt(receipt);
    if (!purchase) throw createPurchaseRefusal('invalidReceipt');
    if (purchase.expiresAt <= Date.now()) throw createPurchaseRefusal('expiredReceipt');
    await grantProPlan(firestore, company.ref, purchase);
  }
  return {
    verifyPurchase: createCallable(verifyPurchase, { secrets: receiptVerifier?.secrets ?? [] }),
  };
}

module.exports = { createBillingFunctions };
