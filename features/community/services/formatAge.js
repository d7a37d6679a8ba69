import { countDaysBetween, toDateString } from '../../../utils/dates';

const MINUTE_MS = 60000;
const WEEK_DAY_COUNT = 7;

/** How long ago `time` was: "Just now", "5 min ago", "2 h ago", "Yesterday", "Friday" or a date. */
export function formatAge(time, formatters, now = Date.now()) {
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const date = toDateString(time);
  const dayCount = countDaysBetween(date, toDateString(now));
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  return formatters.formatDate(date, dayCount < WEEK_DAY_COUNT ? 'weekday' : undefined);
}
