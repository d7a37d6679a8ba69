import { getMinorUnitDigits, getRegionDefaults } from './regions';

test('company setup starts from the device’s region', () => {
  expect(getRegionDefaults({ regionCode: 'NZ' })).toEqual({ country: 'NZ', currency: 'NZD' });
});

test('a device with no country leaves the choice to the user', () => {
  expect(getRegionDefaults({ regionCode: '419' })).toEqual({ country: null, currency: null });
});

test.each([
  ['GBP', 2],
  ['JPY', 0],
  ['BHD', 3],
])('%s has %i decimal places', (currency, expected) => {
  expect(getMinorUnitDigits(currency)).toBe(expected);
});
