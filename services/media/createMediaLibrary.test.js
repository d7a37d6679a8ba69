import { selectRecord, selectRecords } from '../../domain/records/selectors';
import { createLocalWorkspace } from '../../tests/support/createLocalWorkspace';
import { createTestFiles } from '../../tests/support/device/createTestFiles';
import { relaunchWorkspace } from '../../tests/support/relaunchWorkspace';
import { commitPhoto, commitUpdate } from '../../tests/support/sampleCommands';
import { advanceTime, enableFakeTimers } from '../../tests/support/simulation/createSimulation';
import { applySnapshot } from '../sync/applySnapshot';
import { INITIAL_UPLOAD_TIMEOUT_MS } from './createUploadQueue';

let workspace;
let project;
let put;
let fileContents;

const getUploadState = ({ id }) =>
  selectRecord(workspace.store.getState(), 'photos', id, project.id).uploadState;
const listJobStates = () =>
  Object.values(workspace.media.uploads.getState().jobs).map((job) => job.state);
const listUploadedKeys = () => put.mock.calls.map(([key]) => key);
const listStoredFiles = () => [...fileContents.keys()].filter((uri) => uri.includes('/media/'));

/** Does the sync engine's part: the server accepts the outbox. */
async function syncOutbox() {
  workspace.sync.status.setState({ isLive: true });
  await workspace.store.confirmEntries(workspace.store.getState().outbox);
  await advanceTime(0, 1);
}

async function addSyncedPhoto() {
  const photo = await commitPhoto(workspace, project.id);
  await syncOutbox();
  return photo;
}

beforeEach(async () => {
  enableFakeTimers();
  workspace = await createLocalWorkspace();
  project = await workspace.receiveProject();
  put = jest.spyOn(workspace.services.mediaStore, 'put');
  fileContents = workspace.services.device.files.contents;
});

afterEach(() => jest.useRealTimers());

describe('uploading', () => {
  test('an offline photo is uploaded once after a kill and a cleared cache directory', async () => {
    const photo = await commitPhoto(workspace, project.id);
    for (const uri of fileContents.keys()) if (uri.includes('/cache/')) fileContents.delete(uri);
    workspace = await relaunchWorkspace(workspace);
    await syncOutbox();

    workspace = await relaunchWorkspace(workspace);
    await syncOutbox();

    expect(listUploadedKeys().sort()).toEqual([photo.storageKey, photo.thumbnailKey].sort());
    expect(getUploadState(photo)).toBe('uploaded');
  });

  test('a photo still opens and uploads after the document directory has moved', async () => {
    const photo = await commitPhoto(workspace, project.id);
    const movedUri = (uri) => uri?.replace('/documents/', '/moved/') ?? null;
    const { getUri } = createTestFiles(new Map(fileContents));
    for (const uri of listStoredFiles()) {
      fileContents.set(movedUri(uri), fileContents.get(uri));
      fileContents.delete(uri);
    }
    const { device } = workspace.services;
    const files = { ...device.files, getUri: async (path) => movedUri(await getUri(path)) };

    workspace = await relaunchWorkspace(workspace, { device: { ...device, files } });
    await syncOutbox();

    expect(String(fileContents.get(await workspace.media.getUri(photo.storageKey)))).toBe('image');
    expect(getUploadState(photo)).toBe('uploaded');
  });

  test('an upload waits until its record has synced', async () => {
    workspace.sync.status.setState({ isLive: true });

    await commitPhoto(workspace, project.id);
    await advanceTime(1000);

    expect(put).not.toHaveBeenCalled();
  });

  test('with a slow store a photo stays pending until its thumbnail is up too', async () => {
    workspace.settings.setState({ mediaMode: 'slow' });
    const photo = await addSyncedPhoto();

    await advanceTime(7000);
    expect(getUploadState(photo)).toBe('pending');

    await advanceTime(4000);
    expect(getUploadState(photo)).toBe('uploaded');
  });

  test('a failing store is retried with growing delays until it recovers', async () => {
    workspace.settings.setState({ mediaMode: 'failing' });
    const photo = await addSyncedPhoto();
    await advanceTime(30000, 300);
    expect(listUploadedKeys().filter((key) => key === photo.storageKey).length).toBeLessThan(8);

    workspace.settings.setState({ mediaMode: 'normal' });
    await advanceTime(61000);

    expect(getUploadState(photo)).toBe('uploaded');
  });

  test('a refusal marks the upload failed and keeps the file, also after a relaunch', async () => {
    workspace.settings.setState({ mediaMode: 'refusing' });
    await addSyncedPhoto();

    workspace = await relaunchWorkspace(workspace);

    expect(listJobStates()).toEqual(['failed', 'failed']);
    expect(listStoredFiles()).toHaveLength(2);
  });

  test('an upload that hangs is aborted and tried again', async () => {
    put.mockImplementationOnce(() => new Promise(() => undefined));
    const photo = await addSyncedPhoto();

    await advanceTime(INITIAL_UPLOAD_TIMEOUT_MS + 10000);

    expect(put.mock.calls[0][1].signal.aborted).toBe(true);
    expect(getUploadState(photo)).toBe('uploaded');
  });

  test('a file whose job is unreadable is still uploaded', async () => {
    const photo = await commitPhoto(workspace, project.id);
    await workspace.store.confirmEntries(workspace.store.getState().outbox);
    await workspace.storage.writeTexts([[`upload:${photo.storageKey}`, '{']]);

    workspace = await relaunchWorkspace(workspace);
    await syncOutbox();

    expect(getUploadState(photo)).toBe('uploaded');
  });

  test('a command that cannot be saved leaves no file or job behind', async () => {
    jest.spyOn(workspace.store, 'commit').mockRejectedValue(new Error('disk is full'));

    await expect(commitPhoto(workspace, project.id)).rejects.toThrow('disk is full');

    expect([...listJobStates(), ...listStoredFiles()]).toEqual([]);
  });
});

