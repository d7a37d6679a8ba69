import { isAddressMatch } from '../domain/addresses';
import { getDistanceMeters } from '../domain/geography';
import { sortItems } from '../utils/collections';
import { GeocoderError } from '../utils/GeocoderError';
import { PLACES } from './places';

const MAX_RESULT_COUNT = 5;
const MAX_REVERSE_DISTANCE_METERS = 1500;

/** A Geocoder over dev/places.js. It fails while `settings` say offline or failing. */
export function createFakeGeocoder({ settings }) {
  function requireService() {
    const { isOffline, geocoderMode } = settings.getState();
    if (isOffline || geocoderMode === 'failing') throw new GeocoderError('unavailable');
  }

  async function search(text) {
    requireService();
    return PLACES.filter(({ address }) => isAddressMatch(address, text)).slice(0, MAX_RESULT_COUNT);
  }

  async function reverse(lat, lng) {
    requireService();
    const getDistance = (place) => getDistanceMeters(place, { lat, lng });
    const [nearestPlace] = sortItems(PLACES, getDistance);
    return getDistance(nearestPlace) <= MAX_REVERSE_DISTANCE_METERS ? nearestPlace.address : null;
  }

  return { search, reverse };
}
