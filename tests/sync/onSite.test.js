import { createFirm } from '../../dev/seed/createFirm';
import { selectRecords } from '../../domain/records/selectors';
import { selectNewestUpdate } from '../../domain/statusUpdates';
import { HOUR_MS } from '../../domain/timeEntries';
import { selectRunningEntry } from '../../domain/timers';
import * as checklists from '../../features/checklists/services/checklistCommands';
import { pickAndAddFiles, renameFile } from '../../features/files/services/fileCommands';
import * as materials from '../../features/materials/services/materialCommands';
import {
  toggleAssignee,
  updateProjectNotes,
} from '../../features/overview/services/overviewCommands';
import * as photos from '../../features/photos/services/photoCommands';
import * as time from '../../features/time/services/timeCommands';
import { createMediaDevice } from '../support/device/createMediaDevice';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { waitUntil } from '../support/waitUntil';

let firm;
let collaborator;
let project;
let device;

const waitForRecord = ({ store }, collection, isMatch = Boolean) =>
  waitUntil(() => selectRecords(store.getState(), collection, project.id).find(isMatch));
const isUploaded = (record) => record.uploadState === 'uploaded';

async function listRefusedLabels(workspace) {
  await waitUntilSynced(workspace);
  return workspace.store.getState().outbox.map((entry) => entry.label);
}

beforeEach(async () => {
  firm = await createFirm();
  collaborator = await firm.addCollaborator();
  project = firm.addProject({ assigneeIds: [collaborator.uid] });
  await firm.save();
  device = createMediaDevice();
});

test('the rules accept the owner’s checklists, materials, files, notes and assignments', async () => {
  const owner = await openSyncedWorkspace(firm.owner, { device });
  const uri = await device.files.writeTemporaryFile('plan.pdf', 'file bytes');
  device.documents.pickDocuments.mockResolvedValue([
    { uri, name: 'plan.pdf', mime: 'application/pdf', size: 10 },
  ]);

  await checklists.addChecklist(owner, project, { title: 'Fix', itemTexts: ['Boxes'] });
  const checklist = await waitForRecord(owner, 'checklists');
  await checklists.updateChecklist(owner, checklist, { title: 'First fix' });
  await checklists.addChecklistItem(owner, checklist, { text: 'Cables' });
  const item = await waitForRecord(owner, 'checklistItems');
  await checklists.updateChecklistItem(owner, item, { text: 'Back boxes' });
  await materials.addMaterial(owner, project, { name: 'Cable', qty: 2.5, unit: 'm' });
  const material = await waitForRecord(owner, 'materialItems');
  await materials.updateMaterial(owner, material, { qty: 50 });
  await materials.togglePurchased(owner, material);
  await pickAndAddFiles(owner, project);
  await renameFile(owner, await waitForRecord(owner, 'files', isUploaded), 'Ground floor');
  await updateProjectNotes(owner, project, { accessNotes: 'Side gate' });
  await toggleAssignee(owner, project, collaborator.uid);

  expect(await listRefusedLabels(owner)).toEqual([]);
});

test('the rules accept a collaborator’s photos and hours', async () => {
  const workspace = await openSyncedWorkspace(collaborator, { device });
  const end = Date.now() - HOUR_MS;

  await photos.addPhotos(workspace, project, await device.images.takePhoto());
  const photo = await waitForRecord(workspace, 'photos', isUploaded);
  await photos.updatePhoto(workspace, photo, { caption: 'Cooker point' });
  await time.addTimeEntry(workspace, project, { start: end - HOUR_MS, end });
  await time.updateTimeEntry(workspace, await waitForRecord(workspace, 'timeEntries'), {
    note: 'A',
  });

  expect(await listRefusedLabels(workspace)).toEqual([]);
});

test('the owner sees who ticked a checklist item', async () => {
  const owner = await openSyncedWorkspace(firm.owner);
  const workspace = await openSyncedWorkspace(collaborator);
  await checklists.addChecklist(owner, project, { title: 'Fix', itemTexts: ['Boxes'] });
  const item = await waitForRecord(workspace, 'checklistItems');

  await checklists.toggleChecklistItem(workspace, item);

  const update = await waitUntil(() => selectNewestUpdate(owner.store.getState(), item));
  expect(update).toMatchObject({ status: 'done', ownerId: collaborator.uid });
});

test('a timer stopped after its user was taken off the project reaches the owner', async () => {
  const owner = await openSyncedWorkspace(firm.owner);
  const workspace = await openSyncedWorkspace(collaborator);
  await time.startTimer(workspace, await waitForRecord(workspace, 'projects'));
  await toggleAssignee(owner, project, collaborator.uid);
  await waitUntil(() => selectRecords(workspace.store.getState(), 'projects').length === 0);

  await time.stopTimer(workspace, selectRunningEntry(workspace.store.getState()));

  const entry = await waitForRecord(owner, 'timeEntries', ({ end }) => end !== null);
  expect(entry.ownerId).toBe(collaborator.uid);
});

test('a refused photo uploads after Retry', async () => {
  const workspace = await openSyncedWorkspace(firm.owner, { device });
  const listJobs = () => Object.values(workspace.media.uploads.getState().jobs);
  workspace.settings.setState({ mediaMode: 'refusing' });
  await photos.addPhotos(workspace, project, await device.images.takePhoto());
  await waitUntil(() => listJobs().every((job) => job.state === 'failed'));
  workspace.settings.setState({ mediaMode: 'normal' });

  await photos.retryPhotoUpload(workspace, await waitForRecord(workspace, 'photos'));

  await waitUntil(() => listJobs().length === 0);
  expect((await waitForRecord(workspace, 'photos')).uploadState).toBe('uploaded');
});

test('an offline photo uploads once after a restart with the cache cleared', async () => {
  const workspace = await openSyncedWorkspace(firm.owner, { device });
  workspace.settings.setState({ isOffline: true });
  await photos.addPhotos(workspace, project, await device.images.takePhoto());
  workspace.close();
  const { contents } = device.files;
  [...contents.keys()]
    .filter((uri) => uri.includes('/cache/'))
    .forEach((uri) => contents.delete(uri));
  // The fake media store keeps each upload through importFile.
  const importFile = jest.spyOn(device.files, 'importFile');

  const { asyncStorage } = workspace.services;
  const restarted = await openSyncedWorkspace(firm.owner, { device, asyncStorage });

  const photo = await waitForRecord(restarted, 'photos', isUploaded);
  expect(importFile.mock.calls.map(([, path]) => path).sort()).toEqual(
    [photo.storageKey, photo.thumbnailKey].map((key) => `fake-media-store/${key}`).sort(),
  );
});
