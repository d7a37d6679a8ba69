import fc from 'fast-check';
import { areJobsAtOneSite, createMarkers } from './jobMarkers';

const SIZE = { width: 390, height: 844 };
const REGION = { lat: 51.46, lng: -2.6, lngSpan: 0.1 };

function createJob(id, fields) {
  return { id, lat: 51.46, lng: -2.6, stage: 'planning', project: { title: id }, ...fields };
}
const createJobs = (count) => Array.from({ length: count }, (_, index) => createJob(`${index}`));

test('a lone job is a pin of its stage at its exact coordinate', () => {
  expect(createMarkers([createJob('Rewire')], REGION, SIZE)).toMatchObject([
    { id: 'Rewire', lat: 51.46, lng: -2.6, icon: 'planning', label: 'Rewire, Planning' },
  ]);
});

test.each([
  [2, 'cluster_2'],
  [24, 'cluster_10'],
  [700, 'cluster_500'],
])('%d overlapping jobs use the icon %s', (jobCount, icon) => {
  expect(createMarkers(createJobs(jobCount), REGION, SIZE)).toMatchObject([
    { icon, label: `${jobCount} jobs` },
  ]);
});

test.each([
  [0.1, 1],
  [0.004, 2],
])('two jobs 70 m apart at a span of %d° have %d markers', (lngSpan, markerCount) => {
  const jobs = [createJob('A'), createJob('B', { lng: -2.601 })];

  expect(createMarkers(jobs, { ...REGION, lngSpan }, SIZE)).toHaveLength(markerCount);
});

test('a job far outside the region has no marker', () => {
  expect(createMarkers([createJob('London', { lng: -0.16 })], REGION, SIZE)).toEqual([]);
});

test('a job across the antimeridian from the center has a marker', () => {
  const region = { lat: -17, lng: 179.99, lngSpan: 0.1 };

  expect(createMarkers([createJob('Fiji', { lat: -17, lng: -179.99 })], region, SIZE)).toHaveLength(
    1,
  );
});

test('every visible job belongs to exactly one marker', () => {
  const offset = fc.double({ min: -0.05, max: 0.05, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { maxLength: 60, size: 'max' }), (offsets) => {
      const jobs = offsets.map(([latOffset, lngOffset], index) =>
        createJob(`${index}`, { lat: REGION.lat + latOffset, lng: REGION.lng + lngOffset }),
      );
      const markedIds = createMarkers(jobs, REGION, SIZE)
        .flatMap((marker) => marker.jobs ?? [marker])
        .map(({ id }) => id);
      expect(markedIds.sort()).toEqual(jobs.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});

test.each([
  [-2.6002, true],
  [-2.601, false],
])('jobs at longitudes -2.6 and %d share a site: %s', (lng, expected) => {
  expect(areJobsAtOneSite([createJob('A'), createJob('B', { lng })])).toBe(expected);
});
