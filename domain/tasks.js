import { indexNewestUpdates } from './statusUpdates';

/** `nextStatus` is what one tap sets. */
export const TASK_STATUSES = {
  todo: { label: 'To do', nextStatus: 'doing' },
  doing: { label: 'Doing', nextStatus: 'done' },
  done: { label: 'Done', nextStatus: 'todo' },
};

export function isTaskOverdue(task, status, currentDate) {
  return status !== 'done' && task.due !== null && task.due < currentDate;
}

/**
 * Started tasks, then the others still to do, each by due date and then position. Done tasks come
 * last, the most recently finished first.
 */
export function sortTasks(tasks, statusUpdateTable) {
  const updates = indexNewestUpdates(statusUpdateTable);
  const groups = { doing: [], todo: [], done: [] };
  for (const task of tasks) {
    const update = updates.get(task.id);
    const status = update?.status ?? 'todo';
    const dueTime = task.due ? Date.parse(task.due) : Number.MAX_SAFE_INTEGER;
    groups[status].push({ task, rank: status === 'done' ? -update.changedAt : dueTime });
  }
  const compareItems = (left, right) =>
    left.rank - right.rank || left.task.position - right.task.position;
  return Object.values(groups).flatMap((items) => items.sort(compareItems).map(({ task }) => task));
}
