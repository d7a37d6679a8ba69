import fc from 'fast-check';
import { formatImperialLength, parseImperialLength } from './imperialLength';

const parseInches = (text) => parseImperialLength(text, 'en-US', 1);
const parseFeet = (text) => parseImperialLength(text, 'en-US', 12);

test('a mixed number is in the unit of the field', () => {
  expect([parseInches('7 3/4'), parseFeet('7 3/4')]).toEqual([7.75, 7.75]);
});

test.each([
  `8' 6"`,
  `8'6`,
  `8'-6"`,
  '8’ 6”',
  '8‘ 6“',
  '8′ 6″',
  `8' 6''`,
  '8 ft 6 in',
  '8.5’',
  '102"',
])('%s is 102 inches', (text) => {
  expect(parseInches(text)).toBe(102);
});

test('a length with marks converts to a field in feet', () => {
  expect(parseFeet(`8' 6"`)).toBe(8.5);
});

test.each([
  ['3/4', 0.75],
  ['7-3/4', 7.75],
  ['7¾', 7.75],
  ['7,75', 7.75],
  [`1' 2 1/2"`, 14.5],
  [`-1' 6"`, -18],
])('%s is %d inches', (text, expected) => {
  expect(parseInches(text)).toBe(expected);
});

test.each(['', '3/0', '8 6', `6" 8'`, `'`, '"', '1/2/3', '2 m', '--1', 'ten'])(
  'rejects "%s"',
  (text) => {
    expect(parseInches(text)).toBeNull();
  },
);

test.each([
  [7.875, '7 7/8″'],
  [0.5, '1/2″'],
  [11.99, '1′ 0″'],
  [161.0625, '13′ 5 1/16″'],
])('formats %d inches as %s', (inches, expected) => {
  expect(formatImperialLength(inches, { showsFeet: true })).toBe(expected);
});

test('a formatted length parses back to the same sixteenth', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 20000 }), fc.boolean(), (sixteenthCount, showsFeet) => {
      const inches = sixteenthCount / 16;
      expect(parseInches(formatImperialLength(inches, { showsFeet }))).toBe(inches);
    }),
    { seed: 1 },
  );
});
