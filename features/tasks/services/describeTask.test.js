import { TEST_LOCALE } from '../../../tests/support/device/createHeadlessDevice';
import { createFormatters } from '../../../utils/createFormatters';
import { parseDateString } from '../../../utils/dates';
import { describeTask } from './describeTask';

const { formatDate } = createFormatters(TEST_LOCALE);
const CONTEXT = {
  currentDate: '2027-01-11',
  formatDate: (date, style = 'short') => formatDate(date, style),
};
const finishOn = (date) => ({ status: 'done', changedAt: parseDateString(date).getTime() });

test.each([
  ['', null, undefined],
  ['Due tomorrow', '2027-01-12', undefined],
  ['Due 22 Jan', '2027-01-22', undefined],
  ['Doing · Due today', '2027-01-11', { status: 'doing' }],
  ['Overdue · 8 Jan', '2027-01-08', undefined],
  ['Done Friday', '2027-01-05', finishOn('2027-01-08')],
  ['Done 4 Jan', null, finishOn('2027-01-04')],
])('describeTask returns "%s"', (expected, due, update) => {
  expect(describeTask({ due }, update, CONTEXT)).toBe(expected);
});
