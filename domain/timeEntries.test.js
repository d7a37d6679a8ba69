import fc from 'fast-check';
import { callInTimeZone } from '../tests/support/callInTimeZone';
import {
  countMinutes,
  formatClock,
  formatDuration,
  groupEntriesByDay,
  HOUR_MS,
  splitEntryByDay,
} from './timeEntries';

const getLocalTime = (day, hours, minutes = 0, seconds = 0) =>
  new Date(2027, 0, day, hours, minutes, seconds).getTime();

function splitInZone(timeZone, start, end) {
  return callInTimeZone(
    timeZone,
    (load, entry) => load('domain/timeEntries').splitEntryByDay(entry),
    { start: Date.parse(start), end: Date.parse(end) },
  );
}

describe('splitEntryByDay', () => {
  test('a Berlin night shift over the autumn clock change is 2 hours, then 7', () => {
    expect(
      splitInZone('Europe/Berlin', '2026-10-24T22:00+02:00', '2026-10-25T06:00+01:00'),
    ).toEqual([
      { date: '2026-10-24', durationMinutes: 120 },
      { date: '2026-10-25', durationMinutes: 420 },
    ]);
  });

  test('a Santiago day that has no midnight starts at 01:00', () => {
    expect(
      splitInZone('America/Santiago', '2026-09-05T22:00-04:00', '2026-09-06T03:00-03:00'),
    ).toEqual([
      { date: '2026-09-05', durationMinutes: 120 },
      { date: '2026-09-06', durationMinutes: 120 },
    ]);
  });

  test('an entry that ends at midnight adds nothing to the next day', () => {
    expect(splitEntryByDay({ start: getLocalTime(4, 22), end: getLocalTime(5, 0) })).toEqual([
      { date: '2027-01-04', durationMinutes: 120 },
    ]);
  });

  test('a running entry has no days yet', () => {
    expect(splitEntryByDay({ start: getLocalTime(4, 8), end: null })).toEqual([]);
  });

  test('the days of any entry add up to its duration', () => {
    const starts = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
    const durations = fc.integer({ min: 1, max: 100 * HOUR_MS });
    fc.assert(
      fc.property(starts, durations, (start, durationMs) => {
        const entry = { start, end: start + durationMs };
        const total = splitEntryByDay(entry).reduce((sum, day) => sum + day.durationMinutes, 0);
        expect(total).toBe(countMinutes(entry));
      }),
      { seed: 1 },
    );
  });
});

describe('editing in the hour that Helsinki repeats', () => {
  const editTime = (time, hours, minutes) =>
    callInTimeZone(
      'Europe/Helsinki',
      (load, input) =>
        load('domain/timeEntries').setTimeOfDay(
          input.time,
          new Date(2022, 0, 1, input.hours, input.minutes),
        ),
      { time: Date.parse(time), hours, minutes },
    );

  test('an entry from 03:05+03:00 with its end edited to 06:00 lasts 3 h 55 min', () => {
    const start = Date.parse('2022-10-30T03:05+03:00');
    const end = editTime('2022-10-30T05:00+02:00', 6, 0);
    expect(formatDuration(countMinutes({ start, end }))).toBe('3 h 55 min');
  });

  test('changing the minutes stays in the second occurrence of the hour', () => {
    expect(editTime('2022-10-30T03:05+02:00', 3, 20)).toBe(Date.parse('2022-10-30T03:20+02:00'));
  });
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'the due date 2026-03-01 is 1 March in %s',
  (timeZone) => {
    const text = callInTimeZone(timeZone, (load) =>
      load('utils/createFormatters')
        .createFormatters({ languageTag: 'en-GB' })
        .formatDate('2026-03-01', 'long'),
    );
    expect(text).toBe('1 March 2026');
  },
);

test('a duration agrees with the displayed times, whatever the seconds', () => {
  expect(countMinutes({ start: getLocalTime(4, 8, 0, 59), end: getLocalTime(4, 9, 0, 1) })).toBe(
    60,
  );
});

test('a day’s total includes its part of an overnight entry', () => {
  const days = groupEntriesByDay([
    { start: getLocalTime(4, 22), end: getLocalTime(5, 1) },
    { start: getLocalTime(5, 8), end: getLocalTime(5, 9, 30) },
  ]);
  expect(days).toMatchObject([
    { date: '2027-01-05', durationMinutes: 150 },
    { date: '2027-01-04', durationMinutes: 120 },
  ]);
});

test.each([
  [0, '0 min'],
  [180, '3 h'],
  [1100, '18 h 20 min'],
])('formatDuration(%i) is %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [-5000, '0:00:00'],
  [6192000, '1:43:12'],
  [26 * HOUR_MS, '26:00:00'],
])('formatClock(%i) is %s', (durationMs, expected) => {
  expect(formatClock(durationMs)).toBe(expected);
});
