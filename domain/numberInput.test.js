import { parseNumberInput } from './numberInput';

test.each([
  ['1,5', 'de-DE', 1.5],
  ['1,5', 'en-US', 1.5],
  ['1,250', 'en-US', 1250],
  ['1,250', 'de-DE', 1.25],
  ['1.250', 'de-DE', 1250],
  ['1.250', 'en-US', 1.25],
  ['0,250', 'en-US', 0.25],
  ['1.234,56', 'en-US', 1234.56],
  ['1.234,56', 'de-DE', 1234.56],
  ['1,234.56', 'de-DE', 1234.56],
  ['1 234,5', 'fr-FR', 1234.5],
  ['1\u202f234,5', 'fr-FR', 1234.5],
  ['1’234.5', 'de-CH', 1234.5],
  ['1,23,456', 'en-IN', 123456],
  ['٣٫٥', 'ar-EG', 3.5],
  [' .5 ', 'en-GB', 0.5],
  ['12.', 'en-GB', 12],
  ['-3', 'en-GB', -3],
])('parses "%s" in %s as %d', (text, locale, expected) => {
  expect(parseNumberInput(text, locale)).toBe(expected);
});

test.each(['1,2,3', '12abc', '', ' ', '.', '1e5', '1 2', '1.2,3', '2²', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumberInput(text, 'en-US')).toBeNull();
  },
);
