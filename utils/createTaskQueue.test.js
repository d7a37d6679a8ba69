import { createTaskQueue } from './createTaskQueue';

test('a task starts only after the previous one has finished', async () => {
  const enqueue = createTaskQueue();
  const events = [];
  enqueue(async () => {
    await new Promise(setImmediate);
    events.push('first');
  });
  await enqueue(() => events.push('second'));
  expect(events).toEqual(['first', 'second']);
});

test('a rejected task does not block the next one', async () => {
  const enqueue = createTaskQueue();
  await expect(enqueue(() => Promise.reject(new Error('Failure')))).rejects.toThrow('Failure');
  await expect(enqueue(() => 'next')).resolves.toBe('next');
});
