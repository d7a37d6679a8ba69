// A coordinate is `{ lat, lng }` in degrees.

const EARTH_RADIUS_METERS = 6371000;
const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export const getLongitudeScale = (lat) => Math.cos(lat * RADIANS_PER_DEGREE);

/** Wraps a longitude, or a difference of two, into the range from -180 to 180. */
export const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);

/** The great-circle distance between two coordinates, by the haversine formula. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    getLongitudeScale(from.lat) *
      getLongitudeScale(to.lat) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** `units` is 'metric' or 'imperial'. `formatNumber` comes from createFormatters. */
export function formatDistance(distanceMeters, units, formatNumber) {
  const unit = units === 'imperial' ? 'mi' : 'km';
  const distance = distanceMeters / METERS_PER_UNIT[unit];
  return distance < 0.05 ? 'Here' : `${formatNumber(distance, distance < 10 ? 1 : 0)} ${unit}`;
}

export const formatCoordinate = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
