import { createAccount } from '../../dev/seed/emulatorAdmin';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createRecordId } from '../../domain/records/changes';
import { expect, test } from '../support/browser/fixtures';

test('sign-in screens', async ({ app, capture }) => {
  await app.open();
  await app.fill('Email', 'you@example.com');
  await app.fill('Password', TEST_PASSWORD);
  await capture('account-sign-in');

  await app.press('Sign in');
  await expect(app.getText(/don’t match/)).toBeVisible();
  await capture('account-sign-in-refused');

  await app.press('Forgot password?');
  await app.press('Send reset link');
  await expect(app.getText(/a link is on its way/)).toBeVisible();
  await capture('account-password-reset');
});

test('sign-up and company setup', async ({ app, capture }) => {
  await app.open();
  await app.press('Create an account');
  await app.press('Create account');
  await capture('account-sign-up-errors');

  await app.fill('Your name', 'Robin Ashby');
  await app.fill('Email', `${createRecordId()}@example.com`);
  await app.fill('Password', TEST_PASSWORD);
  await app.press('Create account');
  await app.fill('Company name', 'Ashby Electrical');
  await app.press('Electrical', 'checkbox');
  await app.fill('Tax rate', '20');
  await capture('account-company-setup');
  await app.getControl('Delete account').scrollIntoViewIfNeeded();
  await capture('account-company-setup-end');

  await app.press(/^Country/);
  await capture('account-country-picker');
  await app.fill('Search', 'irel');
  await app.press(/^Ireland/, 'checkbox');
  await app.press('Create company');
  await expect(app.getControl('Map', 'tab')).toBeVisible();
  await capture('account-first-launch');
});

test('waiting for the account', async ({ app, page, capture }) => {
  const account = await createAccount({ isVerified: false });
  const lookup = new Promise((resolve) => page.route('**/acceptInvite', resolve, { times: 1 }));
  await app.signIn(account);
  const heldRoute = await lookup;
  await capture('account-loading');

  await page.route('**/acceptInvite', (route) => route.abort());
  await heldRoute.abort();
  await expect(app.getText(/Couldn’t check for an invitation/)).toBeVisible();
  await capture('invitation-lookup-failed');
});

test('a first sign-in with no signal', async ({ app, capture }) => {
  const account = await createAccount();
  await app.open();
  await app.fill('Email', account.email);
  await app.fill('Password', TEST_PASSWORD);
  await app.setDevSettings({ isOffline: true });
  await app.press('Sign in');
  await expect(app.getControl('Retry')).toBeVisible();
  await capture('account-loading-offline');
});

test('company details', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openTab('Team');
  await app.press(/^Ashby Electrical/);
  await capture('account-company-details');
  await app.getText('Added to each new quote.').scrollIntoViewIfNeeded();
  await capture('account-company-details-end');
});

test('recovery from unreadable storage', async ({ app, page, capture }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('Storage is unreadable');
    };
    // The dev crash reporter logs, and Expo's error overlay would cover the screen.
    Object.defineProperty(console, 'error', { get: () => console.debug, set: () => undefined });
  });
  await app.signIn(await createAccount());
  await expect(app.getControl('Reopen Setout')).toBeVisible();
  await capture('account-recovery');
});
