import { isTaskOverdue, TASK_STATUSES } from '../../../domain/tasks';
import { countDaysBetween, toDateString } from '../../../utils/dates';
import { joinCaption } from '../../../utils/text';

const DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const WEEK_DAY_COUNT = 7;

/** "today", a weekday when it is less than a week ago, or the date. */
function describeDay(date, { currentDate, formatDate }) {
  const dayCount = countDaysBetween(currentDate, date);
  const isRecent = dayCount < 0 && dayCount > -WEEK_DAY_COUNT;
  return DAY_NAMES[dayCount] ?? formatDate(date, isRecent ? 'weekday' : undefined);
}

/** The caption of a task row. `update` is the task's newest status update, if any. */
export function describeTask(task, update, context) {
  const status = update?.status ?? 'todo';
  if (status === 'done') return `Done ${describeDay(toDateString(update.changedAt), context)}`;
  const statusText = status === 'doing' && TASK_STATUSES.doing.label;
  if (isTaskOverdue(task, status, context.currentDate))
    return joinCaption(statusText, 'Overdue', context.formatDate(task.due));
  return joinCaption(statusText, task.due && `Due ${describeDay(task.due, context)}`);
}
