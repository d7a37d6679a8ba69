import { createFirm } from '../../dev/seed/createFirm';
import { readDocument } from '../../dev/seed/emulatorAdmin';
import { selectFeedback, selectHandoverItems } from '../../domain/handover';
import { createRecord } from '../../domain/records/changes';
import { selectRecord } from '../../domain/records/selectors';
import * as completion from '../../features/completion/services/completionCommands';
import * as lifecycle from '../../features/lifecycle/services/lifecycleCommands';
import { completeHandover } from '../support/completeHandover';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { waitUntil } from '../support/waitUntil';

async function createJob() {
  const firm = await createFirm({ plan: 'free' });
  const collaborator = await firm.addCollaborator();
  const project = firm.addProject({ stage: 'planning', assigneeIds: [collaborator.uid] });
  await firm.save();
  const companyPath = `companies/${firm.companyId}`;
  const owner = await openSyncedWorkspace(firm.owner);

  async function readAfterSync(path, workspace = owner) {
    await waitUntilSynced(workspace);
    expect(workspace.store.getState().outbox).toEqual([]);
    return readDocument(companyPath + path);
  }

  async function openOfflineDevice(account) {
    const workspace = await openSyncedWorkspace(account);
    await waitUntil(() => selectRecord(workspace.store.getState(), 'projects', project.id));
    workspace.settings.setState({ isOffline: true });
    await waitUntil(() => !workspace.sync.status.getState().isLive);
    return workspace;
  }

  return { firm, collaborator, project, owner, readAfterSync, openOfflineDevice };
}

test('closing frees the project’s slot in the free plan', async () => {
  const { owner, project, readAfterSync } = await createJob();
  await completeHandover(owner, project);
  await lifecycle.closeProject(owner, project);
  expect((await readAfterSync('')).activeProjectIds).toEqual([]);
});

test('reopening takes the slot again', async () => {
  const { owner, project, readAfterSync } = await createJob();
  await completeHandover(owner, project);
  await lifecycle.closeProject(owner, project);
  await lifecycle.reopenProject(owner, project);
  expect((await readAfterSync('')).activeProjectIds).toEqual([project.id]);
});

test('deleting records the server’s time', async () => {
  const { owner, project, readAfterSync } = await createJob();
  await lifecycle.deleteProject(owner, project);
  const { deletedAt, serverUpdatedAt } = await readAfterSync(`/projects/${project.id}`);
  expect(deletedAt).toEqual(serverUpdatedAt);
});

test('an immediate Undo restores the project on the server', async () => {
  const { owner, project, readAfterSync } = await createJob();
  await lifecycle.deleteProject(owner, project);
  await lifecycle.restoreProject(owner, project);
  const expected = { deleted: false, deletedAt: null };
  expect(await readAfterSync(`/projects/${project.id}`)).toMatchObject(expected);
});

test('a signature is uploaded', async () => {
  const { owner, project, readAfterSync } = await createJob();
  const signOff = { signerName: 'Priya Marsh', signedDate: '2027-01-11', signature: 'iVBORw0K' };
  await completion.saveSignOff(owner, project, signOff);
  await waitUntil(
    () => selectFeedback(owner.store.getState(), project.id).uploadState === 'uploaded',
  );
  const expected = { signerName: 'Priya Marsh', uploadState: 'uploaded' };
  expect(await readAfterSync(`/feedback/${project.id}`)).toMatchObject(expected);
});

test('two devices that each start the handover share one checklist', async () => {
  const { firm, owner, project, readAfterSync, openOfflineDevice } = await createJob();
  const tablet = await openOfflineDevice(firm.owner);
  const items = await completeHandover(owner, project);
  await waitUntilSynced(owner);
  await completion.startHandoverChecklist(tablet, project);
  tablet.settings.setState({ isOffline: false });
  await readAfterSync('', tablet);
  expect(selectHandoverItems(tablet.store.getState(), project.id)).toHaveLength(items.length);
});

test('review notes written offline keep the rating from another device', async () => {
  const { firm, owner, project, readAfterSync, openOfflineDevice } = await createJob();
  const tablet = await openOfflineDevice(firm.owner);
  await completion.saveClientFeedback(owner, project, { rating: 4 });
  await waitUntilSynced(owner);
  await completion.saveReviewNotes(tablet, project, { reviewNotes: 'Overran' });
  tablet.settings.setState({ isOffline: false });
  const expected = { rating: 4, reviewNotes: 'Overran' };
  expect(await readAfterSync(`/feedback/${project.id}`, tablet)).toMatchObject(expected);
});

test('work that a collaborator recorded offline still syncs after the close', async () => {
  const { collaborator, owner, project, readAfterSync, openOfflineDevice } = await createJob();
  const phone = await openOfflineDevice(collaborator);
  const projectId = project.id;
  const changes = [
    createRecord('timeEntries', { projectId, start: 1000, end: 2000 }),
    createRecord('photos', {
      id: 'late',
      projectId,
      storageKey: 'a',
      thumbnailKey: 'b',
      takenAt: 1,
    }),
  ];
  await phone.store.commit({ label: 'Log a day’s work', changes });
  await completeHandover(owner, project);
  await lifecycle.closeProject(owner, project);
  await waitUntilSynced(owner);
  phone.settings.setState({ isOffline: false });
  expect(await readAfterSync('/photos/late', phone)).toMatchObject({ ownerId: collaborator.uid });
});
