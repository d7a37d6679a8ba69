const cleanupTasks = [];

/** Runs `task` after the current test, in reverse order of registration. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

export async function runCleanups() {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
}
