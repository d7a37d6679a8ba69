import { createFormatters } from '../../../utils/createFormatters';
import { describeEntry, describeEventTime } from './describeEntry';

const PROJECT = { id: 'project', title: 'Kitchen rewire', clientName: 'Elm Road Lettings' };
const getTime = (day, hour) => new Date(2027, 0, day, hour).getTime();

function createTestFormatters(uses24HourClock = true) {
  const formatters = createFormatters({ languageTag: 'en-GB', uses24HourClock });
  return { ...formatters, formatDate: (date) => formatters.formatDate(date, 'short') };
}

test.each([
  ['10:00–14:00', { start: getTime(11, 10), end: getTime(11, 14) }],
  ['22:00–00:00', { start: getTime(11, 22), end: getTime(12, 0) }],
  ['11 Jan, 22:00 – 12 Jan, 06:00', { start: getTime(11, 22), end: getTime(12, 6) }],
  ['All day', { allDay: true, start: Date.UTC(2027, 0, 11), end: Date.UTC(2027, 0, 11) }],
  ['11 Jan – 13 Jan', { allDay: true, start: Date.UTC(2027, 0, 11), end: Date.UTC(2027, 0, 13) }],
])('describeEventTime returns "%s"', (expected, event) => {
  expect(describeEventTime(event, createTestFormatters())).toBe(expected);
});

test('times follow a 12-hour clock setting', () => {
  const event = { start: getTime(11, 10), end: getTime(11, 14) };
  expect(describeEventTime(event, createTestFormatters(false))).toMatch(/^10:00\sam–2:00\spm$/);
});

test.each([
  ['Task due · Kitchen rewire', { kind: 'task', lastDate: '2027-01-11' }],
  ['Task was due 8 Jan · Kitchen rewire', { kind: 'task', lastDate: '2027-01-08' }],
  ['Task done · Kitchen rewire', { kind: 'task', lastDate: '2027-01-08', isDone: true }],
  [
    'Project due · Elm Road Lettings',
    { kind: 'projectDue', lastDate: '2027-02-01', record: PROJECT },
  ],
])('describeEntry has the caption "%s"', (expected, fields) => {
  const entry = { record: { id: 'task' }, ...fields };
  const context = { currentDate: '2027-01-11', formatters: createTestFormatters() };
  expect(describeEntry(entry, PROJECT, context).caption).toBe(expected);
});
