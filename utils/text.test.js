import { createSearchMatcher, getInitials, normalizeText, toFileName } from './text';

test.each([
  ['cafe renard', 'Café Rénard'],
  ['  RENARD   café ', 'Café Rénard'],
  ['strasse', 'Hauptstraße 4'],
  ['lodz', 'Łódź'],
  ["o'neill", 'O’Neill'],
])('the search "%s" finds "%s"', (query, text) => {
  expect(createSearchMatcher(query)(normalizeText(text))).toBe(true);
});

test('a search needs every word', () => {
  expect(createSearchMatcher('elm street')(normalizeText('Elm Road'))).toBe(false);
});

test.each([
  ['Robin Ashby', 'RA'],
  ['Smith & Sons', 'SS'],
  ['Ηλίας', 'Η'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a file name holds no path or reserved character', () => {
  expect(toFileName('../Smith & Sons <spare> 3/4"')).toBe('Smith & Sons spare 3 4');
});
