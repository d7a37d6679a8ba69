import { createFirm } from '../../dev/seed/createFirm';
import { createAccount } from '../../dev/seed/emulatorAdmin';
import { addInvite } from '../../dev/seed/seedTeam';
import { expect, test } from '../support/browser/fixtures';
import { createEmailAddress, openVerificationLink } from '../support/mailInbox';

test('settings as the owner', async ({ app, page, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.press('Settings');
  await capture('settings-owner');
  await app.press(/^Subscription/);
  await capture('plan-subscription-pro');
  await app.press('Back');

  const download = page.waitForEvent('download');
  await app.press(/^Export my data/);
  expect((await download).suggestedFilename()).toMatch(/^Setout export .+\.zip$/);

  await app.press(/^Robin Ashby/);
  await capture('settings-name');
  await app.press('Close');

  await app.press('Change password');
  await app.fill('Current password', 'not the password');
  await app.fill('New password', 'a longer phrase');
  await app.press('Save');
  await expect(app.getText(/isn’t your current password/)).toBeVisible();
  await capture('settings-password-refused');
  await app.press('Close');
  await app.press('Discard');

  await app.getControl('Delete account').scrollIntoViewIfNeeded();
  await capture('settings-owner-end');
  await app.press('Delete account');
  await capture('settings-delete-account');
});

test('upgrading from the free plan', async ({ app, capture }) => {
  const firm = await createFirm({ plan: 'free' });
  for (const title of ['Kitchen rewire', 'Loft conversion', 'Shop lighting'])
    firm.addProject({ title });
  await firm.save();
  await app.signIn(firm.owner);
  await app.press('New project');
  await capture('plan-upgrade');
  for (const billingMode of ['pending', 'failing']) {
    await app.setDevSettings({ billingMode });
    await app.press('Subscribe to Pro');
    await capture(`plan-upgrade-${billingMode}`);
  }
  await app.press('Close');

  await app.setDevSettings({ billingMode: 'unavailable' });
  await app.press('Settings');
  await app.press(/^Subscription/);
  await capture('plan-subscription-unavailable');
});

test('joining and leaving as a collaborator', async ({ app, capture }) => {
  const [firm, otherFirm] = [
    await createFirm(),
    await createFirm({ company: { name: 'Harbour Build' } }),
  ];
  const email = createEmailAddress().slice(-18);
  const invitee = await createAccount({ name: 'Sam Reed', email, isVerified: false });
  addInvite(firm, email);
  await firm.save();
  await app.signIn(invitee);
  await expect(app.getText(/Link sent/)).toBeVisible();
  await capture('invitation-verify');

  await openVerificationLink(email);
  await app.press('I’ve confirmed it');
  await expect(app.getControl('Accept invitation')).toBeVisible();
  await capture('invitation');

  await app.press('Accept invitation');
  addInvite(otherFirm, email);
  await otherFirm.save();
  await app.press('Settings');
  await expect(app.getText(/Harbour Build has invited you/)).toBeVisible();
  await capture('settings-collaborator');

  await app.press('Leave company');
  await capture('settings-leave-company');
  await app.press('Leave company');
  await expect(app.getControl('Accept invitation')).toBeVisible();
});

const DEPARTURES = [
  { departureReason: 'removed', title: 'You’re off the team', name: 'invitation-removed' },
  {
    departureReason: 'deletingAccount',
    title: 'Almost deleted',
    name: 'settings-delete-unfinished',
  },
];

for (const { departureReason, title, name } of DEPARTURES) {
  test(`a user without a company: ${departureReason}`, async ({ app, capture }) => {
    const firm = await createFirm();
    const account = await createAccount();
    const serverFields = { companyId: null, departureReason };
    firm.add('users', { id: account.uid, name: account.name }, { author: account, serverFields });
    await firm.save();
    await app.signIn(account);
    await expect(app.getText(title)).toBeVisible();
    await capture(name);
  });
}
