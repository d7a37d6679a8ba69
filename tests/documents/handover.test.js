import fs from 'node:fs';
import { selectHandoverItems } from '../../domain/handover';
import { toggleChecklistItem } from '../../features/checklists/services/checklistCommands';
import {
  chooseLatestHandoverPhotos,
  saveReviewNotes,
  saveSignOff,
} from '../../features/completion/services/completionCommands';
import { createHandoverDocument } from '../../features/completion/services/createHandoverDocument';
import { moveToCompletion } from '../../features/lifecycle/services/lifecycleCommands';
import { createLocalWorkspace } from '../support/createLocalWorkspace';
import { printPdf } from '../support/printPdf';

const SIGNATURE = fs.readFileSync('dev/public/samples/signature.png', 'base64');
const THUMBNAIL = fs.readFileSync('dev/public/samples/kitchen-floorplan.png');
const SIGN_OFF = { signerName: 'Priya Marsh', signedDate: '2027-01-11', signature: SIGNATURE };
const MARKUP_TEXT = 'Smith & Sons <spare> 3/4"';

async function createJob() {
  const workspace = await createLocalWorkspace();
  const project = await workspace.receiveProject();
  await moveToCompletion(workspace, project);
  return { workspace, project, createDocument: () => createHandoverDocument(workspace, project) };
}

async function addTask({ workspace, project }, title, isDone) {
  const task = await workspace.receive('tasks', { projectId: project.id, title, position: 0 });
  if (isDone) await toggleChecklistItem(workspace, task);
}

/** Only thumbnails are put on the device, so a read of a full-size photo would find nothing. */
async function addChosenPhotos({ workspace, project }, photoCount, { isOnDevice = true } = {}) {
  const { files } = workspace.services.device;
  for (let index = 1; index <= photoCount; index += 1) {
    const thumbnailKey = `thumbnail-${index}`;
    const uri = await files.writeTemporaryFile(thumbnailKey, THUMBNAIL);
    if (isOnDevice) await files.importFile(uri, `media/${workspace.uid}/${thumbnailKey}`);
    await workspace.receive('photos', {
      projectId: project.id,
      storageKey: `photo-${index}`,
      thumbnailKey,
      takenAt: index,
      caption: `View ${index}.`,
    });
  }
  await chooseLatestHandoverPhotos(workspace, project);
}

describe('a printed handover', () => {
  let pdf;
  beforeAll(async () => {
    const job = await createJob();
    const { workspace, project } = job;
    await addTask(job, MARKUP_TEXT, true);
    await addTask(job, 'Ηλίας ₹ Ω', true);
    await addTask(job, 'Unfinished task', false);
    const permit = { type: 'Skip licence', reference: 'SK-2291', expiry: '2027-03-01' };
    await workspace.receive('permits', { ...permit, projectId: project.id, status: 'granted' });
    await toggleChecklistItem(
      workspace,
      selectHandoverItems(workspace.store.getState(), project.id)[0],
    );
    await addChosenPhotos(job, 60);
    await saveSignOff(workspace, project, SIGN_OFF);
    pdf = await printPdf((await job.createDocument()).html, 'handover');
  }, 120000);

  test.each([MARKUP_TEXT, 'Ηλίας ₹ Ω'])('prints %s literally', (text) => {
    expect(pdf.text).toContain(text);
  });

  test('leaves out a task that is not done', () => {
    expect(pdf.text).not.toContain('Unfinished task');
  });

  test('says who ticked an item and when', () => {
    expect(pdf.text).toMatch(/Site cleaned and waste removed Robin Ashby \d+ \w+ \d{4}/);
  });

  test('marks an unticked item as outstanding', () => {
    expect(pdf.text).toContain('Keys returned Outstanding');
  });

  test('lists the permits', () => {
    expect(pdf.text).toContain('Skip licence SK-2291 Granted 1 Mar 2027');
  });

  test('holds 60 photos and the signature', () => {
    expect(pdf.imageCount).toBe(61);
  });

  test('sets the photos three across', () => {
    expect(pdf.pages.join('')).toMatch(/^ *View 58\. +View 59\. +View 60\.$/m);
  });

  test('keeps the sign-off on one page', () => {
    expect(pdf.pages.at(-1)).toMatch(/Client sign-off[^]*Priya Marsh\s+11 Jan 2027/);
  });
});

test('review notes never appear', async () => {
  const { workspace, project, createDocument } = await createJob();
  await saveSignOff(workspace, project, SIGN_OFF);
  await saveReviewNotes(workspace, project, { reviewNotes: 'Slow payer' });
  expect((await createDocument()).html).not.toContain('Slow payer');
});

test('an unsigned handover has a line to sign on paper', async () => {
  const { createDocument } = await createJob();
  expect((await createDocument()).html).toContain('Client’s signature, name and date');
});

test('photos that are not on the phone are counted', async () => {
  const job = await createJob();
  await addChosenPhotos(job, 2, { isOnDevice: false });
  expect((await job.createDocument()).missingPhotoCount).toBe(2);
});

test('a signature that is not on the phone is reported', async () => {
  const { workspace, project, createDocument } = await createJob();
  await saveSignOff(workspace, project, SIGN_OFF);
  await workspace.media.removeAllFiles();
  expect((await createDocument()).isSignatureMissing).toBe(true);
});
