// A coordinate is `{ lat, lng }` in degrees. A region adds `latSpan` and `lngSpan`, its extent.

const EARTH_RADIUS_METERS = 6371000;
const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two coordinates, by the haversine formula. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** `units` is 'metric' or 'imperial'. `formatNumber` comes from createFormatters. */
export function formatDistance(distanceMeters, units, formatNumber) {
  const unit = units === 'imperial' ? 'mi' : 'km';
  const distance = distanceMeters / METERS_PER_UNIT[unit];
  return distance < 0.1 ? 'Here' : `${formatNumber(distance, distance < 10 ? 1 : 0)} ${unit}`;
}
