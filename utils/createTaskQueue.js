/** Returns `enqueue(task)`, which runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    // The caller receives the rejection; later tasks only wait for completion.
    tail = Promise.allSettled([result]);
    return result;
  };
}
