import { HOUR_MS, MINUTE_MS } from '../../domain/timeEntries';
import { expect, test } from '../support/browser/fixtures';

const SAMPLE_PHOTO = 'dev/public/samples/back-box.jpg';

async function chooseFiles(page, openPicker, files) {
  const chooser = page.waitForEvent('filechooser');
  await openPicker();
  await (await chooser).setFiles(files);
}

async function addRunningTimer({ firm, projects }, durationMs) {
  firm.add('timeEntries', { projectId: projects.kitchenRewire.id, start: Date.now() - durationMs });
  await firm.save();
}

async function openOverview(app, title) {
  await app.openProject(title);
  await app.press('Overview', 'tab');
}

/** Captures each list that opens from the overview as `overview-<list>-<suffix>`. */
async function captureLists(app, capture, suffix) {
  for (const title of ['Checklists', 'Materials', 'Files', 'Time log']) {
    await app.press(new RegExp(`^${title}`));
    await capture(`overview-${title.toLowerCase().replace(' ', '-')}-${suffix}`);
    await app.press('Back');
  }
}

test('a project in progress', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await openOverview(app, 'Kitchen rewire');
  await capture('overview-full');
  await app.press(/^Elm Road Lettings/);
  await capture('overview-contact');
  await app.press('Close');
  await app.press('Assign team');
  await capture('overview-assign');
  await app.press('Close');
  await app.press('Edit job notes');
  await capture('overview-notes-form');
  await app.press('Close');
  await capture('overview-notes');
  await captureLists(app, capture, 'full');

  await app.press('See all photos');
  await capture('overview-photos-full');
  await app.press(/^Photo: Ready for the plasterer/);
  await app.press('Next photo');
  await expect(app.getText('3 of 12')).toBeVisible();
  await capture('overview-photo-viewer');
  await app.press('Caption');
  await capture('overview-photo-caption');
  await app.press('Close');
  await app.press('Delete');
  await expect(app.getText('3 of 11')).toBeVisible();
  await capture('overview-photo-deleted');
});

test('a new project and its forms', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await openOverview(app, 'Car charger');
  await capture('overview-empty');
  await captureLists(app, capture, 'empty');

  await app.press(/^Checklists/);
  await app.press('New checklist');
  await capture('overview-checklist-new');
  await app.press('Copy from another project');
  await capture('overview-checklist-copy');
  await app.press(/^Safe isolation/, 'checkbox');
  await app.press('Add to Safe isolation');
  await app.fill(
    'What needs checking',
    'Confirm with the network operator that the main fuse and the service head can take a 7.4 kW charger',
  );
  await app.press('Add item');
  await capture('overview-checklist-item');
  await app.press('Close');
  await app.press('Back');

  await app.press(/^Materials/);
  await app.press('Add material');
  await app.fill('Quantity', '12abc');
  await app.press('Add to list');
  await capture('overview-material-errors');
  await app.press('Close');
  await app.press('Discard');
  await app.press('Back');

  await app.press(/^Time log/);
  await app.press('Add time');
  await capture('overview-time-form');
});

test('a timer, offline and refused uploads', async ({ app, page, sample, capture }) => {
  await addRunningTimer(sample, HOUR_MS + 43 * MINUTE_MS);
  await app.signIn(sample.firm.owner);
  await expect(app.getControl('Stop timer')).toBeVisible();
  await capture('overview-timer-bar');
  await app.press('On the clock at Kitchen rewire');
  await expect(page.getByRole('button', { name: /^Photo: / }).locator('img')).toHaveCount(3);
  await app.setDevSettings({ isOffline: true, mediaMode: 'refusing' });
  await page.context().grantPermissions(['camera']);
  await chooseFiles(page, () => app.press('Take a photo'), SAMPLE_PHOTO);
  await expect(app.getText('Pending')).toBeVisible();
  await expect(app.getText(/^Added 1 photo/)).toBeHidden();
  await capture('overview-offline');
  await app.press('See all photos');
  await capture('overview-photos-offline');
  await app.press(/^Photo: Temporary supply/);
  await expect(app.getText('This photo downloads when you have signal.')).toBeVisible();
  await capture('overview-photo-not-downloaded');
  await app.press('Close photo');
  await app.press('Back');

  await app.press(/^Time log/);
  await capture('overview-time-log-running');
  await app.press(/^Robin Ashby Since/);
  await capture('overview-time-edit-running');
  await app.press('Close');
  await app.press('Back');
  await app.press(/^Files/);
  await chooseFiles(page, () => app.press('Add files'), {
    name: 'Electrical installation condition report, 14 Elm Road, signed copy.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(2500000),
  });
  await capture('overview-files-offline');
  await app.setDevSettings({ isOffline: false });
  await expect(app.getControl('Retry')).toBeVisible();
  await capture('overview-files-failed');
  await app.press('Options for Circuit schedule.csv');
  await capture('overview-file-options');
  await app.press('Rename');
  await capture('overview-file-rename');
  await app.press('Close');
  await app.press('Back');
  await app.press(/^Photo: .*upload failed/);
  await capture('overview-photo-failed');
});

test('a forgotten timer and a denied camera', async ({ app, page, sample, capture }) => {
  await addRunningTimer(sample, 15 * HOUR_MS);
  await page.context().grantPermissions([]);
  await app.signIn(sample.firm.owner);
  await expect(app.getText('When did you finish?')).toBeVisible();
  await capture('overview-timer-forgotten');
  await app.press('I’m still working');
  await openOverview(app, 'Fire alarm upgrade');
  await app.press('Take a photo');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await capture('overview-camera-denied');
});

test('a collaborator, and a project that closes', async ({ app, page, sample, capture }) => {
  await app.signIn(sample.crew[0]);
  await openOverview(app, 'Kitchen rewire');
  await capture('overview-collaborator');
  await captureLists(app, capture, 'collaborator');

  const { firm, projects } = sample;
  const project = projects.kitchenRewire;
  firm.addDocument(`companies/${firm.companyId}/projects/${project.id}`, {
    ...project,
    stage: 'closed',
    fieldGroupUpdatedAt: { ...project.fieldGroupUpdatedAt, stage: Date.now() },
  });
  await firm.save();
  await expect(app.getControl('Start timer')).toBeHidden();
  await page
    .getByText(/^This project is closed/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture('overview-closed');
  await app.press(/^Checklists/);
  await capture('overview-checklists-closed');
});
