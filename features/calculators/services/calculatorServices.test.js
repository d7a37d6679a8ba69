import { CALCULATORS } from '../../../domain/calculators';
import { selectRecords } from '../../../domain/records/selectors';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { addResultToProject } from './addResultToProject';
import { loadEntries, saveEntries } from './savedEntries';

const { paint } = CALCULATORS;
const PAINT_LINE = { description: 'Paint', qty: 8, unit: 'L' };

test('saved entries are loaded again', async () => {
  const workspace = await createLocalWorkspace();
  const entries = { area: 40, coatCount: 3, coverage: 12 };
  await saveEntries(workspace, paint, 'metric', entries);
  expect(await loadEntries(workspace, paint, 'metric')).toEqual(entries);
});

test('square metres are not reloaded as square feet', async () => {
  const workspace = await createLocalWorkspace();
  await saveEntries(workspace, paint, 'metric', { area: 40 });
  expect((await loadEntries(workspace, paint, 'imperial')).area).toBeNull();
});

test('unreadable entries fall back to the defaults', async () => {
  const workspace = await createLocalWorkspace();
  await workspace.storage.writeTexts([['calculator:paint:metric', '{"area":']]);
  const expected = { area: null, coatCount: 2, coverage: 10 };
  expect(await loadEntries(workspace, paint, 'metric')).toEqual(expected);
});

test.each([
  ['materials', 'materialItems', { name: 'Paint', qty: 8, unit: 'L' }],
  ['quote', 'quoteLines', { ...PAINT_LINE, kind: 'material', unitPrice: 6.5 }],
])('a result is added to the project’s %s', async (destination, collection, expected) => {
  const workspace = await createLocalWorkspace();
  const { id: projectId } = await workspace.receiveProject();
  await addResultToProject(workspace, { ...PAINT_LINE, projectId, destination, unitPrice: 6.5 });
  expect(selectRecords(workspace.store.getState(), collection, projectId)).toMatchObject([
    expected,
  ]);
});

test('a result is not added to a project that has closed meanwhile', async () => {
  const workspace = await createLocalWorkspace();
  const { id: projectId } = await workspace.receiveProject({ stage: 'closed' });
  const values = { ...PAINT_LINE, projectId, destination: 'materials' };
  await expect(addResultToProject(workspace, values)).rejects.toThrow('closed or deleted');
});
