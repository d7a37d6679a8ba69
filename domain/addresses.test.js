import { getStreetLine, isAddressMatch } from './addresses';

test.each([
  ['14 elm ro', true],
  ['Bristol, 14 ELM', true],
  ['1 Elm Road', false],
  [' , ', false],
])('"%s" matches 14 Elm Road, Bristol: %s', (text, expected) => {
  expect(isAddressMatch('14 Elm Road, Bristol', text)).toBe(expected);
});

test.each([
  ['14 Elm Road, Bristol', '14 Elm Road'],
  ['Flat 2, 14 Elm Road, Bristol', 'Flat 2, 14 Elm Road'],
  ['Old Chapel', 'Old Chapel'],
  ['', ''],
])('the street line of "%s" is "%s"', (address, expected) => {
  expect(getStreetLine(address)).toBe(expected);
});
