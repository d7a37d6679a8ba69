import { callInTimeZone } from '../../../tests/support/callInTimeZone';

// Each zone's clock changes of 2026, with the length of that day and its UTC offset before it.
const CLOCK_CHANGES = {
  'America/Los_Angeles': [
    { date: '2026-03-08', dayBefore: '2026-03-07', hourCount: 23, offset: '-08:00' },
    { date: '2026-11-01', dayBefore: '2026-10-31', hourCount: 25, offset: '-07:00' },
  ],
  'Europe/Berlin': [
    { date: '2026-03-29', dayBefore: '2026-03-28', hourCount: 23, offset: '+01:00' },
    { date: '2026-10-25', dayBefore: '2026-10-24', hourCount: 25, offset: '+02:00' },
  ],
  'Pacific/Auckland': [
    { date: '2026-04-05', dayBefore: '2026-04-04', hourCount: 25, offset: '+13:00' },
    { date: '2026-09-27', dayBefore: '2026-09-26', hourCount: 23, offset: '+12:00' },
  ],
};
const HOUR_MS = 3600000;

/** Runs in the zone's own process. Starting one is slow, so it computes every result at once. */
function computeResults(load, clockChanges) {
  const events = load('domain/events');
  const { isPermitExpiring } = load('domain/permits');
  const { addDaysToTime } = load('domain/timeEntries');
  const { selectCalendarEntries } = load('features/calendar/services/calendarEntries');
  const { summarizeMonth } = load('features/calendar/services/calendarViews');
  const { addDaysToDate, parseDateString } = load('utils/dates');
  const { createFormatters } = load('utils/createFormatters');
  const { formatDate, formatTime } = createFormatters({
    languageTag: 'en-GB',
    uses24HourClock: true,
  });
  const hourMs = 3600000;

  function listMarkedDates(event, months) {
    const state = { partitions: { company: { events: { event: { id: 'event', ...event } } } } };
    const entries = selectCalendarEntries(state, '2026-01-01');
    return [...new Set(months)]
      .flatMap((month) => Object.entries(summarizeMonth(entries, month)))
      .filter(([, { entryCount }]) => entryCount > 0)
      .map(([date]) => date);
  }

  const changes = clockChanges.map(({ date, dayBefore, hourCount, offset }) => {
    const months = [dayBefore.slice(0, 7), date.slice(0, 7)];
    const midnight = Date.parse(`${date}T00:00${offset}`);
    const evening = Date.parse(`${dayBefore}T22:00${offset}`);
    const overnight = { start: evening, end: evening + 8 * hourMs, allDay: false };
    const allDay = { start: Date.parse(dayBefore), end: Date.parse(date), allDay: true };
    const morning = events.createDefaultPeriod(dayBefore, 0);
    const movedStart = addDaysToTime(morning.start, 1);
    const permit = { status: 'granted', expiry: addDaysToDate(date, 7) };
    return {
      dayLengthMs: parseDateString(addDaysToDate(date, 1)) - parseDateString(date),
      wholeDayDates: listMarkedDates(
        { start: midnight, end: midnight + hourCount * hourMs },
        months,
      ),
      overnightDates: listMarkedDates(overnight, months),
      allDayDates: listMarkedDates(allDay, months),
      resavedAllDay: events.toStoredPeriod(events.toLocalPeriod(allDay)),
      overnightAsAllDay: events.toStoredPeriod({ ...overnight, allDay: true }),
      movedTimes: [movedStart, events.getShiftedEnd(morning, movedStart)].map(formatTime),
      permitWarnings: [-8, -7].map((dayCount) =>
        isPermitExpiring(permit, addDaysToDate(date, dayCount)),
      ),
    };
  });

  const start = Date.parse('2026-03-01T07:00Z');
  return {
    changes,
    dueDateText: formatDate('2026-03-01', 'long'),
    instantDates: listMarkedDates({ start, end: start + 60000 }, ['2026-02', '2026-03']),
  };
}

describe.each([
  ['America/Los_Angeles', '2026-02-28'],
  ['Europe/Berlin', '2026-03-01'],
  ['Pacific/Auckland', '2026-03-01'],
])('in %s', (timeZone, expectedInstantDate) => {
  let results;

  beforeAll(() => {
    results = callInTimeZone(timeZone, computeResults, CLOCK_CHANGES[timeZone]);
  });

  test('the due date 2026-03-01 shows as 1 March', () => {
    expect(results.dueDateText).toBe('1 March 2026');
  });

  test('a timed event is on its local day', () => {
    expect(results.instantDates).toEqual([expectedInstantDate]);
  });

  describe.each(CLOCK_CHANGES[timeZone].map((change, index) => ({ ...change, index })))(
    'across the clock change on $date',
    ({ date, dayBefore, hourCount, index }) => {
      const getResult = (name) => results.changes[index][name];
      const allDayPeriod = { start: Date.parse(dayBefore), end: Date.parse(date), allDay: true };

      test(`the day has ${hourCount} hours`, () => {
        expect(getResult('dayLengthMs')).toBe(hourCount * HOUR_MS);
      });

      test('an event from midnight to midnight marks one day', () => {
        expect(getResult('wholeDayDates')).toEqual([date]);
      });

      test('an overnight event marks both days', () => {
        expect(getResult('overnightDates')).toEqual([dayBefore, date]);
      });

      test('an all-day event keeps its dates', () => {
        expect(getResult('allDayDates')).toEqual([dayBefore, date]);
      });

      test('opening and saving an all-day event does not move it', () => {
        expect(getResult('resavedAllDay')).toEqual(allDayPeriod);
      });

      test('a timed event that becomes all-day keeps its local dates', () => {
        expect(getResult('overnightAsAllDay')).toEqual(allDayPeriod);
      });

      test('moving an event by a day keeps its times', () => {
        expect(getResult('movedTimes')).toEqual(['09:00', '10:00']);
      });

      test('a permit warning starts exactly 14 days before expiry', () => {
        expect(getResult('permitWarnings')).toEqual([false, true]);
      });
    },
  );
});
