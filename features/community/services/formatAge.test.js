import { createFormatters } from '../../../utils/createFormatters';
import { formatAge } from './formatAge';

const formatters = createFormatters({ languageTag: 'en-GB' });
const NOW = Date.parse('2020-01-13T12:00:00');

test.each([
  ['2020-01-13T12:05:00', 'Just now'],
  ['2020-01-13T11:59:30', 'Just now'],
  ['2020-01-13T11:01:00', '59 min ago'],
  ['2020-01-13T09:30:00', '2 h ago'],
  ['2020-01-12T23:00:00', 'Yesterday'],
  ['2020-01-07T08:00:00', 'Tuesday'],
  ['2020-01-06T08:00:00', '6 Jan 2020'],
])('at noon on Monday 13 January, %s is "%s"', (localTime, expected) => {
  expect(formatAge(Date.parse(localTime), formatters, NOW)).toBe(expected);
});
