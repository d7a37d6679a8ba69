import { isPermitExpired, isPermitExpiring } from './permits';

const CURRENT_DATE = '2026-03-01';

test.each([
  ['15 days before expiry', '2026-03-16', false],
  ['14 days before expiry', '2026-03-15', true],
  ['on the expiry day', '2026-03-01', true],
  ['the day after expiry', '2026-02-28', false],
  ['without an expiry', null, false],
])('isPermitExpiring %s', (_, expiry, expected) => {
  expect(isPermitExpiring({ status: 'granted', expiry }, CURRENT_DATE)).toBe(expected);
});

test.each([
  ['on the expiry day', '2026-03-01', false],
  ['the day after expiry', '2026-02-28', true],
  ['without an expiry', null, false],
])('isPermitExpired %s', (_, expiry, expected) => {
  expect(isPermitExpired({ status: 'granted', expiry }, CURRENT_DATE)).toBe(expected);
});

test('a rejected permit is never expiring', () => {
  expect(isPermitExpiring({ status: 'rejected', expiry: '2026-03-02' }, CURRENT_DATE)).toBe(false);
});

test('a rejected permit is never expired', () => {
  expect(isPermitExpired({ status: 'rejected', expiry: '2026-02-01' }, CURRENT_DATE)).toBe(false);
});
