import { search as searchCountries } from 'country-js';
import { sortItems } from '../utils/collections';
import { getDistanceMeters, getLongitudeScale, wrapLongitude } from './geography';

// A region is `{ lat, lng, lngSpan }`: a center and the degrees of longitude across the map.
// `aspectRatio` is the width of the unobscured map divided by its height.

export const LNG_SPANS = {
  building: 0.0015,
  street: 0.004,
  district: 0.04,
  city: 0.3,
  country: 20,
  world: 120,
};

const MARGIN_FACTOR = 1.4;
const NEARBY_DISTANCE_METERS = 50000;
const WORLD_REGION = { lat: 20, lng: 0, lngSpan: LNG_SPANS.world };

export const createRegion = ({ lat, lng }, lngSpan) => ({ lat, lng, lngSpan });

function getBounds(coordinates) {
  const [origin] = coordinates;
  let [south, north, west, east] = [origin.lat, origin.lat, origin.lng, origin.lng];
  for (const { lat, lng } of coordinates) {
    // Measured from the origin, so that bounds may cross the antimeridian.
    const unwrappedLng = origin.lng + wrapLongitude(lng - origin.lng);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (unwrappedLng < west) west = unwrappedLng;
    if (unwrappedLng > east) east = unwrappedLng;
  }
  return { south, north, west, east };
}

/** The region that shows every one of `coordinates`, which must not be empty. */
export function fitRegion(coordinates, aspectRatio, minLngSpan = LNG_SPANS.district) {
  const { south, north, west, east } = getBounds(coordinates);
  const lat = (south + north) / 2;
  const lngSpanForHeight = ((north - south) / getLongitudeScale(lat)) * aspectRatio;
  const lngSpan = Math.max(east - west, lngSpanForHeight) * MARGIN_FACTOR;
  return {
    lat,
    lng: wrapLongitude((west + east) / 2),
    lngSpan: Math.min(LNG_SPANS.world, Math.max(minLngSpan, lngSpan)),
  };
}

function getCountryRegion(countryCode) {
  const country = searchCountries(countryCode).find(({ code }) => code === countryCode);
  if (!country) return WORLD_REGION;
  return { lat: country.geo.latitude, lng: country.geo.longitude, lngSpan: LNG_SPANS.country };
}

const listNearby = (coordinates, center) =>
  coordinates.filter((other) => getDistanceMeters(center, other) < NEARBY_DISTANCE_METERS);

function getPositionRegion(position, projects, aspectRatio) {
  const nearbyProjects = listNearby(projects, position);
  const framedProjects =
    nearbyProjects.length > 0
      ? nearbyProjects
      : sortItems(projects, (project) => getDistanceMeters(position, project)).slice(0, 1);
  return fitRegion([position, ...framedProjects], aspectRatio);
}

function getLastProjectRegion(projects, aspectRatio) {
  const center = projects.reduce((last, project) =>
    project.createdAt >= last.createdAt ? project : last,
  );
  // Fitting each project and its reflection keeps the last project in the center.
  const reflect = ({ lat, lng }) => ({ lat: 2 * center.lat - lat, lng: 2 * center.lng - lng });
  const nearbyProjects = listNearby(projects, center);
  const { lngSpan } = fitRegion([...nearbyProjects, ...nearbyProjects.map(reflect)], aspectRatio);
  return createRegion(center, lngSpan);
}

/** Where a map opens: on `position`, else on the last of `projects`, else on the country. */
export function getInitialRegion({ position, projects, countryCode, aspectRatio }) {
  if (position) return getPositionRegion(position, projects, aspectRatio);
  if (projects.length > 0) return getLastProjectRegion(projects, aspectRatio);
  return getCountryRegion(countryCode);
}
