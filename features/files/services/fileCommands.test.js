import { MAX_MEDIA_BYTES } from '../../../domain/mediaKeys';
import { selectRecords } from '../../../domain/records/selectors';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { TEST_LOCALE } from '../../../tests/support/device/createHeadlessDevice';
import { createMediaDevice } from '../../../tests/support/device/createMediaDevice';
import { createFormatters } from '../../../utils/createFormatters';
import { pickAndAddFiles, renameFile, shareFile } from './fileCommands';
import { formatFileSize, getFileType } from './fileTypes';

let device;
let workspace;
let project;
const listFiles = () => selectRecords(workspace.store.getState(), 'files', project.id);
const listNames = () => listFiles().map((file) => file.name);

async function addDocuments(...documents) {
  const uri = await device.files.writeTemporaryFile('picked', 'file bytes');
  device.documents.pickDocuments.mockResolvedValue(
    documents.map((document) => ({ uri, mime: 'application/pdf', size: 10, ...document })),
  );
  await pickAndAddFiles(workspace, project);
}

beforeEach(async () => {
  device = createMediaDevice();
  workspace = await createLocalWorkspace({ device });
  project = await workspace.receiveProject();
});

test('a file over 100 MB is refused by name, and one of exactly 100 MB is added', async () => {
  await expect(
    addDocuments(
      { name: 'Survey.mov', size: MAX_MEDIA_BYTES + 1 },
      { name: 'Plan.pdf', size: MAX_MEDIA_BYTES },
    ),
  ).rejects.toThrow('Files can be up to 100 MB. Too big to add: “Survey.mov”.');
  expect(listNames()).toEqual(['Plan.pdf']);
});

test('cancelling the picker saves nothing', async () => {
  await addDocuments();
  expect(workspace.store.getState().outbox).toEqual([]);
});

test('a very long name is shortened and keeps its extension', async () => {
  await addDocuments({ name: `${'a'.repeat(250)}.pdf` });
  expect(listNames()).toEqual([`${'a'.repeat(180)}.pdf`]);
});

test.each([
  ['Certificate', 'Certificate.pdf'],
  ['Certificate.PDF', 'Certificate.pdf'],
  ['Plan v1.2', 'Plan v1.2.pdf'],
])('renaming a PDF to %s gives %s', async (typedName, expectedName) => {
  await addDocuments({ name: 'scan001.pdf' });
  await renameFile(workspace, listFiles()[0], typedName);
  expect(listNames()).toEqual([expectedName]);
});

test('a file is shared under its name', async () => {
  await addDocuments({ name: 'Ηλίας plan.pdf' });
  await shareFile(workspace, listFiles()[0]);
  expect(device.sharing.shareFile.mock.calls[0][0]).toMatch(/\/Ηλίας plan\.pdf$/);
});

test('opening a file that has not been downloaded says why', async () => {
  const file = { storageKey: 'elsewhere.pdf', name: 'Plan.pdf', mime: 'application/pdf' };
  await expect(shareFile(workspace, file)).rejects.toThrow('This isn’t on your phone yet.');
});

test.each([
  [139, '1 KB'],
  [1048000, '1 MB'],
  [2500000, '2.4 MB'],
])('%i bytes show as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount, createFormatters(TEST_LOCALE))).toBe(expected);
});

test.each([
  ['Plan.v2.pdf', 'PDF'],
  ['README', 'File'],
])('the type of %s is %s', (name, expected) => {
  expect(getFileType(name).label).toBe(expected);
});
