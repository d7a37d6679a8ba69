import { isTaskOverdue, sortTasks } from './tasks';

function sortIds(descriptions) {
  const tasks = descriptions.map(({ id, due = null }, position) => ({ id, due, position }));
  const updates = descriptions
    .filter(({ status }) => status)
    .map(({ id, status, changedAt }) => [id, { recordId: id, status, changedAt }]);
  return sortTasks(tasks, Object.fromEntries(updates)).map(({ id }) => id);
}

test('started tasks come first and done tasks last', () => {
  const tasks = [{ id: 'a', status: 'done' }, { id: 'b' }, { id: 'c', status: 'doing' }];
  expect(sortIds(tasks)).toEqual(['c', 'b', 'a']);
});

test('open tasks are ordered by due date, then undated ones as they were added', () => {
  const tasks = [
    { id: 'a' },
    { id: 'b', due: '2027-02-01' },
    { id: 'c' },
    { id: 'd', due: '2027-01-09' },
  ];
  expect(sortIds(tasks)).toEqual(['d', 'b', 'a', 'c']);
});

test('the most recently finished task leads the done ones', () => {
  const tasks = [
    { id: 'a', status: 'done', changedAt: 1 },
    { id: 'b', status: 'done', changedAt: 2 },
  ];
  expect(sortIds(tasks)).toEqual(['b', 'a']);
});

test.each([
  ['2027-01-10', 'todo', true],
  ['2027-01-10', 'doing', true],
  ['2027-01-10', 'done', false],
  ['2027-01-11', 'todo', false],
  [null, 'todo', false],
])('on 2027-01-11, isTaskOverdue for due %s and status %s is %s', (due, status, expected) => {
  expect(isTaskOverdue({ due }, status, '2027-01-11')).toBe(expected);
});
