import { groupItems, sortItems } from '../utils/collections';
import { addDaysToDate, parseDateString, toDateString } from '../utils/dates';

// An entry is `{ start, end }` in epoch milliseconds. `end` is null while its timer runs.

export const MINUTE_MS = 60000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Ignores seconds, so that the result agrees with the start and end times on screen. */
export function countMinutes({ start, end }) {
  return Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS);
}

/** The minutes on each calendar day in the device zone. Empty for a running entry. */
export function splitEntryByDay({ start, end }) {
  const days = [];
  let dayStart = start;
  while (end !== null && dayStart < end) {
    const date = toDateString(dayStart);
    const nextMidnight = parseDateString(addDaysToDate(date, 1)).getTime();
    // A clock change just after midnight can repeat the end of the previous day.
    const dayEnd = Math.min(end, nextMidnight > dayStart ? nextMidnight : nextMidnight + HOUR_MS);
    days.push({ date, durationMinutes: countMinutes({ start: dayStart, end: dayEnd }) });
    dayStart = dayEnd;
  }
  return days;
}

/** The minutes of the finished ones among `entries`. */
export function sumEntryMinutes(entries) {
  return entries.reduce((sum, entry) => (entry.end === null ? sum : sum + countMinutes(entry)), 0);
}

/** `[{ date, durationMinutes, parts: [{ entry, durationMinutes }] }]`, newest first. */
export function groupEntriesByDay(entries) {
  const parts = sortItems(entries, (entry) => -entry.start).flatMap((entry) =>
    splitEntryByDay(entry).map((day) => ({ ...day, entry })),
  );
  const days = [...groupItems(parts, (part) => part.date)].map(([date, dayParts]) => ({
    date,
    durationMinutes: dayParts.reduce((sum, part) => sum + part.durationMinutes, 0),
    parts: dayParts,
  }));
  return sortItems(days, (day) => day.date).reverse();
}

/** "18 h 20 min", "3 h" or "45 min". */
export function formatDuration(durationMinutes) {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1:43:12". A negative `durationMs`, from a start on a faster clock, shows as zero. */
export function formatClock(durationMs) {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  const padNumber = (number) => String(number % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${padNumber(Math.floor(seconds / 60))}:${padNumber(seconds)}`;
}

/** `time` moved to the hour and minute of the Date `clockTime`, on the same day. */
export function setTimeOfDay(time, clockTime) {
  const date = new Date(time);
  const [hours, minutes] = [clockTime.getHours(), clockTime.getMinutes()];
  // setHours would move a time in the repeated hour of a clock change to its first occurrence.
  if (date.getHours() === hours) {
    return (Math.floor(time / MINUTE_MS) + minutes - date.getMinutes()) * MINUTE_MS;
  }
  return date.setHours(hours, minutes, 0, 0);
}

/** `time` moved by `dayCount` calendar days, at the same time of day. */
export function addDaysToTime(time, dayCount) {
  const date = new Date(time);
  return dayCount === 0 ? time : date.setDate(date.getDate() + dayCount);
}
