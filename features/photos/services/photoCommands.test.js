import { selectRecords } from '../../../domain/records/selectors';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { createMediaDevice } from '../../../tests/support/device/createMediaDevice';
import { waitUntil } from '../../../tests/support/waitUntil';
import { pickImages } from './imagePicking';
import { addPhotos, sharePhoto } from './photoCommands';
import { listGridItems, selectRecentPhotos } from './photoLists';
import { recoverInterruptedPick } from './recoverInterruptedPick';

let device;
let workspace;
let project;
const listPhotos = () => selectRecords(workspace.store.getState(), 'photos', project.id);
const createImage = () => device.files.writeTemporaryFile('picked.heic', 'image bytes');

beforeEach(async () => {
  device = createMediaDevice();
  workspace = await createLocalWorkspace({ device });
  project = await workspace.receiveProject();
});

test('a photo queues its thumbnail before its image', async () => {
  await addPhotos(workspace, project, { uris: [await createImage()] });

  const [photo] = listPhotos();
  expect(Object.keys(workspace.media.uploads.getState().jobs)).toEqual([
    photo.thumbnailKey,
    photo.storageKey,
  ]);
});

test('a library photo keeps the time it was taken', async () => {
  const uri = await createImage();
  await addPhotos(workspace, project, { uris: [uri], captureTimes: { [uri]: 1700000000000 } });
  expect(listPhotos()[0].takenAt).toBe(1700000000000);
});

test('an unreadable image is reported and the others are added', async () => {
  const uris = [await createImage(), 'file:///cache/missing.jpg', await createImage()];

  await expect(addPhotos(workspace, project, { uris })).rejects.toThrow(
    '1 photo couldn’t be read. The rest were added.',
  );
  expect(listPhotos()).toHaveLength(2);
});

test('a shared photo is named after its caption, without path characters', async () => {
  await addPhotos(workspace, project, { uris: [await createImage()] });

  await sharePhoto(workspace, project, { ...listPhotos()[0], caption: '../3/4" conduit' });

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/3 4 conduit\.jpg$/),
    expect.objectContaining({ mime: 'image/jpeg' }),
  );
});

describe('after Android destroys the app', () => {
  beforeEach(async () => {
    device.images.getInterruptedPick.mockResolvedValue({ uris: [await createImage()] });
  });

  async function leaveCameraOpen(collection, projectId) {
    device.images.takePhoto.mockReturnValue(new Promise(() => undefined));
    pickImages(workspace, { source: 'camera', target: { collection, projectId } });
    await waitUntil(() => device.images.takePhoto.mock.calls.length > 0);
  }

  test('the photo is added once, to the project that the camera was opened for', async () => {
    await leaveCameraOpen('photos', project.id);

    await recoverInterruptedPick(workspace);
    await recoverInterruptedPick(workspace);

    expect(listPhotos()).toHaveLength(1);
  });

  test('a drawing is added as a floorplan', async () => {
    await leaveCameraOpen('floorplans', project.id);
    await recoverInterruptedPick(workspace);
    expect(selectRecords(workspace.store.getState(), 'floorplans', project.id)).toHaveLength(1);
  });

  test('an image picked for something else does not become a photo', async () => {
    const target = { collection: 'photos', projectId: project.id };
    await pickImages(workspace, { source: 'camera', target });
    await recoverInterruptedPick(workspace);
    expect(listPhotos()).toEqual([]);
  });

  test('the user is told when the project has gone', async () => {
    await leaveCameraOpen('photos', 'unassigned-project');
    await expect(recoverInterruptedPick(workspace)).rejects.toThrow('no longer here');
  });
});

test('the overview shows the three photos added last, whenever they were taken', async () => {
  for (const createdAt of [4, 1, 5, 2, 3]) {
    const fields = { projectId: project.id, storageKey: 'a', thumbnailKey: 'b' };
    await workspace.receive(
      'photos',
      { ...fields, takenAt: 10 - createdAt },
      { serverFields: { createdAt } },
    );
  }
  const photos = selectRecentPhotos(workspace.store.getState(), project.id);
  expect(photos.map((photo) => photo.createdAt)).toEqual([5, 4, 3]);
});

test('the grid has a heading for each day and rows of three', () => {
  const midnight = new Date(2027, 0, 5).getTime();
  const photos = [3, 2, 1, 0, -1].map((offset) => ({ takenAt: midnight + offset }));

  const items = listGridItems(photos);

  expect(items.map((item) => item.date ?? item.photos.length)).toEqual([
    '2027-01-05',
    3,
    1,
    '2027-01-04',
    1,
  ]);
});
