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

  await app.press(/^Country/);
  await capture('account-country-picker');
  await app.fill('Search', 'irel');
  await app.press(/^Ireland/, 'checkbox');
  await app.press('Create company');
  await expect(app.getControl('Map', 'tab')).toBeVisible();
  await capture('account-first-launch');
});
