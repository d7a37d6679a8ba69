import { createFormatters } from '../utils/createFormatters';
import { formatDistance, getDistanceMeters } from './geography';

const { formatNumber } = createFormatters({ languageTag: 'en-GB' });

test('London to Paris is 344 km', () => {
  const distance = getDistanceMeters({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

  expect(Math.round(distance / 1000)).toBe(344);
});

test('a distance across the antimeridian takes the short way', () => {
  const distance = getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });

  expect(Math.round(distance / 1000)).toBe(111);
});

test.each([
  [20, 'metric', 'Here'],
  [820, 'metric', '0.8 km'],
  [24600, 'metric', '25 km'],
  [2414, 'imperial', '1.5 mi'],
])('%d m in %s units reads %s', (distanceMeters, units, expected) => {
  expect(formatDistance(distanceMeters, units, formatNumber)).toBe(expected);
});
