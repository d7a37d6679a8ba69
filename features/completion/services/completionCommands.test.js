import { selectFeedback, selectHandoverPhotos } from '../../../domain/handover';
import { deleteRecord } from '../../../domain/records/changes';
import {
  buildServerRecord,
  createLocalWorkspace,
} from '../../../tests/support/createLocalWorkspace';
import {
  chooseLatestHandoverPhotos,
  saveClientFeedback,
  saveReviewNotes,
  saveSignOff,
  toggleHandoverPhoto,
} from './completionCommands';
import { defaultItemsSchema } from './defaultItemsSchema';

const SIGN_OFF = { signerName: 'Priya Marsh', signedDate: '2027-01-11', signature: 'iVBORw0K' };

async function createJob(photoCount = 0) {
  const workspace = await createLocalWorkspace();
  const project = await workspace.receiveProject({ stage: 'completion' });
  const photos = Array.from({ length: photoCount }, (_, takenAt) =>
    buildServerRecord('photos', {
      projectId: project.id,
      storageKey: 'a',
      thumbnailKey: 'b',
      takenAt,
    }),
  );
  await workspace.receiveRecords('photos', photos);
  return {
    workspace,
    project,
    photos,
    getFeedback: () => selectFeedback(workspace.store.getState(), project.id),
    listChosenPhotos: () => selectHandoverPhotos(workspace.store.getState(), project.id),
  };
}

test('review notes leave the client’s feedback as it was', async () => {
  const { workspace, project, getFeedback } = await createJob();
  await saveClientFeedback(workspace, project, { rating: 4, comment: 'Tidy' });
  await saveReviewNotes(workspace, project, { reviewNotes: 'Overran' });
  expect(getFeedback()).toMatchObject({ rating: 4, comment: 'Tidy', reviewNotes: 'Overran' });
});

test('a signature is stored as a file', async () => {
  const { workspace, project, getFeedback } = await createJob();
  await saveSignOff(workspace, project, SIGN_OFF);
  const uri = await workspace.media.getUri(getFeedback().storageKey);
  expect(await workspace.services.device.files.readBase64(uri)).toBe(SIGN_OFF.signature);
});

test('a second tap removes a photo from the handover', async () => {
  const { workspace, project, photos, listChosenPhotos } = await createJob(2);
  for (const photo of [photos[0], photos[1], photos[0]])
    await toggleHandoverPhoto(workspace, project, photo);
  expect(listChosenPhotos()).toEqual([photos[1]]);
});

test('choosing all of too many photos takes the latest 60', async () => {
  const { workspace, project, photos, listChosenPhotos } = await createJob(61);
  await chooseLatestHandoverPhotos(workspace, project);
  expect(listChosenPhotos()).toEqual(photos.slice(1));
});

test('the 61st photo is refused with the reason', async () => {
  const { workspace, project, photos } = await createJob(61);
  await chooseLatestHandoverPhotos(workspace, project);
  await expect(toggleHandoverPhoto(workspace, project, photos[0])).rejects.toThrow('holds 60');
});

test('a deleted photo leaves the handover', async () => {
  const { workspace, project, photos, listChosenPhotos } = await createJob(1);
  await toggleHandoverPhoto(workspace, project, photos[0]);
  await workspace.store.commit({ label: 'Delete', changes: [deleteRecord('photos', photos[0])] });
  expect(listChosenPhotos()).toEqual([]);
});

test('a pasted default list loses its bullets and blank lines', () => {
  const handoverItems = '- Sweep up\r\n\n2. Keys back \n3.5 kW heater tested';
  expect(defaultItemsSchema.parse({ handoverItems }).handoverItems).toEqual([
    'Sweep up',
    'Keys back',
    '3.5 kW heater tested',
  ]);
});

test.each([
  [' \n ', 'Enter at least one item.'],
  ['Item\n'.repeat(51), 'Use 50 items or fewer.'],
  ['x'.repeat(201), 'Keep each item to 200 characters or fewer.'],
])('an unusable default list is refused (%#)', (handoverItems, expected) => {
  expect(defaultItemsSchema.safeParse({ handoverItems }).error.issues[0].message).toBe(expected);
});
