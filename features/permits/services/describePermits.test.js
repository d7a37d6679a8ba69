import { describeExpiry, describePermitWarning } from './describePermits';

const currentDate = '2027-01-11';
const createPermit = (expiry) => ({ status: 'granted', expiry });

test.each([
  [null, null, 'blue'],
  ['2027-01-26', 'Expires 2027-01-26', 'blue'],
  ['2027-01-19', 'Expires in 8 days', 'yellow'],
  ['2027-01-11', 'Expires today', 'yellow'],
  ['2027-01-10', 'Expired 2027-01-10', 'red'],
])('the expiry %s reads "%s"', (expiry, text, tone) => {
  const context = { currentDate, formatDate: (date) => date };
  expect(describeExpiry(createPermit(expiry), context)).toEqual({ text, tone });
});

test.each([
  ['1 permit expiring', ['2027-01-19', '2027-06-01'], false],
  ['2 permits expiring', ['2027-01-19', '2027-01-12'], false],
  ['Permit: 8 days left', ['2027-01-25', '2027-01-19'], true],
  ['Permit: 1 day left', ['2027-01-12'], true],
  ['Permit expires today', ['2027-01-11'], true],
  ['1 permit expired', ['2027-01-19', '2027-01-10'], true],
])('the warning reads "%s"', (expectedLabel, expiries, showsDaysLeft) => {
  const warning = describePermitWarning(expiries.map(createPermit), currentDate, { showsDaysLeft });
  expect(warning.label).toBe(expectedLabel);
});

test('there is no warning more than 14 days before expiry', () => {
  expect(describePermitWarning([createPermit('2027-01-26')], currentDate)).toBeNull();
});
