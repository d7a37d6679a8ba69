import { selectCompany, selectRecord, selectRecords } from '../../../domain/records/selectors';
import { countUnsyncedItems, listUnsyncedItems } from '../../../services/sync/unsyncedItems';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import {
  commitPhoto,
  commitProject,
  commitTask,
  commitUpdate,
} from '../../../tests/support/sampleCommands';
import { waitUntil } from '../../../tests/support/waitUntil';
import { updateCompany } from '../../company/services/companyCommands';
import { discardItem, listItemFiles, retryItems, shareItemFile } from './syncCommands';
import { describeItem } from './syncMessages';

let workspace;
let project;

const getState = () => workspace.store.getState();
const getUploads = (hasMediaStore = true) => ({
  ...workspace.media.uploads.getState(),
  hasMediaStore,
});
const listItems = (hasMediaStore) => listUnsyncedItems(getState(), getUploads(hasMediaStore));
const listStates = (hasMediaStore) => listItems(hasMediaStore).map((item) => item.state);
const failFirstEntry = (failure = 'refused') =>
  workspace.store.setEntryFailure(getState().outbox[0], failure);
const confirmOutbox = () => workspace.store.confirmEntries(getState().outbox);

async function addRefusedUpload() {
  workspace.settings.setState({ mediaMode: 'refusing' });
  const photo = await commitPhoto(workspace, project.id);
  await confirmOutbox();
  workspace.sync.status.setState({ isLive: true });
  await waitUntil(() => Object.values(getUploads().jobs).every((job) => job.state === 'failed'));
  return photo;
}

beforeEach(async () => {
  workspace = await createLocalWorkspace();
  project = await workspace.receiveProject();
});

describe('counting', () => {
  test('a photo counts once before and after its record syncs', async () => {
    const countWaiting = () => countUnsyncedItems(getState(), getUploads()).waitingCount;
    await commitPhoto(workspace, project.id);
    const countBeforeSync = countWaiting();

    await confirmOutbox();

    expect([countBeforeSync, countWaiting()]).toEqual([1, 1]);
  });

  test('without a MediaStore a photo is local, not waiting', async () => {
    await commitPhoto(workspace, project.id);
    await confirmOutbox();

    expect(listStates(false)).toEqual(['local']);
    expect(countUnsyncedItems(getState(), getUploads(false)).waitingCount).toBe(0);
  });

  test('a change under a failed one is blocked, and an unrelated one waits', async () => {
    await commitTask(workspace, (await commitProject(workspace)).id);
    await commitTask(workspace, project.id);

    await failFirstEntry();

    expect(listStates()).toEqual(['failed', 'blocked', 'waiting']);
  });
});

describe('discarding', () => {
  test('an edit brings back the server’s value', async () => {
    await commitUpdate(workspace, 'projects', project, { title: 'Refused title' });
    await failFirstEntry();

    await discardItem(workspace, listItems()[0]);

    expect(selectRecord(getState(), 'projects', project.id).title).toBe('Kitchen rewire');
  });

  test('a project takes its dependents and their files, and nothing else', async () => {
    const photo = await commitPhoto(workspace, (await commitProject(workspace)).id);
    await commitTask(workspace, project.id);
    await failFirstEntry();

    await discardItem(workspace, listItems()[0]);

    expect(listItems().map((item) => item.label)).toEqual(['Add task “Chase walls”']);
    expect(await workspace.media.getUri(photo.storageKey)).toBeNull();
  });

  test('a refused upload deletes the photo that would stay pending', async () => {
    await addRefusedUpload();

    await discardItem(workspace, listItems()[0]);

    expect(selectRecords(getState(), 'photos', project.id)).toEqual([]);
    expect(getUploads().jobs).toEqual({});
  });

  test('a logo’s upload leaves the company without a logo', async () => {
    const uri = await workspace.services.device.files.writeTemporaryFile('logo.png', 'logo bytes');
    await updateCompany(workspace, { logo: { uri } });
    await confirmOutbox();

    await discardItem(workspace, listItems()[0]);

    expect(selectCompany(getState()).logoKey).toBeNull();
  });
});

test('retrying a refused upload sends it', async () => {
  const photo = await addRefusedUpload();
  workspace.settings.setState({ mediaMode: 'normal' });

  await retryItems(workspace, listItems());

  await waitUntil(() => Object.keys(getUploads().jobs).length === 0);
  expect(selectRecord(getState(), 'photos', photo.id, project.id).uploadState).toBe('uploaded');
});

test('sharing a refused photo hands over the image, not its thumbnail', async () => {
  const { device } = workspace.services;
  device.sharing = { shareFile: jest.fn() };
  await commitPhoto(workspace, project.id);
  await failFirstEntry();

  for (const file of listItemFiles(workspace, listItems()[0])) await shareItemFile(workspace, file);

  const sharedContents = device.sharing.shareFile.mock.calls.map(([uri]) =>
    String(device.files.contents.get(uri)),
  );
  expect(sharedContents).toEqual(['image']);
});

test.each([
  [
    'a purged project',
    'lostProject',
    () => workspace.receiveRecords('projects', [{ ...project, purged: true }]),
  ],
  [
    'a company that the user has left',
    'leftCompany',
    () =>
      workspace.receiveRecords('users', [
        { ...selectRecords(getState(), 'users')[0], companyId: null },
      ]),
  ],
])('a refusal in %s names that cause', async (_, expectedCause, loseAccess) => {
  await commitTask(workspace, project.id);
  await loseAccess();

  await failFirstEntry();

  expect(describeItem(getState(), listItems()[0]).cause).toBe(expectedCause);
});
