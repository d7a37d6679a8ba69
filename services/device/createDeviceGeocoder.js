import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';
import { isAddressMatch } from '../../domain/addresses';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { GeocoderError } from '../../utils/GeocoderError';
import { withTimeout } from '../../utils/withTimeout';

const REQUEST_TIMEOUT_MS = 8000;
// Each result costs a reverse request, and iOS limits the request rate.
const MAX_RESULT_COUNT = 3;

// Only Android has `formattedAddress`. On iOS, `name` is the street line in the local order.
function formatAddress({ formattedAddress, name, street, streetNumber, city, postalCode }) {
  if (formattedAddress) return formattedAddress;
  const isNameStreetLine = !street || name?.includes(street);
  const streetLine = isNameStreetLine ? name : [streetNumber, street].filter(Boolean).join(' ');
  return [...new Set([streetLine, city, postalCode])].filter(Boolean).join(', ') || null;
}

/**
 * The phone's own geocoder. It matches a whole address and cannot complete a partial one.
 * `search(text)` resolves to places (`{ address, lat, lng, nearestAddress? }`), and
 * `reverse(lat, lng)` to an address or null. Both reject with a GeocoderError.
 */
export function createDeviceGeocoder() {
  // Concurrent requests can fail on both platforms.
  const enqueue = createTaskQueue();

  async function sendRequest(request) {
    try {
      return await enqueue(() => withTimeout(request(), REQUEST_TIMEOUT_MS));
    } catch (error) {
      const reason = error.code === 'ERR_LOCATION_UNAUTHORIZED' ? 'permission' : 'unavailable';
      throw new GeocoderError(reason, { cause: error });
    }
  }

  async function reverse(lat, lng) {
    const [result] = await sendRequest(() =>
      reverseGeocodeAsync({ latitude: lat, longitude: lng }),
    );
    return result ? formatAddress(result) : null;
  }

  // A result has only coordinates, and their reverse lookup can name the house next door.
  async function describeResult({ latitude: lat, longitude: lng }, text) {
    const nearestAddress = await reverse(lat, lng);
    return nearestAddress && isAddressMatch(nearestAddress, text)
      ? { address: nearestAddress, lat, lng }
      : { address: text, nearestAddress, lat, lng };
  }

  async function search(untrimmedText) {
    const text = untrimmedText.trim();
    if (text === '') return [];
    const results = await sendRequest(() => geocodeAsync(text));
    return Promise.all(
      results.slice(0, MAX_RESULT_COUNT).map((result) => describeResult(result, text)),
    );
  }

  return { search, reverse };
}
