import { countDaysBetween, parseDateString, toDateString } from '../utils/dates';
import { addDaysToTime, HOUR_MS } from './timeEntries';

// A stored period is `{ start, end, allDay }` as in the `events` collection. A local period has
// the same fields, but `start` and `end` are always instants to be read in the device zone.

const DEFAULT_START_HOUR = 9;
const LATEST_START_HOUR = 23;

const toUtcDateString = (time) => new Date(time).toISOString().slice(0, 10);
const getTimeOnDate = (date, hour) => parseDateString(date).setHours(hour);

/** The first and last calendar day of a stored period. An end at midnight adds no day. */
export function getEventDates({ start, end, allDay }) {
  return allDay
    ? { firstDate: toUtcDateString(start), lastDate: toUtcDateString(end) }
    : { firstDate: toDateString(start), lastDate: toDateString(Math.max(start, end - 1)) };
}

export function toStoredPeriod({ start, end, allDay }) {
  const convertTime = (time) => (allDay ? Date.parse(toDateString(time)) : time);
  return { start: convertTime(start), end: convertTime(end), allDay };
}

/** An all-day event gets morning times, which show if the user switches All day off. */
export function toLocalPeriod({ start, end, allDay }) {
  if (!allDay) return { start, end, allDay };
  return {
    start: getTimeOnDate(toUtcDateString(start), DEFAULT_START_HOUR),
    end: getTimeOnDate(toUtcDateString(end), DEFAULT_START_HOUR + 1),
    allDay,
  };
}

/** One hour on `date`: from the next full hour when that is today, otherwise in the morning. */
export function createDefaultPeriod(date, now = Date.now()) {
  const nextHour = Math.min(new Date(now).getHours() + 1, LATEST_START_HOUR);
  const start = getTimeOnDate(date, date === toDateString(now) ? nextHour : DEFAULT_START_HOUR);
  return { start, end: start + HOUR_MS, allDay: false };
}

/** The end that goes with `nextStart`. A move by whole days keeps the end's time of day. */
export function getShiftedEnd({ start, end }, nextStart) {
  const dayCount = countDaysBetween(toDateString(start), toDateString(nextStart));
  return addDaysToTime(end, dayCount) + nextStart - addDaysToTime(start, dayCount);
}

/** Whether a local period ends after it starts. An all-day event may end on its first day. */
export function isPeriodValid({ start, end, allDay }) {
  return allDay ? toDateString(end) >= toDateString(start) : end > start;
}
