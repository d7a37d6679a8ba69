import { formatDuration, groupEntriesByDay, sumEntryMinutes } from '../../../domain/timeEntries';
import { groupItems, sortItems } from '../../../utils/collections';
import { getCurrentDate, toDateString } from '../../../utils/dates';

/** The time at which a running `entry` started, with its day unless that is today. */
export function formatStart({ start }, { formatTime, formatDateTime }) {
  return toDateString(start) === getCurrentDate() ? formatTime(start) : formatDateTime(start);
}

export function formatPeriod(entry, formatters) {
  const { start, end } = entry;
  if (end === null) return `Since ${formatStart(entry, formatters)}`;
  const isOneDay = toDateString(start) === toDateString(end);
  const format = isOneDay ? formatters.formatTime : formatters.formatDateTime;
  return `${format(start)} – ${format(end)}`;
}

/** `[{ memberId, durationMinutes }]`, longest first. */
export function listMemberTotals(entries) {
  const totals = [...groupItems(entries, (entry) => entry.ownerId)].map(
    ([memberId, memberEntries]) => ({ memberId, durationMinutes: sumEntryMinutes(memberEntries) }),
  );
  return sortItems(totals, (total) => -total.durationMinutes);
}

/**
 * The CardList items of the log: running entries, then each day with its total. An entry that
 * crosses midnight appears on each of its days, with that day's `durationMinutes`.
 */
export function listTimeLogItems(entries, { formatRelativeDate }) {
  const runningItems = entries
    .filter((entry) => entry.end === null)
    .map((entry) => ({ id: entry.id, entry }));
  const dayItems = groupEntriesByDay(entries).flatMap(({ date, durationMinutes, parts }) => [
    {
      id: date,
      sectionHeader: { title: formatRelativeDate(date), detail: formatDuration(durationMinutes) },
    },
    ...parts.map((part) => ({ ...part, id: `${date}:${part.entry.id}` })),
  ]);
  if (runningItems.length === 0) return dayItems;
  return [
    { id: 'running', sectionHeader: { title: 'On the clock' } },
    ...runningItems,
    ...dayItems,
  ];
}
