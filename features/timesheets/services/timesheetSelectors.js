import { selectCurrentMembers, selectMemberName } from '../../../domain/members';
import {
  listLiveRecords,
  selectLoadedTables,
  selectRecord,
  selectTable,
} from '../../../domain/records/selectors';
import { splitEntryByDay } from '../../../domain/timeEntries';
import { groupItems, sortItems } from '../../../utils/collections';
import { addDaysToDate, parseDateString } from '../../../utils/dates';
import { memoizeSelector } from '../../../utils/memoizeSelector';
import { normalizeText } from '../../../utils/text';

export const WEEK_DAY_COUNT = 7;

export const sumMinutes = (items) => items.reduce((sum, item) => sum + item.durationMinutes, 0);

/** The first day of the week that has `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekStart(date, firstWeekday) {
  const offset = (parseDateString(date).getDay() - firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  return addDaysToDate(date, -offset);
}

function selectWeekEntries(state, weekStart) {
  const start = parseDateString(weekStart).getTime();
  const end = parseDateString(addDaysToDate(weekStart, WEEK_DAY_COUNT)).getTime();
  const isInWeek = (entry) => entry.start < end && (entry.end ?? entry.start) >= start;
  return selectLoadedTables(state, 'timeEntries').flatMap((table) =>
    listLiveRecords(table).filter(isInWeek),
  );
}

function summarizeDay(state, date, parts) {
  const projects = [...groupItems(parts, ({ entry }) => entry.projectId)].map(
    ([projectId, projectParts]) => ({
      projectId,
      title: selectRecord(state, 'projects', projectId)?.title ?? '',
      durationMinutes: sumMinutes(projectParts),
      notes: [...new Set(projectParts.map(({ entry }) => entry.note))].filter(Boolean).join('; '),
    }),
  );
  return { date, durationMinutes: sumMinutes(parts), projects };
}

function summarizeWeek(state, { memberId, dates, entries }) {
  const parts = sortItems(entries, (entry) => entry.start).flatMap((entry) =>
    splitEntryByDay(entry).map((part) => ({ ...part, entry })),
  );
  const partsByDate = groupItems(parts, (part) => part.date);
  const days = dates.map((date) => summarizeDay(state, date, partsByDate.get(date) ?? []));
  return {
    memberId,
    name: selectMemberName(state, memberId),
    durationMinutes: sumMinutes(days),
    hasRunningTimer: entries.some((entry) => entry.end === null),
    days,
  };
}

/**
 * One timesheet, by name, for each active member and anyone else with hours in the week. Each has
 * seven `days` of `projects`. A running timer counts only once it stops.
 */
export function selectTimesheets(state, weekStart) {
  const dates = Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addDaysToDate(weekStart, index),
  );
  const entriesByMemberId = groupItems(
    selectWeekEntries(state, weekStart),
    (entry) => entry.ownerId,
  );
  const activeMembers = selectCurrentMembers(state).filter((member) => member.status === 'active');
  const memberIds = new Set([
    ...activeMembers.map((member) => member.id),
    ...entriesByMemberId.keys(),
  ]);
  const timesheets = [...memberIds].map((memberId) =>
    summarizeWeek(state, { memberId, dates, entries: entriesByMemberId.get(memberId) ?? [] }),
  );
  return sortItems(timesheets, (timesheet) => normalizeText(timesheet.name));
}

const selectTimesheetTables = (state) => [
  ...['projects', 'members', 'memberProfiles'].map((name) => selectTable(state, name)),
  ...selectLoadedTables(state, 'timeEntries'),
];

/** `selectTimesheets` for one week. The Team tab stays subscribed, so other saves must skip it. */
export function createTimesheetsSelector(weekStart) {
  return memoizeSelector(selectTimesheetTables, (state) => selectTimesheets(state, weekStart));
}
