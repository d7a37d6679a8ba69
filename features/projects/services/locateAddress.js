import { GeocoderError } from '../../../utils/GeocoderError';

/**
 * Finds an address that was typed without choosing a suggestion. Resolves to the whole
 * `{ address, coordinate }` of a single match, and otherwise to `{ message }` for the user.
 */
export async function locateAddress(geocoder, address) {
  try {
    const [place, otherPlace] = await geocoder.search(address);
    if (!place) return { message: 'Can’t find that address. Check it, or drop a pin.' };
    if (otherPlace) return { message: 'Choose one of the suggested addresses, or drop a pin.' };
    return { address: place.address, coordinate: { lat: place.lat, lng: place.lng } };
  } catch (error) {
    if (!(error instanceof GeocoderError)) throw error;
    return { message: 'Drop a pin to say where the job is.' };
  }
}
