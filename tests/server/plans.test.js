import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { formatFakeReceipt } from '../../dev/fakeReceipts';
import { PROJECT_ID } from '../../dev/projectId';
import { createFirm } from '../../dev/seed/createFirm';
import { createRecordId } from '../../domain/records/changes';
import { createTeamServer, matchRefusal } from './support/createTeamServer';

const FUTURE_TIME = Date.parse('2100-01-01');

const createReceipt = (expiresAt = FUTURE_TIME) =>
  formatFakeReceipt({ purchaseId: createRecordId(), expiresAt });

async function setUp({ plan = 'free', ...overrides } = {}) {
  const firm = await createFirm({ plan });
  await firm.save();
  const server = createTeamServer(overrides);
  const verify = (receipt, account = firm.owner) =>
    server.call('verifyPurchase', account, { receipt });
  async function readPlan() {
    const company = await server.read(`companies/${firm.companyId}`);
    return { plan: company.plan, expiresAt: company.planExpiresAt?.toMillis() ?? null };
  }
  return { firm, verify, readPlan };
}

describe('verifyPurchase', () => {
  test('a valid receipt grants Pro until it expires', async () => {
    const { verify, readPlan } = await setUp();

    await verify(createReceipt());

    expect(await readPlan()).toEqual({ plan: 'pro', expiresAt: FUTURE_TIME });
  });

  test('a forged receipt changes nothing', async () => {
    const { verify, readPlan } = await setUp();

    await expect(verify('{"plan":"pro"}')).rejects.toMatchObject(matchRefusal('invalidReceipt'));

    expect(await readPlan()).toEqual({ plan: 'free', expiresAt: null });
  });

  test('an expired receipt is refused', async () => {
    const { verify } = await setUp();

    await expect(verify(createReceipt(1))).rejects.toMatchObject(matchRefusal('expiredReceipt'));
  });

  test('a receipt is accepted for one company only', async () => {
    const [first, second] = [await setUp(), await setUp()];
    const receipt = createReceipt();
    await first.verify(receipt);

    await expect(second.verify(receipt)).rejects.toMatchObject(matchRefusal('receiptInUse'));
  });

  test('a renewal of the same purchase extends the plan', async () => {
    const { verify, readPlan } = await setUp();
    const purchaseId = createRecordId();
    await verify(formatFakeReceipt({ purchaseId, expiresAt: FUTURE_TIME }));

    await verify(formatFakeReceipt({ purchaseId, expiresAt: FUTURE_TIME + 1000 }));

    expect((await readPlan()).expiresAt).toBe(FUTURE_TIME + 1000);
  });

  test('a receipt does not shorten a plan with no expiry', async () => {
    const { verify, readPlan } = await setUp({ plan: 'pro' });

    await verify(createReceipt());

    expect(await readPlan()).toEqual({ plan: 'pro', expiresAt: null });
  });

  test('without a verifier every receipt is refused', async () => {
    const { verify } = await setUp({ receiptVerifier: null });

    await expect(verify(createReceipt())).rejects.toMatchObject(matchRefusal('noVerifier'));
  });

  test('a collaborator cannot change the plan', async () => {
    const { firm, verify } = await setUp();
    const collaborator = await firm.addCollaborator();
    await firm.save();

    await expect(verify(createReceipt(), collaborator)).rejects.toMatchObject(
      matchRefusal('notOwner'),
    );
  });
});

describe('scripts/setPlan.js', () => {
  const runScript = (...options) =>
    promisify(execFile)(process.execPath, [
      'scripts/setPlan.js',
      '--project',
      PROJECT_ID,
      ...options,
    ]);

  test('grants Pro through the end of the given day', async () => {
    const { firm, readPlan } = await setUp();

    await runScript('--owner', firm.owner.email, '--plan', 'pro', '--until', '2099-12-31');

    expect(await readPlan()).toEqual({ plan: 'pro', expiresAt: FUTURE_TIME - 1 });
  });

  test('fails on a date that does not exist', async () => {
    const result = runScript(
      '--owner',
      'robin@example.com',
      '--plan',
      'pro',
      '--until',
      '2099-02-30',
    );

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('at until'),
    });
  });
});
