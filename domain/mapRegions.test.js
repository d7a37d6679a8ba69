import fc from 'fast-check';
import { getLongitudeScale } from './geography';
import { fitRegion, getInitialRegion, LNG_SPANS } from './mapRegions';

const BRISTOL = { lat: 51.46, lng: -2.6 };
const BATH = { lat: 51.38, lng: -2.36 };
const LONDON = { lat: 51.52, lng: -0.16 };
const SYDNEY = { lat: -33.86, lng: 151.21 };

function isInRegion({ lat, lng }, region, aspectRatio = 1) {
  const latSpan = (region.lngSpan * getLongitudeScale(region.lat)) / aspectRatio;
  return (
    Math.abs(lng - region.lng) < region.lngSpan / 2 && Math.abs(lat - region.lat) < latSpan / 2
  );
}

const getRegion = (options) =>
  getInitialRegion({ position: null, projects: [], countryCode: 'GB', aspectRatio: 1, ...options });

test('a fitted region holds every coordinate', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const coordinate = fc.record({ lat: number(45, 55), lng: number(-8, 8) });
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1 }), number(0.5, 3), (coordinates, ratio) => {
      const region = fitRegion(coordinates, ratio);
      expect(coordinates.filter((point) => !isInRegion(point, region, ratio))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a region across the antimeridian stays narrow', () => {
  const region = fitRegion(
    [
      { lat: -17, lng: 179.8 },
      { lat: -17, lng: -179.9 },
    ],
    1,
  );

  expect(region.lngSpan).toBeLessThan(1);
});

describe('with a position', () => {
  test('the map frames nearby projects and leaves out distant ones', () => {
    const region = getRegion({ position: BRISTOL, projects: [BATH, LONDON] });

    expect([BRISTOL, BATH, LONDON].filter((point) => isInRegion(point, region))).toEqual([
      BRISTOL,
      BATH,
    ]);
  });

  test('the map reaches the nearest project when none is nearby', () => {
    const region = getRegion({ position: BRISTOL, projects: [SYDNEY, LONDON] });

    expect(isInRegion(LONDON, region)).toBe(true);
  });
});

describe('without a position', () => {
  test('the map centers on the last project', () => {
    const projects = [
      { ...BATH, createdAt: 2 },
      { ...BRISTOL, createdAt: 1 },
    ];

    expect(getRegion({ projects })).toMatchObject(BATH);
  });

  test('the map centers on the company’s country when there is no project', () => {
    expect(getRegion({ countryCode: 'IE' })).toEqual({
      lat: expect.closeTo(53.4, 1),
      lng: expect.closeTo(-8.2, 1),
      lngSpan: LNG_SPANS.country,
    });
  });

  test.each(['XK', undefined])(
    'the country %s has no center, so the map shows the world',
    (countryCode) => {
      expect(getRegion({ countryCode }).lngSpan).toBe(LNG_SPANS.world);
    },
  );
});
