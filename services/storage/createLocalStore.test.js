import { createRecord } from '../../domain/records/changes';
import { selectIsPartitionLoaded, selectRecords } from '../../domain/records/selectors';
import { buildServerRecord, createLocalWorkspace } from '../../tests/support/createLocalWorkspace';
import { relaunchWorkspace } from '../../tests/support/relaunchWorkspace';
import { commitTask } from '../../tests/support/sampleCommands';
import { applySnapshot } from '../sync/applySnapshot';

let workspace;
let asyncStorage;
let projectId;

const listTitles = ({ store }) =>
  selectRecords(store.getState(), 'tasks', projectId).map((task) => task.title);
const listKeys = (text) => [...asyncStorage.values.keys()].filter((key) => key.includes(text));
const createEvents = (count, notes) =>
  Array.from({ length: count }, () =>
    buildServerRecord('events', {
      projectId,
      title: 'Visit',
      start: 1,
      end: 2,
      allDay: false,
      notes,
    }),
  );

beforeEach(async () => {
  workspace = await createLocalWorkspace();
  asyncStorage = workspace.services.asyncStorage;
  projectId = (await workspace.receiveProject()).id;
});

describe('saving', () => {
  test('a command survives a relaunch', async () => {
    await commitTask(workspace, projectId);

    expect(listTitles(await relaunchWorkspace(workspace))).toEqual(['Chase walls']);
  });

  test('a full disk rejects the command with a message and shows nothing', async () => {
    asyncStorage.capacityBytes = 0;

    await expect(commitTask(workspace, projectId)).rejects.toThrow(/Free up some storage/);
    expect(listTitles(workspace)).toEqual([]);
  });

  test('a command too large for one stored value is rejected', async () => {
    const fields = { projectId, title: '€'.repeat(300), position: 1 };
    const changes = Array.from({ length: 600 }, () => createRecord('tasks', fields));

    await expect(workspace.store.commit({ label: 'Add', changes })).rejects.toThrow(/too much/);
  });

  test('a closed workspace writes nothing', async () => {
    workspace.close();

    await expect(commitTask(workspace, projectId)).rejects.toThrow(/signed out/);
    expect(listKeys(':outbox:')).toEqual([]);
  });

  test('every key carries the format version and the uid', async () => {
    await commitTask(workspace, projectId);

    expect(listKeys('setout:1:owner-1:')).toEqual(listKeys(''));
  });

  test('3,000 records of 1 KB in one project all reload, from values under 500 KB', async () => {
    await workspace.receiveRecords('events', createEvents(3000, 'x'.repeat(1024)));

    const { store } = await relaunchWorkspace(workspace);

    expect(selectRecords(store.getState(), 'events', projectId)).toHaveLength(3000);
    const sizes = [...asyncStorage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(500 * 1024);
  });

  test('records from a half-written download cannot come back over later versions', async () => {
    const events = createEvents(100, 'x'.repeat(1024));
    asyncStorage.capacityBytes = 100000;
    await expect(workspace.receiveRecords('events', events)).rejects.toThrow(/storage/);
    asyncStorage.capacityBytes = Infinity;

    await workspace.receiveRecords(
      'events',
      events.map((event) => ({ ...event, notes: 'Newer' })),
    );

    const { store } = await relaunchWorkspace(workspace);
    const notes = selectRecords(store.getState(), 'events', projectId).map((event) => event.notes);
    expect([...new Set(notes)]).toEqual(['Newer']);
  });
});

describe('launch', () => {
  beforeEach(async () => {
    projectId = (await workspace.receiveProject({ stage: 'closed' })).id;
    await workspace.receive('tasks', { projectId, title: 'Done long ago', position: 1 });
  });

  test('reads none of a closed project’s records', async () => {
    const multiGet = jest.spyOn(asyncStorage, 'multiGet');

    await relaunchWorkspace(workspace);

    expect(multiGet.mock.calls.flat(2).filter((key) => key.includes(projectId))).toEqual([]);
  });

  test('leaves a closed project’s records to be loaded on demand', async () => {
    const relaunched = await relaunchWorkspace(workspace);

    await relaunched.store.loadProjects([projectId]);

    expect(listTitles(relaunched)).toEqual(['Done long ago']);
  });

  test('loads a closed project that has a running timer', async () => {
    await workspace.receive('timeEntries', { projectId, start: 1 });

    const { store } = await relaunchWorkspace(workspace);

    expect(selectIsPartitionLoaded(store.getState(), projectId)).toBe(true);
  });
});

describe.each([
  ['is truncated', (key) => asyncStorage.values.set(key, '{"tasks":')],
  ['is not an object', (key) => asyncStorage.values.set(key, '42')],
  ['fails to read', (key) => asyncStorage.unreadableKeys.add(key)],
  ['is listed but has no content', (key) => asyncStorage.values.set(key, 'null')],
])('a value that %s', (_, damageValue) => {
  test('in the outbox shows as failed and stays on disk', async () => {
    await commitTask(workspace, projectId, 'Damaged');
    await commitTask(workspace, projectId, 'Intact');
    damageValue(listKeys(':outbox:')[0]);

    const { store } = await relaunchWorkspace(workspace);

    expect(store.getState().outbox.map((entry) => entry.failure)).toEqual(['unreadable', null]);
    expect(listKeys(':outbox:')).toHaveLength(2);
  });

  test('in the cache causes a refetch and keeps unsent work', () =>
    expectRecoveryFrom(damageValue));
});

test('a chunk whose key has disappeared causes a refetch and keeps unsent work', () =>
  expectRecoveryFrom((key) => asyncStorage.values.delete(key)));

async function expectRecoveryFrom(damageValue) {
  const records = createEvents(1, '');
  await applySnapshot(workspace.store, {
    collection: 'events',
    records,
    getCursors: () => ({ events: 5 }),
  });
  await commitTask(workspace, projectId);
  damageValue(listKeys(`:records:${projectId}`)[0]);

  const relaunched = await relaunchWorkspace(workspace);

  expect(relaunched.store.getCursors()).toEqual({});
  expect(relaunched.store.getState().recoveryCount).toBe(1);
  expect(listTitles(relaunched)).toEqual(['Chase walls']);
}
