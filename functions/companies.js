const { z } = require('zod');
const { createCallable, parseInput } = require('./support/callable');
const { createOwnedDocument, joinCompany, withServerTime } = require('./support/documents');
const { runContendedTransaction } = require('./support/runContendedTransaction');

const TRADE_IDS = ['electrical', 'carpentry', 'masonry', 'painting', 'plumbing', 'general'];
const COMPANY_GROUPS = [
  'identity',
  'pricing',
  'contact',
  'registration',
  'logo',
  'quoteDefaults',
  'handoverDefaults',
];

const nameSchema = z.string().trim().min(1).max(120);
const inputSchema = z.object({
  ownerName: nameSchema,
  units: z.enum(['metric', 'imperial']),
  name: nameSchema,
  trades: z.array(z.enum(TRADE_IDS)).min(1).max(TRADE_IDS.length),
  country: z.string().regex(/^[A-Z]{2}$/),
  currency: z.string().regex(/^[A-Z]{3}$/),
  taxRatePct: z.number().min(0).max(100),
});

const INITIAL_COMPANY_FIELDS = {
  address: '',
  phone: '',
  email: '',
  taxNumber: '',
  licenceNumber: '',
  logoKey: null,
  defaultTerms: '',
  handoverItems: null,
  plan: 'free',
  planExpiresAt: null,
  activeProjectIds: [],
};

function createCompanyFunctions({ firestore }) {
  const createCompany = createCallable(({ uid, token, data }) => {
    const { ownerName, units, ...details } = parseInput(inputSchema, data);
    return runContendedTransaction(firestore, async (transaction) => {
      const user = await transaction.get(firestore.doc(`users/${uid}`));
      // A retry after a lost response must not create a second company.
      if (user.get('companyId')) return { companyId: user.get('companyId') };

      const company = firestore.collection('companies').doc();
      const member = {
        userId: uid,
        email: token.email ?? '',
        name: ownerName,
        role: 'owner',
        status: 'active',
        inviteId: null,
      };
      transaction.create(
        company,
        createOwnedDocument(uid, COMPANY_GROUPS, { ...INITIAL_COMPANY_FIELDS, ...details }),
      );
      transaction.create(company.collection('members').doc(uid), withServerTime(member));
      joinCompany(transaction, user, { companyId: company.id, name: ownerName, units });
      return { companyId: company.id };
    });
  });
  return { createCompany };
}

module.exports = { createCompanyFunctions };
