import { drawSignature } from '../support/browser/drawSignature';
import { expect, test } from '../support/browser/fixtures';

test('handing over and closing', async ({ app, page, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openProject('Shop lighting');
  await capture('completion-open');
  await app.press('Close project');
  await capture('completion-blocked');
  await app.press(/^Client feedback/);
  await app.press('4 stars', 'radio');
  await app.fill('What they said (optional)', 'The window looks twice as bright. Very tidy crew.');
  await capture('completion-feedback');
  await app.press('Save');
  await app.press('Edit your standard list');
  await capture('completion-standard-list');
  await app.press('Close');

  await app.press(/^Photos to include/);
  await app.press('Choose all');
  await app.press(/^Photo: /, 'checkbox');
  await capture('completion-photos');
  await app.press('Done');

  await app.setDevSettings({ isOffline: true });
  await app.press(/^Client sign-off/);
  await drawSignature(page);
  await app.fill('Signed by', 'Marion Webb');
  await capture('completion-sign-off');
  await app.press('Save sign-off');
  await app.press('Add review notes');
  await app.fill('Your notes', 'Track took half a day longer than quoted.');
  await capture('completion-review-notes');
  await app.press('Save');
  await capture('completion-signed-offline');
  await app.press(/^Handover PDF/);
  await expect(app.getControl('Share PDF')).toBeEnabled();
  await capture('completion-pdf');
  await app.press('Back');

  await app.press('Close project');
  await app.press('Certificates handed over', 'checkbox');
  await capture('completion-ready');

  const { firm, crew, projects } = sample;
  const runningEntry = { projectId: projects.shopLighting.id, start: Date.now(), end: null };
  firm.add('timeEntries', runningEntry, { author: crew[0] });
  await firm.save();
  await app.setDevSettings({ isOffline: false });
  await expect(app.getText(/still has a timer running/)).toBeVisible();
  await capture('completion-ready-warning');
});

test('a closed project, and deleting', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openProject('Garden office supply');
  await app.openTab('Completion');
  await capture('completion-closed');
  await app.press('Project options');
  await app.press(/^Delete project/);
  await expect(app.getControl('Undo')).toBeVisible();
  await capture('lifecycle-deleted');

  await app.press('Settings');
  await app.press(/^Recently deleted/);
  await capture('lifecycle-recently-deleted');
  await app.press('Restore Garden office supply');
  await app.press('Restore Garage sockets');
  await capture('lifecycle-nothing-deleted');

  await app.press('Open');
  await app.openTab('Completion');
  await capture('completion-not-started');
  await app.press('Project options');
  await capture('lifecycle-menu');
  await app.press(/^Move to Completion Start/);
  await app.press('Close project');
  await capture('completion-many-blockers');
  await app.press('Back to the project');
  await app.press(/^Photos to include/);
  await capture('completion-no-photos');
});

test('a collaborator’s handover', async ({ app, sample, capture }) => {
  await app.signIn(sample.crew[0]);
  await app.openProject('Shop lighting');
  await app.openTab('Completion');
  await capture('completion-collaborator');
  await app.press('Back');
  await app.openProject('Kitchen rewire');
  await app.openTab('Completion');
  await capture('completion-collaborator-empty');
});
