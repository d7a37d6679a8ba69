import { readDocument, writeDocuments } from '../../dev/seed/emulatorAdmin';
import { expect, test } from '../support/browser/fixtures';

const SAMPLE_PHOTO = 'dev/public/samples/back-box.jpg';

/** From the map, takes a photo and starts the timer on Kitchen rewire, then returns. */
async function workOnSite({ app, page }) {
  await page.context().grantPermissions(['camera']);
  await app.openProject('Kitchen rewire');
  await app.press('Overview', 'tab');
  await expect(app.getControl(/^Photo: /)).toBeVisible();
  await app.setDevSettings({ isOffline: true });
  const chooser = page.waitForEvent('filechooser');
  await app.press('Take a photo');
  await (await chooser).setFiles(SAMPLE_PHOTO);
  await expect(app.getText('1 waiting')).toBeVisible();
  await app.press(/^Start/);
  await expect(app.getText('2 waiting')).toBeVisible();
  await app.press('Back');
}

test('waiting, refused and synced', async ({ app, page, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await workOnSite({ app, page });
  await app.press('Settings');
  await app.press('Refusing', 'radio');
  await app.getControl('Unavailable', 'radio').scrollIntoViewIfNeeded();
  await capture('sync-dev-menu');
  await app.press('Sign out');
  await capture('sync-sign-out-warning');
  await app.press('See what’s waiting');
  await capture('sync-offline');

  await app.setDevSettings({ isOffline: false });
  await expect(app.getText('The upload was refused')).toBeVisible();
  await capture('sync-refused');
  await app.press(/^Add photo/);
  await capture('sync-refused-upload');

  await app.setDevSettings({ mediaMode: 'normal' });
  await app.press('Retry');
  await expect(app.getText('Everything is synced')).toBeVisible();
  await capture('sync-synced');
});

test('removed from the company with unsent work', async ({ app, page, sample, capture }) => {
  const { firm, crew } = sample;
  await app.signIn(crew[0]);
  await workOnSite({ app, page });
  firm.addDocument(`companies/${firm.companyId}/members/${crew[0].uid}`, { status: 'removed' });
  const serverFields = { companyId: null };
  firm.add('users', { id: crew[0].uid, name: crew[0].name }, { author: crew[0], serverFields });
  await firm.save();

  await app.setDevSettings({ isOffline: false });
  await expect(app.getText(/^2 changes couldn’t sync/)).toBeVisible();
  await capture('sync-removed-notice');
  await app.press('Review');
  await capture('sync-removed');
  await app.press(/^Add photo/);
  await capture('sync-removed-photo');
  await app.press('Discard');
  await capture('sync-discard');
});

test('a project over the plan limit, and the work under it', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await expect(app.getControl(/^Kitchen rewire/)).toBeVisible();
  await app.press('New project');
  await app.fill('Job title', 'Rewire of the stable block, tack room and both paddock shelters');
  await app.fill('Site address', '14 elm');
  await app.press('14 Elm Road, Bristol');
  await app.press(/^Client/);
  await app.press(/^Elm Road Lettings/, 'checkbox');
  await app.setDevSettings({ isOffline: true });
  await app.press('Create project');
  await app.press('Timer');
  const companyPath = `companies/${sample.firm.companyId}`;
  await writeDocuments([[companyPath, { ...(await readDocument(companyPath)), plan: 'free' }]]);

  await app.setDevSettings({ isOffline: false });
  await expect(app.getControl('Review')).toBeVisible();
  await capture('sync-refusal-toast');
  await app.press(/couldn’t sync.*Review/);
  await expect(app.getControl('Review')).toBeHidden();
  await capture('sync-plan-limit');
  await app.press(/Over the free plan’s limit/);
  await capture('sync-plan-limit-details');
  await app.press('Discard');
  await capture('sync-discard-dependents');
});
