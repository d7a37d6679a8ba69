import { createStatusChange, selectNewestUpdate, selectStatus } from './statusUpdates';

const TASK = { id: 'task', projectId: 'project' };

function createState(...updates) {
  const statusUpdates = Object.fromEntries(
    updates.map((update) => [
      `task_${update.ownerId}`,
      { recordId: 'task', startedAt: null, ...update },
    ]),
  );
  return { uid: 'robin', partitions: { project: { statusUpdates } } };
}

test('a record without an update is to do', () => {
  expect(selectStatus(createState(), TASK)).toBe('todo');
});

test('the newest update of any user decides the status', () => {
  const state = createState(
    { ownerId: 'jamie', status: 'done', changedAt: 200 },
    { ownerId: 'robin', status: 'doing', changedAt: 100 },
  );
  expect(selectStatus(state, TASK)).toBe('done');
});

test('simultaneous updates resolve the same in either order of arrival', () => {
  const first = { ownerId: 'jamie', status: 'done', changedAt: 100 };
  const second = { ownerId: 'robin', status: 'doing', changedAt: 100 };
  expect(selectNewestUpdate(createState(first, second), TASK)).toEqual(
    selectNewestUpdate(createState(second, first), TASK),
  );
});

test('a change is written to the user’s own update', () => {
  expect(createStatusChange(createState(), TASK, 'done').id).toBe('task_robin');
});

test('a change on a slow clock is still newer than the known update', () => {
  const state = createState({ ownerId: 'jamie', status: 'done', changedAt: 5000 });
  expect(createStatusChange(state, TASK, 'todo', 100).fields.changedAt).toBe(5001);
});

test('the first change to doing records startedAt', () => {
  expect(createStatusChange(createState(), TASK, 'doing', 100).fields.startedAt).toBe(100);
});

test('a later change keeps startedAt', () => {
  const state = createState({ ownerId: 'robin', status: 'doing', changedAt: 100, startedAt: 100 });
  expect(createStatusChange(state, TASK, 'todo', 900).fields.startedAt).toBe(100);
});
