import { createFirm } from '../../dev/seed/createFirm';
import { addInvite } from '../../dev/seed/seedTeam';
import { createEmailAddress, listMail } from '../support/mailInbox';
import { createTeamServer, matchRefusal } from './support/createTeamServer';

async function setUp({ prepare, ...firmOptions } = {}) {
  const firm = await createFirm(firmOptions);
  const prepared = await prepare?.(firm);
  await firm.save();
  const server = createTeamServer();
  const invite = (email, account = firm.owner) =>
    server.call('inviteCollaborator', account, { email });
  return { firm, server, invite, prepared };
}

test('letter case and spaces in the address do not matter', async () => {
  const { invite } = await setUp();
  const email = createEmailAddress();

  await invite(` ${email.toUpperCase().replace('.', '. ')} `);

  expect(await listMail(email)).toHaveLength(1);
});

test('the company name is printed literally in the mail', async () => {
  const name = 'Smith & Sons <spare> 3/4" Ηλίας ₹ Ω';
  const { invite } = await setUp({ company: { name } });
  const email = createEmailAddress();

  await invite(email);

  expect((await listMail(email))[0]).toMatchObject({
    subject: `Robin Ashby invited you to join ${name} on Setout`,
    html: expect.stringContaining('Smith &amp; Sons &lt;spare&gt; 3/4&quot; Ηλίας ₹ Ω'),
  });
});

test('two addresses in one field are refused', async () => {
  const { invite } = await setUp();

  await expect(invite('a@example.com, b@example.com')).rejects.toMatchObject(
    matchRefusal('invalidEmail'),
  );
});

test('inviting the same address again resends the same invite, even on a full free plan', async () => {
  const { invite } = await setUp({ plan: 'free' });
  const email = createEmailAddress();

  const results = [await invite(email), await invite(email)];

  expect(results[1].inviteId).toBe(results[0].inviteId);
  expect(await listMail(email)).toHaveLength(2);
});

test('a failed delivery is recorded on the invited member', async () => {
  const { firm, server, invite } = await setUp();

  const { inviteId, isDelivered } = await invite(createEmailAddress('bounce.example'));

  expect(isDelivered).toBe(false);
  expect(await server.readRecord(firm, 'members', inviteId)).toMatchObject({
    hasDeliveryFailed: true,
  });
});

test('a successful resend clears the delivery failure', async () => {
  const email = createEmailAddress();
  const { firm, server, invite } = await setUp({
    prepare: (newFirm) => addInvite(newFirm, email, { hasDeliveryFailed: true }),
  });

  const { inviteId } = await invite(email);

  expect(await server.readRecord(firm, 'members', inviteId)).toMatchObject({
    hasDeliveryFailed: false,
  });
});

test('two simultaneous invites cannot pass the free limit', async () => {
  const { invite } = await setUp({ plan: 'free' });

  const results = await Promise.allSettled([
    invite(createEmailAddress()),
    invite(createEmailAddress()),
  ]);

  const refusals = results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason);
  expect(refusals).toMatchObject([matchRefusal('planLimit')]);
});

test('an expired Pro plan has the free limit', async () => {
  const { firm, server, invite } = await setUp({ prepare: (newFirm) => newFirm.addCollaborator() });
  await server.firestore.doc(`companies/${firm.companyId}`).update({ planExpiresAt: new Date(1) });

  await expect(invite(createEmailAddress())).rejects.toMatchObject(matchRefusal('planLimit'));
});

describe('the daily mail limit', () => {
  const setUpWithSentMail = (sendTimes) =>
    setUp({
      prepare: (firm) =>
        firm.addDocument(`companies/${firm.companyId}/inviteQuotas/daily`, { sendTimes }),
    });

  test('allows the 20th mail and refuses the 21st', async () => {
    const { invite } = await setUpWithSentMail(Array(19).fill(Date.now()));

    await invite(createEmailAddress());

    await expect(invite(createEmailAddress())).rejects.toMatchObject(matchRefusal('mailLimit'));
  });

  test('ignores mail older than a day', async () => {
    const { invite } = await setUpWithSentMail(Array(20).fill(Date.now() - 86400001));

    await expect(invite(createEmailAddress())).resolves.toMatchObject({ isDelivered: true });
  });
});

test('a current member cannot be invited', async () => {
  const { firm, invite } = await setUp();

  await expect(invite(firm.owner.email)).rejects.toMatchObject(matchRefusal('alreadyMember'));
});

test('a collaborator cannot invite', async () => {
  const { invite, prepared: collaborator } = await setUp({
    prepare: (firm) => firm.addCollaborator(),
  });

  await expect(invite(createEmailAddress(), collaborator)).rejects.toMatchObject(
    matchRefusal('notOwner'),
  );
});
