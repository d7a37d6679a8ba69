import { mergeChunks, updateChunks } from './chunks';

const createRecord = (id, length = 1000) => ({ id, text: 'x'.repeat(length) });
const toUpdate = (record) => ({ collection: 'tasks', id: record.id, record });
const createUpdates = (count) =>
  Array.from({ length: count }, (_, index) => toUpdate(createRecord(`task-${index}`)));

test('an edit rewrites only the chunk that holds the record', () => {
  const { chunks } = updateChunks([], createUpdates(200));

  const { appended, rewritten } = updateChunks(chunks, [toUpdate(createRecord('task-0', 1100))]);

  expect([...appended, ...rewritten].map((chunk) => chunk.index)).toEqual([0]);
});

test('a stale copy left by an interrupted move does not win when its chunk splits', () => {
  const current = { id: 'moved', text: 'current' };
  const chunks = [
    { tasks: { first: createRecord('first'), moved: { id: 'moved', text: 'stale' } } },
    { tasks: { moved: current } },
  ];

  const updated = updateChunks(chunks, [toUpdate(createRecord('first', 50000))]);

  expect(mergeChunks(updated.chunks).tasks.moved).toBe(current);
});

test('a removal deletes every copy of a record', () => {
  const chunks = [
    { tasks: { moved: createRecord('moved') } },
    { tasks: { moved: createRecord('moved') } },
  ];

  const updated = updateChunks(chunks, [{ collection: 'tasks', id: 'moved' }]);

  expect(mergeChunks(updated.chunks).tasks).toEqual({});
});
