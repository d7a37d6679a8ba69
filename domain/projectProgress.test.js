import { getProjectStage, selectProjectProgress } from './projectProgress';

/** A state whose project has `tasks`, each `{ status, deleted }`. */
function createState(tasks) {
  const toTable = (toRecord) =>
    Object.fromEntries(tasks.map((task, index) => [index, toRecord(task, String(index))]));
  const project = {
    tasks: toTable(({ deleted }, id) => ({ id, deleted })),
    statusUpdates: toTable(({ status }, recordId) => ({ recordId, status })),
  };
  return { partitions: { project } };
}

const getProgress = (tasks) => selectProjectProgress(createState(tasks), 'project');

test('progress is 0 without tasks', () => {
  expect(getProgress([])).toEqual({ doneCount: 0, totalCount: 0, percent: 0 });
});

test('progress is done tasks divided by all tasks', () => {
  const tasks = ['done', 'doing', 'todo', 'todo'].map((status) => ({ status }));
  expect(getProgress(tasks)).toEqual({ doneCount: 1, totalCount: 4, percent: 25 });
});

test('a deleted task does not count', () => {
  expect(getProgress([{ status: 'done', deleted: true }, { status: 'todo' }]).percent).toBe(0);
});

test('progress stays under 100 until every task is done', () => {
  const tasks = [...Array(499).fill({ status: 'done' }), { status: 'doing' }];
  expect(getProgress(tasks).percent).toBe(99);
});

test.each([
  ['quoting', 'execution'],
  ['planning', 'execution'],
  ['completion', 'completion'],
  ['closed', 'closed'],
])('with a started task, the stored stage %s shows as %s', (stage, expectedStage) => {
  expect(getProjectStage({ stage }, { update: { startedAt: 100 } })).toBe(expectedStage);
});

test('the stage stays until a task has been started', () => {
  expect(getProjectStage({ stage: 'planning' }, { update: { startedAt: null } })).toBe('planning');
});
