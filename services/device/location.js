import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { UserError } from '../../utils/UserError';
import { withTimeout } from '../../utils/withTimeout';

const POSITION_TIMEOUT_MS = 10000;
const LAST_KNOWN_OPTIONS = { maxAge: 60000, requiredAccuracy: 100 };
// Android's settings dialog would otherwise open on every return to the app.
const CURRENT_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

async function getPosition() {
  try {
    // A new fix is slow indoors, so a recent one comes first.
    const { coords } =
      (await getLastKnownPositionAsync(LAST_KNOWN_OPTIONS)) ??
      (await withTimeout(getCurrentPositionAsync(CURRENT_OPTIONS), POSITION_TIMEOUT_MS));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    throw new UserError('Can’t find where you are. Check that location is on for this phone.', {
      cause: error,
    });
  }
}

/** A permission is 'granted', 'denied' or 'undetermined'. */
export const location = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  getPosition,
};
