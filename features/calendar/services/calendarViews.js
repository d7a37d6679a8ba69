import { groupItems } from '../../../utils/collections';
import { ENTRY_KINDS, isEntryOverdue } from './calendarEntries';

// A "month" is YYYY-MM.

const KIND_IDS = Object.keys(ENTRY_KINDS);
const KIND_RANKS = Object.fromEntries(KIND_IDS.map((kind, index) => [kind, index]));

export const getMonth = (date) => date.slice(0, 7);

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString().slice(0, 7);
}

function listMonthDates(month) {
  const lastDay = new Date(Date.parse(addMonths(month, 1)) - 1).getUTCDate();
  return Array.from(
    { length: lastDay },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

const getStartTime = ({ kind, record }) => (kind === 'event' && !record.allDay ? record.start : 0);

/** By kind, and events by start time with all-day ones first. */
function compareWithinDay(left, right) {
  return (
    KIND_RANKS[left.kind] - KIND_RANKS[right.kind] ||
    getStartTime(left) - getStartTime(right) ||
    left.record.createdAt - right.record.createdAt
  );
}

export function listDayEntries(entries, date) {
  return entries
    .filter((entry) => entry.firstDate <= date && entry.lastDate >= date)
    .sort(compareWithinDay);
}

/** `{ entryCount, kinds }` for each date of `month`. An entry counts on every day that it covers. */
export function summarizeMonth(entries, month) {
  const days = listMonthDates(month).map((date) => ({ date, entryCount: 0, kinds: new Set() }));
  const monthStart = days[0].date;
  const monthEnd = days[days.length - 1].date;
  for (const { kind, firstDate, lastDate } of entries) {
    if (lastDate < monthStart || firstDate > monthEnd) continue;
    const firstDay = firstDate < monthStart ? 1 : Number(firstDate.slice(8));
    const lastDay = lastDate > monthEnd ? days.length : Number(lastDate.slice(8));
    for (const day of days.slice(firstDay - 1, lastDay)) {
      day.entryCount += 1;
      day.kinds.add(kind);
    }
  }
  return Object.fromEntries(
    days.map(({ date, entryCount, kinds }) => [
      date,
      { entryCount, kinds: KIND_IDS.filter((kind) => kinds.has(kind)) },
    ]),
  );
}

/**
 * `{ today, overdue, upcomingDays, hasMoreDays }` without finished tasks. `overdue` has the latest
 * first. `upcomingDays` are the first `dayCount` later days on which an entry starts, as
 * `{ date, entries }`.
 */
export function buildAgenda(entries, currentDate, dayCount) {
  const openEntries = entries.filter((entry) => !entry.isDone);
  const groupByDate = (items) => groupItems(items, (entry) => entry.firstDate);
  const overdue = groupByDate(openEntries.filter((entry) => isEntryOverdue(entry, currentDate)));
  const upcoming = groupByDate(openEntries.filter((entry) => entry.firstDate > currentDate));
  return {
    today: listDayEntries(openEntries, currentDate),
    overdue: [...overdue.keys()]
      .sort()
      .reverse()
      .flatMap((date) => overdue.get(date)),
    upcomingDays: [...upcoming.keys()]
      .sort()
      .slice(0, dayCount)
      .map((date) => ({ date, entries: upcoming.get(date).sort(compareWithinDay) })),
    hasMoreDays: upcoming.size > dayCount,
  };
}
