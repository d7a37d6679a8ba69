import { createFirm } from '../../dev/seed/createFirm';
import { addInvite } from '../../dev/seed/seedTeam';
import { expect, test } from '../support/browser/fixtures';

test('team tab and its people', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openTab('Team');
  await capture('team-tab');
  await app.getControl(/^Search all/).scrollIntoViewIfNeeded();
  await capture('team-tab-directory');

  await app.press('Invite');
  await app.fill('Their email', 'nobody@bounce.example');
  await capture('team-invite');
  await app.press('Send invite');
  await app.press('View');
  await capture('team-invite-undelivered');
  await app.press('Back');

  await app.press(/^Jamie Moss.*Active/);
  await capture('team-collaborator');
  await app.press('Assign projects');
  await capture('team-assign-projects');
  await app.press('Close');
  await app.setDevSettings({ isOffline: true });
  await app.press('Remove from team');
  await capture('team-remove-offline');
});

test('directory', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openTab('Team');
  await app.press('Search the directory');
  await capture('team-directory');

  await app.press(/^Elm Road Lettings/);
  await capture('team-client');
  await app.press('Edit');
  await capture('team-client-edit');
  await app.press('Close');
  await app.press('Back');

  await app.fill('Search name, phone or email', 'zzz');
  await capture('team-directory-no-results');
  await app.press('Add a contact');
  await app.fill('Name', 'A. Okonkwo');
  await app.fill('Phone', '+44 7700 900412');
  await capture('team-contact-duplicate');
});

test('timesheets', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openTab('Team');
  await app.press(/^Timesheets/);
  await app.press('Previous week');
  await capture('team-timesheets');
  await app.press(/^Jamie Moss/);
  await capture('team-timesheet-person');
  await app.press('Previous week');
  await app.press('Previous week');
  await capture('team-timesheet-empty');
});

test('a new company, then one with long names', async ({ app, page, capture }) => {
  const firm = await createFirm({
    plan: 'free',
    company: { name: 'Featherstonehaugh, Cholmondeley & Daughters Building Contractors' },
  });
  await firm.save();
  await app.signIn(firm.owner);
  await app.openTab('Team');
  await capture('team-tab-first-use');

  addInvite(firm, 'maximiliana.wolfeschlegelsteinhausen@subcontractors.example.com');
  await firm.save();
  await app.press(/Invited 2 days ago/);
  await expect(page.getByText('Resend invite')).toBeVisible();
  await capture('team-invited-long-address');
  await app.press('Back');
  await app.press('Invite');
  await capture('plan-upgrade-collaborators');
});

test('what a collaborator gets', async ({ app, page, sample, capture }) => {
  await app.signIn(sample.crew[0]);
  for (const tab of ['Calendar', 'Calculators', 'Community', 'Map']) {
    await app.openTab(tab);
    await capture(`team-collaborator-${tab.toLowerCase()}`);
  }
  await expect(app.getControl('Team', 'tab')).toHaveCount(0);

  await app.openProject('Kitchen rewire');
  for (const segment of ['Overview', 'Planning']) {
    await app.openTab(segment);
    await capture(`team-collaborator-${segment.toLowerCase()}`);
    await expect(page.getByText('£')).toHaveCount(0);
  }
  await expect(app.getControl('Quote', 'tab')).toHaveCount(0);
});
