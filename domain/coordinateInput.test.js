import fc from 'fast-check';
import { parseCoordinateInput } from './coordinateInput';
import { formatCoordinate } from './geography';

test.each([
  '51.4672, -2.5931',
  ' 51.4672 -2.5931 ',
  '51.4672,-2.5931',
  '(51.4672, −2.5931)',
  '51,4672; -2,5931',
  '51,4672, -2,5931',
  '51.4672° N, 2.5931° W',
  '51.4672n 2.5931w',
  `51°28'01.9"N 2°35'35.2"W`,
  '51°28’01.9”N 2°35’35.2”W',
])('%s is the same spot in Bristol', (text) => {
  expect(parseCoordinateInput(text)).toEqual({
    lat: expect.closeTo(51.4672, 4),
    lng: expect.closeTo(-2.5931, 4),
  });
});

test.each(['', '51.4672', '51,46', '14 Elm Road', '91, 0', '0, 181', '2.5° W, 51.4° N'])(
  '"%s" is invalid',
  (text) => {
    expect(parseCoordinateInput(text)).toBeNull();
  },
);

test('a formatted coordinate parses back', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(parseCoordinateInput(formatCoordinate({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      });
    }),
    { seed: 1 },
  );
});
