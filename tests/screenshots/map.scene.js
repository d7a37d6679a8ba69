import { createFirm } from '../../dev/seed/createFirm';
import { expect, test } from '../support/browser/fixtures';

const SEARCH_LABEL = 'Search jobs, clients, addresses';
const LONG_TITLE = 'Complete rewire and lighting design for the Old Methodist Chapel conversion';

test('map, job list and job card', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await expect(app.getText('7 jobs')).toBeVisible();
  await capture('map-list');

  await app.press('Kitchen rewire, Execution');
  await capture('map-card');

  await app.fill(SEARCH_LABEL, 'marsh');
  await capture('map-search');
  await app.fill(SEARCH_LABEL, 'plumbing');
  await capture('map-no-results');

  await app.openProject('Garden office supply');
  await app.press('Back');
  await capture('map-card-closed');

  await app.press('Clear search');
  await app.setDevSettings({ isOffline: true });
  await capture('map-offline');
  await app.press(/^Sort/);
  await capture('map-sort');
});

test('editing a project', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openProject('Kitchen rewire');
  await app.press('Project options');
  await app.press(/^Edit project/);
  await capture('project-form-edit');

  await app.press(/^Client/);
  await capture('project-client-picker');
  await app.press('New client');
  await app.fill('Client name', 'cafe renard');
  await capture('project-client-duplicate');
});

test('first project', async ({ app, page, capture }) => {
  const firm = await createFirm();
  await firm.save();
  await app.signIn(firm.owner);
  await expect(app.getText(/^No projects yet/)).toBeVisible();
  await capture('map-empty');

  await app.press('New project');
  await app.press('Create project');
  await capture('project-form-errors');

  await app.fill('Job title', LONG_TITLE);
  await app.setDevSettings({ geocoderMode: 'failing' });
  await app.fill('Site address', 'Old Chapel');
  await expect(app.getControl('Try again')).toBeVisible();
  await capture('project-form-search-failed');

  await app.setDevSettings({ geocoderMode: 'normal' });
  await app.fill('Site address', 'elm');
  await expect(app.getControl('14 Elm Road, Bristol')).toBeVisible();
  await capture('project-form-suggestions');

  await app.press('14 Elm Road, Bristol');
  await app.press('Adjust pin');
  await capture('project-pin-picker');
  await page.mouse.click(240, 380);
  await app.press('Use this spot');

  await app.press(/^Client/);
  await app.fill('Client name', 'The Trustees of Bishopston Community Arts Foundation');
  await capture('project-new-client');
  await app.press('Add client');
  await capture('project-form');

  await app.press('Create project');
  await expect(app.getControl('Open project')).toBeVisible();
  await capture('map-card-long-text');
});

test('many jobs without location', async ({ app, page, capture }) => {
  const firm = await createFirm();
  for (let index = 0; index < 60; index += 1) {
    firm.addProject({
      title: `Inspection ${index + 1}`,
      lat: 51.46 + (Math.sin(index * 2.4) * (60 - index)) / 2000,
      lng: -2.59 + (Math.cos(index * 2.4) * (60 - index)) / 900,
    });
  }
  await firm.save();
  await page.addInitScript(() => localStorage.setItem('locationPermission', 'denied'));
  await app.signIn(firm.owner);
  await expect(app.getText('60 jobs')).toBeVisible();
  await capture('map-clusters');

  await app.press('Show my location');
  await capture('map-location-denied');
  await app.press('Open Settings');

  await app.setDevSettings({ isOffline: true });
  await page.getByTestId('map').click({ position: { x: 20, y: 260 }, delay: 700 });
  await expect(app.getText(/save with just the pin/)).toBeVisible();
  await capture('project-form-offline-pin');
});

test('collaborator without jobs', async ({ app, capture }) => {
  const firm = await createFirm();
  const collaborator = await firm.addCollaborator();
  await firm.save();
  await app.signIn(collaborator);
  await expect(app.getText('No jobs for you yet')).toBeVisible();
  await capture('map-collaborator-empty');
});

test('jobs at one site', async ({ app, capture }) => {
  const firm = await createFirm();
  firm.addProject();
  firm.addProject({ title: LONG_TITLE, stage: 'planning' });
  await firm.save();
  await app.signIn(firm.owner);
  await app.press('2 jobs');
  await capture('map-site-jobs');
});
