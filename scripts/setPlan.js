// Grants or ends Pro for a company, with the operator's Application Default Credentials.
const { parseArgs } = require('node:util');
const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore, Timestamp } = require('firebase-admin/firestore');
const { z } = require('zod');
const { getOwnedCompany } = require('../functions/support/access');
const { withServerTime } = require('../functions/support/documents');

const USAGE =
  'Usage: node scripts/setPlan.js --project <project id> --owner <email> --plan <pro|free> [--until YYYY-MM-DD]';
const OPTIONS = Object.fromEntries(
  ['project', 'owner', 'plan', 'until'].map((name) => [name, { type: 'string' }]),
);

const toEndOfDay = (date) => new Date(`${date}T23:59:59.999Z`);

const argumentsSchema = z
  .object({
    project: z.string().min(1),
    owner: z.string().trim().toLowerCase().pipe(z.email()),
    plan: z.enum(['pro', 'free']),
    until: z.iso
      .date()
      .transform(toEndOfDay)
      .refine((time) => time > new Date(), '--until is in the past')
      .optional(),
  })
  .refine(({ plan, until }) => plan === 'pro' || !until, '--until requires --plan pro');

function parseArguments() {
  const result = argumentsSchema.safeParse({ ...parseArgs({ options: OPTIONS }).values });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

async function setPlan() {
  const { project, owner, plan, until } = parseArguments();
  const app = initializeApp({ projectId: project });
  const { uid } = await getAuth(app).getUserByEmail(owner);
  const company = await getOwnedCompany(getFirestore(app), uid, `${owner} does not own a company`);
  const planExpiresAt = until ? Timestamp.fromDate(until) : null;
  await company.ref.update(withServerTime({ plan, planExpiresAt }));
  console.log(`${company.get('name')}: plan ${plan}, expires ${until?.toISOString() ?? 'never'}`);
}

setPlan().catch((error) => {
  console.error(error.details?.userMessage ?? error.message);
  process.exitCode = 1;
});
