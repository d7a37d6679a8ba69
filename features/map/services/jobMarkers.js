import Supercluster from 'supercluster';
import { CLUSTER_COUNTS } from '../../../constants/markers';
import { getDistanceMeters, getLongitudeScale, wrapLongitude } from '../../../domain/geography';
import { STAGES } from '../../../domain/stages';
import { groupItems } from '../../../utils/collections';

const TILE_SIZE = 256;
// In points, at the whole zoom level below the current one.
const CLUSTER_RADIUS = 36;
const CELL_SIZE = 16;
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

function createClusterMarker(jobs, [lng, lat]) {
  return {
    id: `${lat},${lng}`,
    lat,
    lng,
    icon: `cluster_${CLUSTER_COUNTS.filter((count) => count <= jobs.length).pop()}`,
    label: `${jobs.length} jobs`,
    jobs,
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

/** One GeoJSON point per occupied grid cell, which bounds the cost of clustering by the map's size. */
function createCellPoints(jobs, zoom) {
  const cellsPerDegree = (2 ** zoom * TILE_SIZE) / CELL_SIZE / 360;
  const columnCount = 360 * cellsPerDegree;
  const getCellIndex = ({ lat, lng }) =>
    Math.floor(lat * cellsPerDegree) * columnCount + Math.floor(lng * cellsPerDegree);
  return [...groupItems(jobs, getCellIndex).values()].map((cellJobs) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [cellJobs[0].lng, cellJobs[0].lat] },
    properties: { jobs: cellJobs },
  }));
}

/** The markers of `jobs` around `region`, on a map of `size`. A cluster's marker has its `jobs`. */
export function createMarkers(jobs, region, size) {
  const exactZoom = Math.log2((360 / region.lngSpan) * (size.width / TILE_SIZE));
  const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.floor(exactZoom)));
  // Every search and filter needs a new index, so it covers only the visible area and zoom level.
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
  }).load(createCellPoints(listJobsNearRegion(jobs, region, size), zoom));

  return index.getClusters(WORLD_BOUNDS, zoom).map((feature) => {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const points = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const markerJobs = points.flatMap((point) => point.properties.jobs);
    return markerJobs.length === 1
      ? createJobMarker(markerJobs[0])
      : createClusterMarker(markerJobs, feature.geometry.coordinates);
  });
}

/** Whether `jobs` are too close together for zooming in to separate their pins. */
export function areJobsAtOneSite(jobs) {
  return jobs.every((job) => getDistanceMeters(jobs[0], job) <= SAME_SITE_DISTANCE_METERS);
}
