import fc from 'fast-check';
import {
  clampTransform,
  fitSize,
  IDENTITY_TRANSFORM,
  toContentFractions,
  zoomAtPoint,
} from './zoomGeometry';

const LAYOUT = {
  viewport: { width: 400, height: 600 },
  content: { width: 400, height: 200 },
  maxScale: 6,
};
const CENTRE = { x: 200, y: 300 };

test('fitSize keeps the aspect ratio inside the bounds', () => {
  expect(fitSize({ width: 2000, height: 1000 }, LAYOUT.viewport)).toEqual(LAYOUT.content);
});

test('a point on unzoomed content maps to its fractions', () => {
  const fractions = toContentFractions({ x: 100, y: 350 }, IDENTITY_TRANSFORM, LAYOUT);
  expect(fractions).toEqual({ x: 0.25, y: 0.75 });
});

test('a point above the content maps to a negative fraction', () => {
  expect(toContentFractions({ x: 100, y: 100 }, IDENTITY_TRANSFORM, LAYOUT).y).toBe(-0.5);
});

test('zooming keeps the content under the focal point in place', () => {
  const layout = { ...LAYOUT, content: LAYOUT.viewport };
  const points = fc.record({ x: fc.nat(400), y: fc.nat(600) });
  fc.assert(
    fc.property(points, fc.double({ min: 1, max: 6, noNaN: true }), (point, scale) => {
      const transform = zoomAtPoint(IDENTITY_TRANSFORM, scale, point, layout);
      const fractions = toContentFractions(point, transform, layout);
      expect(fractions.x).toBeCloseTo(point.x / 400);
      expect(fractions.y).toBeCloseTo(point.y / 600);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  [0.4, 1],
  [50, 6],
])('a requested scale of %d is limited to %d', (requestedScale, expectedScale) => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, requestedScale, CENTRE, LAYOUT).scale).toBe(expectedScale);
});

test('panning stops at the edge of the content', () => {
  expect(clampTransform({ scale: 2, x: 900, y: 0 }, LAYOUT).x).toBe(200);
});

test('content that is shorter than the viewport stays centred', () => {
  expect(clampTransform({ scale: 2, x: 0, y: 90 }, LAYOUT).y).toBe(0);
});
