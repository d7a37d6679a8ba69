import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { buildServerRecord, COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import { createSharingWorkspace } from '../../../tests/support/createSharingWorkspace';
import { exportData } from './exportCommands';

/** Runs the export and returns each file's rows by file name. */
async function readExport(workspace) {
  await exportData(workspace);
  const files = Object.entries(unzipSync(workspace.readSharedFile().bytes));
  const parseRows = (bytes) =>
    Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;
  return Object.fromEntries(files.map(([name, bytes]) => [name, parseRows(bytes)]));
}

test('the free plan exports one file per record type', async () => {
  const workspace = await createSharingWorkspace({ plan: 'free' });
  await workspace.receiveProject();

  expect(Object.keys(await readExport(workspace)).sort()).toEqual([
    'companies.csv',
    'members.csv',
    'projects.csv',
    'users.csv',
  ]);
});

test('a closed project’s task is exported with its resolved status', async () => {
  const workspace = await createSharingWorkspace();
  const { id: projectId } = await workspace.receiveProject({ stage: 'closed' });
  const task = await workspace.receive('tasks', {
    projectId,
    title: 'First fix',
    position: 1,
    assigneeId: COLLABORATOR_ID,
  });
  await workspace.receive('statusUpdates', {
    projectId,
    recordId: task.id,
    status: 'done',
    changedAt: 1,
  });

  expect((await readExport(workspace))['tasks.csv']).toMatchObject([
    { title: 'First fix', status: 'done', assignee: 'Jamie Moss', project: 'Kitchen rewire' },
  ]);
});

test('times are ISO 8601 and notes stay text', async () => {
  const workspace = await createSharingWorkspace();
  const { id: projectId } = await workspace.receiveProject();
  const [start, end] = ['2026-03-03T08:00:00.000Z', '2026-03-03T09:30:00.000Z'];
  await workspace.receive('timeEntries', {
    projectId,
    start: Date.parse(start),
    end: Date.parse(end),
    note: '@Ηλίας ₹',
  });

  expect((await readExport(workspace))['timeEntries.csv']).toMatchObject([
    { start, end, minutes: '90', note: "'@Ηλίας ₹", createdBy: 'Robin Ashby' },
  ]);
});

test('a table larger than the compressor’s 96 KB buffer keeps every row', async () => {
  const workspace = await createSharingWorkspace();
  const names = Array.from({ length: 1200 }, (_, index) => `Client ${index}`);
  await workspace.receiveRecords(
    'participants',
    names.map((name) => buildServerRecord('participants', { kind: 'client', name })),
  );

  expect((await readExport(workspace))['participants.csv'].map((row) => row.name)).toEqual(names);
});

test('a collaborator exports only the records that they wrote', async () => {
  const workspace = await createSharingWorkspace({ uid: COLLABORATOR_ID });
  const { id: projectId } = await workspace.receiveProject();
  await workspace.receive(
    'timeEntries',
    { projectId, start: 1, end: 2 },
    { authorId: COLLABORATOR_ID },
  );

  expect(Object.keys(await readExport(workspace)).sort()).toEqual(['timeEntries.csv', 'users.csv']);
});