describe('a photo deleted before its upload', () => {
  let photo;

  beforeEach(async () => {
    photo = await commitPhoto(workspace, project.id);
    await commitUpdate(workspace, 'photos', photo, { deleted: true });
    await syncOutbox();
  });

  test('is not uploaded', () => {
    expect(put).not.toHaveBeenCalled();
  });

  test('is uploaded after Undo', async () => {
    await commitUpdate(workspace, 'photos', photo, { deleted: false });
    await syncOutbox();

    expect(getUploadState(photo)).toBe('uploaded');
  });

  test('leaves the phone at the next launch', async () => {
    workspace = await relaunchWorkspace(workspace);

    expect([...listJobStates(), ...listStoredFiles()]).toEqual([]);
  });
});

test('a downloaded file opens again without the network', async () => {
  const { storageKey } = await addSyncedPhoto();
  await workspace.media.removeAllFiles();
  await workspace.media.getUri(storageKey);

  workspace.settings.setState({ isOffline: true });

  expect(String(fileContents.get(await workspace.media.getUri(storageKey)))).toBe('image');
});

describe.each([
  [
    'the project is purged',
    () => workspace.receiveRecords('projects', [{ ...project, purged: true }]),
  ],
  [
    'the user is taken off the project',
    () =>
      applySnapshot(workspace.store, {
        collection: 'projects',
        records: [],
        completeIds: new Set(),
      }),
  ],
  [
    'the user leaves the company',
    () => {
      const [user] = selectRecords(workspace.store.getState(), 'users');
      return workspace.receiveRecords('users', [{ ...user, companyId: null }]);
    },
  ],
])('when %s', (_, loseAccess) => {
  test('uploaded files leave the phone', async () => {
    await addSyncedPhoto();

    await loseAccess();
    await advanceTime(0, 1);

    expect(listStoredFiles()).toEqual([]);
  });

  test('files that were never uploaded stay', async () => {
    workspace.settings.setState({ mediaMode: 'refusing' });
    await addSyncedPhoto();

    await loseAccess();
    await advanceTime(0, 1);

    expect(listStoredFiles()).toHaveLength(2);
  });
});
