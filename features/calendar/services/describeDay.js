import { countDaysBetween } from '../../../utils/dates';

/** The `{ title, detail }` of a day's heading: "Today" and its date, or the date alone. */
export function describeDay(date, currentDate, { formatDate, formatRelativeDate }) {
  const fullDate = formatDate(date, 'weekdayLong');
  if (Math.abs(countDaysBetween(currentDate, date)) <= 1)
    return { title: formatRelativeDate(date), detail: fullDate };
  const year = date.slice(0, 4);
  return { title: fullDate, detail: year !== currentDate.slice(0, 4) && year };
}
