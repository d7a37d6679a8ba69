import Supercluster from 'supercluster';
import { CLUSTER_COUNTS } from '../../../constants/markers';
import { getDistanceMeters, getLongitudeScale, wrapLongitude } from '../../../domain/geography';
import { STAGES } from '../../../domain/stages';

const TILE_SIZE = 256;
// In points, at the whole zoom level below the current one.
const CLUSTER_RADIUS = 36;
const MAX_ZOOM = 20;
// Markers extend this many map sizes from the center, under the overlays and ahead of a pan.
const OVERSCAN_FACTOR = 1.2;
const SAME_SITE_DISTANCE_METERS = 40;
const WORLD_BOUNDS = [-180, -90, 180, 90];

export function createJobMarker({ id, lat, lng, project, stage }, isSelected = false) {
  return {
    id,
    lat,
    lng,
    icon: isSelected ? `${stage}_selected` : stage,
    label: `${project.title}, ${STAGES[stage].label}`,
    isSelected,
  };
}

function createClusterMarker(index, { geometry, properties }) {
  const [lng, lat] = geometry.coordinates;
  const { cluster_id: clusterId, point_count: jobCount } = properties;
  const listJobs = () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties);
  return {
    // A cluster id is only unique within one index.
    id: `${lat},${lng}`,
    lat,
    lng,
    icon: `cluster_${CLUSTER_COUNTS.filter((count) => count <= jobCount).pop()}`,
    label: `${jobCount} jobs`,
    listJobs,
  };
}

function listJobsNearRegion(jobs, region, { width, height }) {
  const maxLngOffset = region.lngSpan * OVERSCAN_FACTOR;
  const maxLatOffset = maxLngOffset * getLongitudeScale(region.lat) * (height / width);
  return jobs.filter(
    ({ lat, lng }) =>
      Math.abs(lat - region.lat) <= maxLatOffset &&
      Math.abs(wrapLongitude(lng - region.lng)) <= maxLngOffset,
  );
}

/** The markers of `jobs` around `region`, on a map of `size`. A cluster's marker has `listJobs()`. */
export function createMarkers(jobs, region, size) {
  const exactZoom = Math.log2((360 / region.lngSpan) * (size.width / TILE_SIZE));
  const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.floor(exactZoom)));
  // Every search and filter needs a new index, so it covers only the visible area and zoom level.
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
  }).load(
    listJobsNearRegion(jobs, region, size).map((job) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [job.lng, job.lat] },
      properties: job,
    })),
  );
  return index
    .getClusters(WORLD_BOUNDS, zoom)
    .map((feature) =>
      feature.properties.cluster
        ? createClusterMarker(index, feature)
        : createJobMarker(feature.properties),
    );
}

/** Whether `jobs` are too close together for zooming in to separate their pins. */
export function areJobsAtOneSite(jobs) {
  return jobs.every((job) => getDistanceMeters(jobs[0], job) <= SAME_SITE_DISTANCE_METERS);
}
